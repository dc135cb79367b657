import { DAY, MINUTE, SECOND } from '@nogoya/rules';
import { lockAppointment } from '../appointments/appointment.js';
import { announceChange, notifyPatient } from '../appointments/transition.js';
import { onDueRows } from '../platform/jobs/dueRows.js';
import { nextTryByAge } from '../platform/jobs/nextTry.js';
import { whenWalletFails } from './checkPayment.js';
import { findPayment, savePayment } from './payment.js';

const TRY_FOR_MS = DAY;

const TRIES = { pace: [[10 * MINUTE, MINUTE]], thenMs: 15 * MINUTE };

const updateRequested = ({ db }, id, changes) =>
  db
    .updateTable('refunds')
    .set(changes)
    .where(eb => eb.and({ id, status: 'requested' }))
    .returningAll()
    .executeTakeFirst();

export const markRefundPaid = (ctx, { id, appointmentId, reference }) =>
  ctx.transaction(async tx => {
    const appointment = await lockAppointment(tx, appointmentId);
    const paid = await updateRequested(tx, id, {
      status: 'paid',
      reference,
      paidAt: tx.now,
      nextTryAt: null,
    });
    if (!paid) return;
    await savePayment(tx, paid.paymentId, { status: 'refunded' });
    await notifyPatient(tx, appointment, 'refund_paid', { amountXof: paid.amountXof });
    announceChange(tx, appointment);
  });

async function tryRefund(ctx, { id, paymentId, requestedAt }) {
  const payment = await findPayment(ctx, paymentId);
  try {
    await ctx.wallets[payment.provider].refund(payment);
  } catch (error) {
    whenWalletFails(ctx)(error);
    if (ctx.now - requestedAt >= TRY_FOR_MS) await updateRequested(ctx, id, { nextTryAt: null });
    return;
  }
  // Wave gives a refund no reference of its own: it reverses the transaction.
  await markRefundPaid(ctx, {
    id,
    appointmentId: payment.appointmentId,
    reference: payment.providerRef,
  });
}

export default {
  name: 'pay refunds',
  everyMs: 10 * SECOND,
  run: onDueRows({
    table: 'refunds',
    batchSize: 25,
    due: (refunds, now) => refunds.where('nextTryAt', '<=', now).orderBy('nextTryAt'),
    claim: now => ({ nextTryAt: nextTryByAge(now, 'requestedAt', TRIES) }),
    deliver: (ctx, refunds) => Promise.all(refunds.map(refund => tryRefund(ctx, refund))),
  }),
};
