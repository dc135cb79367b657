import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const PACKET_BYTES = 8 * 1024;

/**
 * A phone's link to the server: a TCP proxy on this machine that can be slow, cut, down or deaf.
 * `pickUrl()` names the process that gets each connection. `bytesPerSecond` limits the `slowWay`.
 */
export async function openLink(pickUrl, { roundTripMs = 0, bytesPerSecond, slowWay = 'up' } = {}) {
  const sockets = new Set();
  const link = {
    /** What has entered the link in each direction, whether or not it came out. */
    bytes: { up: 0, down: 0 },
    /** No connection can be made. */
    isDown: false,
    /** What the phone sends arrives, and every answer is lost. */
    isDeaf: false,
    /** The link is cut once, when the bytes in the `slowWay` reach this. */
    cutAtByte: Infinity,
    cut() {
      sockets.forEach(socket => socket.destroy());
      link.isDeaf = false;
      link.cutAtByte = Infinity;
    },
  };
  const afterDelay = act => (roundTripMs ? setTimeout(act, roundTripMs / 2) : act());

  async function carry(from, to, direction) {
    const isPaced = direction === slowWay && bytesPerSecond;
    for await (const chunk of from) {
      for (let at = 0; at < chunk.length && !to.destroyed; at += PACKET_BYTES) {
        const packet = chunk.subarray(at, at + PACKET_BYTES);
        link.bytes[direction] += packet.length;
        if (direction === 'up' || !link.isDeaf) afterDelay(() => to.write(packet));
        if (link.bytes[slowWay] >= link.cutAtByte) link.cut();
        if (isPaced) await sleep((1000 * packet.length) / bytesPerSecond);
      }
    }
  }

  const proxy = createServer({ noDelay: true }, async phone => {
    if (link.isDown) return phone.destroy();
    const { hostname: host, port } = new URL(pickUrl());
    const server = connect({ host, port, noDelay: true });
    for (const socket of [phone, server]) {
      sockets.add(socket.on('error', () => {}).on('close', () => sockets.delete(socket)));
    }
    // TCP's handshake costs a round trip before the first byte can leave.
    if (roundTripMs) await sleep(roundTripMs);
    for (const [from, to, direction] of [
      [phone, server, 'up'],
      [server, phone, 'down'],
    ]) {
      carry(from, to, direction).then(
        () => afterDelay(() => to.end()),
        () => to.destroy(),
      );
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(link, {
    url: `http://127.0.0.1:${proxy.address().port}`,
    close() {
      proxy.close();
      link.cut();
    },
  });
}
