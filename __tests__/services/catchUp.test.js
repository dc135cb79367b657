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
