import { setTimeout as sleep } from 'node:timers/promises';

/** Waits for `isMet()`, and throws when it stays false. */
export async function until(isMet, patienceMs = 40_000) {
  const deadline = performance.now() + patienceMs;
  while (!(await isMet())) {
    if (performance.now() > deadline) throw new Error(`Never came true: ${isMet}`);
    await sleep(5);
  }
}
