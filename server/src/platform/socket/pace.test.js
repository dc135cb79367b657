import { afterEach, expect, test, vi } from 'vitest';
import { createPace } from './pace.js';

afterEach(() => vi.useRealTimers());

test('a burst passes at once, the rest waits, and rest gives the burst back', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const { take, forgetRested } = createPace({ burst: 3, perSecond: 100 });
  const waits = (subject, count) => Array.from({ length: count }, () => Boolean(take(subject)));

  expect(waits('Awa', 4)).toEqual([false, false, false, true]);
  forgetRested();
  expect([waits('Awa', 1), waits('Issa', 1)]).toEqual([[true], [false]]);
  vi.advanceTimersByTime(1000);
  expect(waits('Awa', 4)).toEqual([false, false, false, true]);
});
