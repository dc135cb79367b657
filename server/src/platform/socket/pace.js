import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@nogoya/rules';

/**
 * Lets each subject through `burst` times at once, then `perSecond`. Going faster means waiting,
 * never a refusal: a refused frame would let the next one take its place in a thread.
 */
export function createPace({ burst, perSecond }) {
  const stepMs = SECOND / perSecond;
  const restedAt = new Map();

  return {
    /** Gives a promise to wait for, or nothing when the subject may go at once. */
    take(subject) {
      const now = performance.now();
      const at = Math.max(now, restedAt.get(subject) ?? 0) + stepMs;
      restedAt.set(subject, at);
      const waitMs = Math.round(at - now - burst * stepMs);
      return waitMs > 0 ? sleep(waitMs) : undefined;
    },

    forgetRested() {
      for (const [subject, at] of restedAt) if (at <= performance.now()) restedAt.delete(subject);
    },
  };
}
