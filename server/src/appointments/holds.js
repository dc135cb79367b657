import { isHoldLapsed, SECOND, wrongStatus } from '@nogoya/rules';
import { sql } from 'kysely';
import { statement } from '../platform/database/statement.js';
import { onDueRows } from '../platform/jobs/dueRows.js';
import { holdExpired } from './refusals.js';
import { applyEvent } from './transition.js';

const expireHold = (tx, hold) => applyEvent(tx, hold, 'hold_lapsed', { statusBy: 'server' });

const lapsedHolds = (appointments, now) =>
  appointments.where('status', '=', 'pending_payment').where('heldUntil', '<=', now);

export const expireHolds = {
  name: 'expire holds',
  everyMs: 2 * SECOND,
  run: onDueRows({
    table: 'appointments',
    due: lapsedHolds,
    settle: (tx, [hold]) => expireHold(tx, hold),
  }),
};

/** For whoever wants a slot before the job has come to its lapsed hold. */
export const freeLapsedSlot = (ctx, slotId) =>
  ctx.transaction(async tx => {
    const hold = await lapsedHolds(tx.db.selectFrom('appointments'), tx.now)
      .selectAll()
      .where('slotId', '=', slotId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (hold) await expireHold(tx, hold);
  });

const lockHold = statement(
  (ctx, { patientId }) => sql`select * from appointments
    where patient_id = ${patientId} and status = 'pending_payment' for no key update`,
);

export const lockHoldOf = async (ctx, patientId) => (await lockHold(ctx, { patientId }))[0];

export const releaseHold = (tx, hold) =>
  isHoldLapsed(hold, tx.now) ? expireHold(tx, hold) : applyEvent(tx, hold, 'released');

export function checkStillHeld(appointment, now) {
  const { status } = appointment;
  if (status === 'expired' || isHoldLapsed(appointment, now)) throw holdExpired();
  if (status !== 'pending_payment') throw wrongStatus({ status });
}
