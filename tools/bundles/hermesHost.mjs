// What the hermes program lacks of a phone's engine. This runs on it, so it imports nothing.

/** Its own `setTimeout` ignores delays. These timers keep their order, and skip the waiting. */
export function createHost() {
  const timers = new Map();
  let [now, lastId] = [0, 0];

  function runNext() {
    const [[id, timer] = []] = [...timers].sort(([, a], [, b]) => a.at - b.at);
    if (!timers.delete(id)) return;
    now = timer.at;
    timer.work();
  }

  return {
    // The app asks it only for the phone's language and for a number's digits.
    Intl: {
      DateTimeFormat: () => ({ resolvedOptions: () => ({ locale: 'fr-CI' }) }),
      NumberFormat: class {
        format = String;
        resolvedOptions = () => ({});
      },
    },
    setTimeout(work, ms, ...given) {
      timers.set(++lastId, { at: now + (ms ?? 0), work: () => work(...given) });
      setTimeout(runNext);
      return lastId;
    },
    clearTimeout: id => timers.delete(id),
    setInterval() {},
    queueMicrotask: work => void Promise.resolve().then(work),
    performance: { now: () => now },
  };
}
