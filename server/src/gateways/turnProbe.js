import { createHash, createHmac, randomBytes } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import { HOUR, SECOND } from '@nogoya/rules';
import { turnCredential } from './turnCredential.js';

// Numbers from RFC 8489 and RFC 8656.
const METHOD = { binding: 0x0001, allocate: 0x0003 };
const FIELD = {
  username: 0x06,
  integrity: 0x08,
  error: 0x09,
  realm: 0x14,
  nonce: 0x15,
  relay: 0x16,
  transport: 0x19,
};
const MAGIC_COOKIE = Buffer.from('2112a442', 'hex');
const UDP_RELAY = Buffer.from([17, 0, 0, 0]);
const PRIVATE_ADDRESS = /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./;
const INTEGRITY_BYTES = 24;
const TIMEOUT_MS = 5 * SECOND;

const pair = (first, second) => Buffer.from([first >> 8, first, second >> 8, second]);
const paddingOf = length => -length & 3;
const encodeField = (type, value) =>
  Buffer.concat([pair(type, value.length), value, Buffer.alloc(paddingOf(value.length))]);

function encode(method, fields = {}, key) {
  const body = Buffer.concat(
    Object.entries(fields).map(([name, value]) => encodeField(FIELD[name], Buffer.from(value))),
  );
  const message = Buffer.concat([
    pair(method, body.length + (key ? INTEGRITY_BYTES : 0)),
    MAGIC_COOKIE,
    randomBytes(12),
    body,
  ]);
  return key
    ? Buffer.concat([
        message,
        encodeField(FIELD.integrity, createHmac('sha1', key).update(message).digest()),
      ])
    : message;
}

function decode(message) {
  if (!message.subarray(4, 8).equals(MAGIC_COOKIE)) throw new Error('the answer is not STUN');
  const fields = {};
  for (let at = 20; at < message.length;) {
    const length = message.readUInt16BE(at + 2);
    fields[message.readUInt16BE(at)] = message.subarray(at + 4, at + 4 + length);
    at += 4 + length + paddingOf(length);
  }
  return fields;
}

function openChannel(url) {
  const {
    protocol,
    hostname: host,
    port: givenPort,
    searchParams,
  } = new URL(url.replace(':', '://'));
  const isSecure = protocol === 'turns:';
  const port = Number(givenPort || (isSecure ? 5349 : 3478));
  if (isSecure || searchParams.get('transport') === 'tcp') {
    const socket = (isSecure ? tls : net).connect({ host, port, servername: host });
    return {
      socket,
      event: 'data',
      send: bytes => socket.write(bytes),
      close: () => socket.destroy(),
    };
  }
  const socket = createSocket('udp4');
  return {
    socket,
    event: 'message',
    send: bytes => socket.send(bytes, port, host),
    close: () => socket.close(),
  };
}

/** Asks a STUN address for a binding, or a TURN address for a relay, as a phone would. */
export async function probeTurn(url, secret) {
  const { socket, event, send, close } = openChannel(url);
  async function ask(...request) {
    send(encode(...request));
    const [answer] = await once(socket, event, { signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
      error => {
        throw error.name === 'AbortError' ? new Error('no answer') : error;
      },
    );
    return decode(answer);
  }

  try {
    if (url.startsWith('stun:')) return void (await ask(METHOD.binding));
    const { [FIELD.realm]: realm, [FIELD.nonce]: nonce } = await ask(METHOD.allocate, {
      transport: UDP_RELAY,
    });
    if (!nonce) throw new Error('it asks for no credential, so anybody can use it');

    const username = `${Math.floor((Date.now() + HOUR) / SECOND)}:check-${randomBytes(4).toString('hex')}`;
    const key = createHash('md5')
      .update(`${username}:${realm}:${turnCredential(secret, username)}`)
      .digest();
    const { [FIELD.error]: error, [FIELD.relay]: relay } = await ask(
      METHOD.allocate,
      { transport: UDP_RELAY, username, realm, nonce },
      key,
    );
    const code = error && error[2] * 100 + error[3];
    if (code)
      throw new Error(code === 401 ? 'TURN_SECRET is not its secret' : `it refused with ${code}`);
    const address =
      relay.length === 8 && MAGIC_COOKIE.map((mask, at) => mask ^ relay[4 + at]).join('.');
    if (PRIVATE_ADDRESS.test(address))
      throw new Error(`it relays from ${address}, which no phone can reach. Set its external-ip`);
  } finally {
    close();
  }
}
