import { once } from 'node:events';
import WebSocket from 'ws';

const FRAME_WAIT_MS = 10_000;

/** A socket that keeps what it receives, for a test to take frame by frame. */
async function openSocket(url) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/socket`);
  const frames = [];
  socket.on('message', data => frames.push(JSON.parse(data)));
  const closed = new Promise(resolve => socket.once('close', resolve));
  await once(socket, 'open');

  const send = frame => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));

  /** Takes the first frame of that type, or the first that the function accepts. */
  async function next(wanted) {
    const isWanted = typeof wanted === 'string' ? frame => frame.type === wanted : wanted;
    const signal = AbortSignal.timeout(FRAME_WAIT_MS);
    while (!frames.some(isWanted)) {
      await once(socket, 'message', { signal }).catch(() => {
        throw new Error(`No frame "${wanted}" came. Received: ${JSON.stringify(frames)}`);
      });
    }
    return frames.splice(frames.findIndex(isWanted), 1)[0];
  }

  /** Waits until the server has handled all that was sent, and gives the frames not yet taken. */
  async function settled() {
    send({ type: 'ping' });
    await next('pong');
    return frames;
  }

  return { frames, closed, send, next, settled, close: () => (socket.close(), closed) };
}

/** Calls the server over HTTP. Each call gives `{ status, body, headers }`. */
export function createClient(url, getToken = () => null) {
  async function call(method, path, body, headers) {
    const token = await getToken();
    const isJson = body !== undefined && [Object, Array].includes(body.constructor);
    const response = await fetch(new URL(path, url), {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const type = response.headers.get('content-type') ?? '';
    const read =
      type.includes('json') && bytes.length
        ? JSON.parse
        : type.startsWith('text/')
          ? String
          : Buffer.from;
    return { status: response.status, body: read(bytes), headers: response.headers };
  }

  return {
    call,
    token: getToken,
    get: (path, headers) => call('GET', path, undefined, headers),
    post: (...request) => call('POST', ...request),
    put: (...request) => call('PUT', ...request),
    patch: (...request) => call('PATCH', ...request),
    delete: (...request) => call('DELETE', ...request),

    /** The same caller, through another process. */
    at: otherUrl => createClient(otherUrl, getToken),

    async socket() {
      const socket = await openSocket(url);
      const token = await getToken();
      if (token) {
        socket.send({ type: 'auth', token });
        await socket.next('ready');
      }
      return socket;
    },
  };
}
