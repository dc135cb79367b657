import { shift } from '@nogoya/rules';
import { noteRunning } from '@nogoya/server/consultation/outages.js';
import { setTimeout as sleep } from 'node:timers/promises';

const CHANNEL = 'dev clock';
const BROADCAST_GRACE_MS = 100;

/** A clock that can jump forward. With `frozenAt` it moves by its jumps alone. */
export async function openDevClock(store, frozenAt) {
  let offsetMs = (await store.get('clock', 'offset'))?.offsetMs ?? 0;
  let server;

  return {
    now: () => new Date((frozenAt ? Date.parse(frozenAt) : Date.now()) + offsetMs),

    /** Makes the clock follow the jumps of every process on the server's database. */
    follow(followed) {
      server = followed;
      server.newContext().bus.subscribe(CHANNEL, jump => {
        offsetMs = jump.offsetMs;
        server.hub.closeExpired();
      });
    },

    /** Jumps in one step, then runs the jobs that fell due. Unless `isDown`, it is no outage. */
    async advance(ms, { isDown = false } = {}) {
      const { bus, db, now, settings } = server.newContext();
      if (!isDown) {
        await noteRunning.run(server.newContext());
        await db
          .updateTable('heartbeat')
          .set({ at: shift(now, ms) })
          .execute();
      }
      const jump = { offsetMs: offsetMs + ms };
      bus.publish(CHANNEL, jump);
      await store.put('clock', 'offset', jump);
      await bus.flushed();
      if (settings.sharedWithOthers) await sleep(BROADCAST_GRACE_MS);
      await server.jobs.runAll();
    },
  };
}
