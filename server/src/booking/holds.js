import { isHoldLapsed, SECOND, wrongStatus } from '@nogoya/rules';
import { holdExpired } from './refusals.js';
import { sweep } from './sweep.js';
import { applyEvent } from './transition.js';

const expireHold = (tx, hold) => applyEvent(tx, hold, 'hold_lapsed', { statusBy: 'server' });

/** Expires the lapsed holds, or only those with the given fields. */
export const expireLapsedHolds = (ctx, only = {}) =>
  sweep(
    ctx,
    all =>
      all
        .where(eb => eb.and({ status: 'pending_payment', ...only }))
        .where('heldUntil', '<=', ctx.now),
    expireHold,
  );

export const expiryJob = { name: 'expire holds', everyMs: 2 * SECOND, run: expireLapsedHolds };

export const lockHoldOf = ({ db }, patientId) =>
  db
    .selectFrom('appointments')
    .selectAll()
    .where(eb => eb.and({ patientId, status: 'pending_payment' }))
    .forNoKeyUpdate()
    .executeTakeFirst();

export const releaseHold = (tx, hold) =>
  isHoldLapsed(hold, tx.now) ? expireHold(tx, hold) : applyEvent(tx, hold, 'released');

export function checkStillHeld(appointment, now) {
  const { status } = appointment;
  if (status === 'expired' || isHoldLapsed(appointment, now)) throw holdExpired();
  if (status !== 'pending_payment') throw wrongStatus({ status });
}
