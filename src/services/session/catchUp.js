import { SECOND } from '@nogoya/rules';
import { backoffMs } from '@api/backoff';

const RETRY = { firstMs: 2 * SECOND, mostMs: 30 * SECOND };

/** The one signal that says "you may have missed something", for as long as a session lasts. */
export function createCatchUp(socket) {
  const retryTimers = new Map();
  const catchUp = () => Promise.all([...retryTimers.keys()].map(run => run()));
  const stops = ['ready', 'resync'].map(type => socket.on(type, catchUp));

  return {
    /** Resolves once every engine has had its try. */
    catchUp,

    /**
     * Runs `work` at each signal, and again after a failure for as long as the socket is up.
     * Gives the function that runs this work alone, in the same way.
     */
    onCatchUp(work) {
      let failures = 0;
      async function run() {
        clearTimeout(retryTimers.get(run));
        try {
          await work();
          failures = 0;
        } catch ({ code, waitMs = 0 }) {
          clearTimeout(retryTimers.get(run));
          if (retryTimers.has(run) && socket.isReady() && code !== 'update_required')
            retryTimers.set(run, setTimeout(run, Math.max(waitMs, backoffMs(failures++, RETRY))));
        }
      }
      retryTimers.set(run, undefined);
      return run;
    },

    stop() {
      stops.forEach(stop => stop());
      retryTimers.forEach(timer => clearTimeout(timer));
      retryTimers.clear();
    },
  };
}
