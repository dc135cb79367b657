import { SECOND, SOCKET_SIGNED_OUT } from '@nogoya/rules';
import { createSocket } from '@api/socket/createSocket';

let wires, socket;

class FakeWebSocket {
  sent = [];
  constructor() {
    wires.push(this);
  }
  send = text => this.sent.push(JSON.parse(text));
  close() {}
  hear = frame => this.onmessage({ data: JSON.stringify(frame) });
}

const pass = ms => jest.advanceTimersByTimeAsync(ms);

function accept() {
  wires.at(-1).onopen();
  wires.at(-1).hear({ type: 'ready' });
}

beforeEach(async () => {
  jest.useFakeTimers();
  global.WebSocket = FakeWebSocket;
  wires = [];
  socket = createSocket({ getToken: async () => 'first', renewToken: async () => 'renewed' });
  socket.start();
  await pass(0);
});
afterEach(() => {
  socket.stop();
  jest.useRealTimers();
});

test('a quiet socket is pinged, and given up when no answer comes', async () => {
  accept();
  await pass(25 * SECOND);
  expect(wires[0].sent.at(-1)).toEqual({ type: 'ping' });
  wires[0].hear({ type: 'pong' });
  await pass(34 * SECOND);
  expect(socket.isReady()).toBe(true);

  await pass(2 * SECOND);
  expect(socket.send({ type: 'typing' })).toBe(false);
  expect(wires).toHaveLength(2);
});

test('attempts grow further apart, and waking makes one at once and starts over', async () => {
  async function failAndWait() {
    const [count, failedAt] = [wires.length, Date.now()];
    wires.at(-1).onclose({ code: 1006 });
    while (wires.length === count) await pass(50);
    return Date.now() - failedAt;
  }

  for (const mostMs of [500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const waitedMs = await failAndWait();
    expect(waitedMs).toBeGreaterThanOrEqual(mostMs / 2);
    expect(waitedMs).toBeLessThanOrEqual(mostMs);
  }
  wires.at(-1).onclose({ code: 1006 });
  socket.wake();
  await pass(0);
  expect(await failAndWait()).toBeLessThanOrEqual(500);
});

test('a socket closed for its token comes back with a renewed one', async () => {
  accept();
  wires[0].onclose({ code: SOCKET_SIGNED_OUT });
  await pass(SECOND);
  accept();
  expect(wires[1].sent).toEqual([{ type: 'auth', token: 'renewed' }]);
});

test('a sign-in that meets a fault of the server is tried again on a new socket', async () => {
  wires[0].onopen();
  wires[0].hear({ type: 'error', refused: 'auth', code: 'server_fault' });
  await pass(SECOND);
  expect(wires).toHaveLength(2);
});
