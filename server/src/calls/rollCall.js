import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { seatedSockets, vacate } from './seats.js';

const CHANNEL = 'roll call';
const EVERY_MS = 10 * SECOND;
const OVERDUE_MS = 3 * EVERY_MS;
const ANSWER_WITHIN_MS = SECOND;

async function markSeatsAlive(ctx) {
  const socketIds = [...seatedSockets(ctx)];
  if (socketIds.length === 0) return;
  await ctx.db
    .updateTable('callSeats')
    .set({ aliveAt: ctx.now })
    .where('socketId', '=', sql`any(${socketIds}::uuid[])`)
    .execute();
}

const overdueSeats = ({ db, now }) =>
  db.selectFrom('callSeats').selectAll().where('aliveAt', '<', shift(now, -OVERDUE_MS)).execute();

/**
 * Ends the stays that a killed process left open, at the last time that it marked them alive.
 * A no-show is judged on how long the doctor stayed, so a stay must not outlast its socket.
 */
async function run(ctx) {
  await markSeatsAlive(ctx);
  if ((await overdueSeats(ctx)).length === 0) return;
  ctx.publish(CHANNEL, {});
  await sleep(ANSWER_WITHIN_MS);
  for (const seat of await overdueSeats(ctx)) await vacate(ctx, seat, 'dropped', seat.aliveAt);
}

export function answerRollCalls(app, newContext) {
  const { bus, log } = newContext();
  bus.subscribe(CHANNEL, () =>
    markSeatsAlive(newContext()).catch(err => log.error({ err }, 'roll call went unanswered')),
  );
  // After an outage this has to come before the job that judges absences.
  app.addHook('onListen', () => run(newContext()));
}

export default { name: 'end the stays of lost sockets', everyMs: EVERY_MS, run };
