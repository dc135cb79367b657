import { createCatchUp } from '@services/session/catchUp';

jest.useFakeTimers();

it('tries a failed engine again by itself, and holds up no other', async () => {
  const { catchUp, onCatchUp, stop } = createCatchUp({ on: () => () => {}, isReady: () => true });
  const failing = jest.fn(() => {
    throw new Error('unreachable');
  });
  const sound = jest.fn();
  [failing, sound].forEach(onCatchUp);

  await catchUp();
  await jest.advanceTimersByTimeAsync(2000);
  stop();
  await jest.runAllTimersAsync();
  expect([failing.mock.calls.length, sound.mock.calls.length]).toEqual([2, 1]);
});

it.each([
  ['before the time that the server gave', { waitMs: 61_000 }],
  ['while the app is too old', { code: 'update_required' }],
])('does not try again %s', async (name, refusal) => {
  const { onCatchUp, stop } = createCatchUp({ on: () => () => {}, isReady: () => true });
  const work = jest.fn().mockRejectedValue(refusal);
  await onCatchUp(work)();
  await jest.advanceTimersByTimeAsync(60_000);
  stop();
  expect(work).toHaveBeenCalledTimes(1);
});
