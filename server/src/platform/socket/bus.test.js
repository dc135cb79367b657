import { MINUTE, SECOND } from '@nogoya/rules';
import { afterEach, expect, test, vi } from 'vitest';
import { createLog } from '../log.js';
import { createBus, GAP_CHANNEL, PEER_LOST_CHANNEL } from './bus.js';

const opened = [];
afterEach(async () => {
  await Promise.all(opened.splice(0).map(bus => bus.close()));
  vi.useRealTimers();
});

/** Two buses, joined as two processes on one database are. `second` hears channel 'a'. */
async function twoProcesses() {
  const listeners = [];
  const [database, other] = [0, 1].map(() => ({
    listen: ({ onPayload }) => listeners.push(onPayload),
    dropListener: vi.fn(),
    broadcast: vi.fn(async payloads =>
      payloads.forEach(payload => listeners.forEach(hear => hear(payload))),
    ),
  }));
  const [first, second] = await Promise.all(
    [database, other].map(one => createBus(one, createLog('silent'))),
  );
  opened.push(first, second);
  await first.flushed();
  const heard = [];
  const onPeerLost = vi.fn();
  second.subscribe('a', frame => heard.push(frame));
  second.subscribe(PEER_LOST_CHANNEL, onPeerLost);
  return { first, database, heard, onPeerLost };
}

async function pass(ms) {
  for (let passed = 0; passed < ms; passed += SECOND) {
    vi.advanceTimersByTime(SECOND);
    await Promise.all(opened.map(bus => bus.flushed()));
  }
}

test('frames of any size reach each process once and in order, in payloads that PostgreSQL takes', async () => {
  const { first, database, heard } = await twoProcesses();
  const heardHere = [];
  first.subscribe('a', frame => heardHere.push(frame));
  const frames = [{ body: 'un' }, { body: '👩🏾‍⚕️'.repeat(4000) }, { body: 'trois' }];
  frames.forEach(frame => first.publish('a', frame));
  await first.flushed();

  expect([heardHere, heard]).toEqual([frames, frames]);
  const lengths = database.broadcast.mock.calls.flat(2).map(payload => Buffer.byteLength(payload));
  expect(Math.max(...lengths)).toBeLessThan(8000);
});

test('a broadcast that fails goes again, ahead of later frames', async () => {
  const { first, database, heard } = await twoProcesses();
  database.broadcast.mockImplementationOnce(async () => {
    first.publish('a', 2);
    throw new Error('The database is away');
  });
  first.publish('a', 1);
  await first.flushed();
  expect(heard).toEqual([1, 2]);
});

test.each([
  ['is idle', () => {}, 0],
  ['shuts down', ({ first }) => first.close(), 0],
  ['dies', ({ database }) => database.broadcast.mockResolvedValue(), 1],
])(
  'the loss of a process is reported only for a death: one that %s',
  async (name, act, reports) => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const processes = await twoProcesses();
    await act(processes);
    await pass(MINUTE);
    expect(processes.onPeerLost).toHaveBeenCalledTimes(reports);
  },
);

test('a process that stops hearing itself says so, sends its clients away and listens anew', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { first, database } = await twoProcesses();
  const onGap = vi.fn();
  first.subscribe(GAP_CHANNEL, onGap);
  const state = () => [
    first.isDeaf(),
    ...[onGap, database.dropListener].map(fn => fn.mock.calls.length),
  ];
  await pass(MINUTE);
  expect(state()).toEqual([false, 0, 0]);

  await database.broadcast.withImplementation(
    async () => {},
    () => pass(10 * SECOND),
  );
  expect(state()).toEqual([true, 1, 1]);
  first.publish('a', {});
  await first.flushed();
  expect(first.isDeaf()).toBe(false);
});
