import { SECOND, shift } from '@nogoya/rules';
import { sql } from 'kysely';

const BEAT_MS = 5 * SECOND;
const SILENCE_MS = 3 * BEAT_MS;

/** Notes that a process is running, and any time before it in which none could. */
export const noteRunning = {
  name: 'note that the service is running',
  everyMs: BEAT_MS,
  run: ctx =>
    ctx.transaction(async ({ db, now }) => {
      const { at } = await db
        .selectFrom('heartbeat')
        .select('at')
        .forUpdate()
        .executeTakeFirstOrThrow();
      if (now - at > SILENCE_MS)
        await db.insertInto('outages').values({ startedAt: at, endedAt: now }).execute();
      if (now > at) await db.updateTable('heartbeat').set({ at: now }).execute();
    }),
};

/** With the one that has not been noted yet, when the service has only just come back. */
export function outagesSince({ db, now }, since) {
  const unnoted = db
    .selectFrom('heartbeat')
    .select(['at as startedAt', sql`${now}::timestamptz`.as('endedAt')])
    .where('at', '<', shift(now, -SILENCE_MS));
  return db
    .selectFrom('outages')
    .selectAll()
    .where('endedAt', '>', since)
    .unionAll(unnoted)
    .execute();
}
