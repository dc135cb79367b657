import { PROVIDERS } from '@nogoya/rules';
import {
  flag,
  instant,
  nullable,
  oneOf,
  record,
  text,
  uuid,
  whole,
} from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';

export const DOUBTS = ['mismatch', 'unanswered'];

export const PAYMENT_FIELDS = {
  id: uuid,
  appointmentId: uuid,
  provider: oneOf(PROVIDERS),
  amountXof: whole,
  providerRef: nullable(text),
  status: oneOf(['initiated', 'pending', 'succeeded', 'failed', 'refunded']),
  confirming: { ...flag, description: 'True of the one payment that confirmed the appointment' },
  doubt: nullable(oneOf(DOUBTS)),
  createdAt: instant,
  updatedAt: instant,
};

export const PAYMENT = record({
  ...PAYMENT_FIELDS,
  unwanted: { ...flag, description: 'The hold has ended, or its provider or price has changed' },
  checkoutUrl: { ...nullable(text), description: 'Given while this is the checkout to pay' },
});

export const REFUND = record({
  id: uuid,
  paymentId: uuid,
  provider: oneOf(PROVIDERS),
  amountXof: whole,
  cause: nullable(text),
  status: oneOf(['requested', 'paid']),
  reference: nullable(text),
  requestedAt: instant,
  paidAt: nullable(instant),
});

export const isAwaited = payment =>
  payment.status === 'pending' && !payment.unwanted && payment.nextPollAt !== null;

export const findPayment = ({ db }, id) =>
  db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound());

export const savePayment = ({ db, now }, id, changes) =>
  db
    .updateTable('payments')
    .set({ ...changes, updatedAt: now })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

/** Oldest first. */
export async function paymentsOf({ db }, appointmentId) {
  const rows = await db
    .selectFrom('payments')
    .selectAll()
    .where('appointmentId', '=', appointmentId)
    .orderBy('attempt')
    .execute();
  return rows.map(row => (isAwaited(row) ? row : { ...row, checkoutUrl: null }));
}

export const selectRefunds = ({ db }) =>
  db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .selectAll('refunds')
    .select(['provider', 'providerRef', 'checkoutId', 'appointmentId']);

export const refundsOf = (ctx, appointmentId) =>
  selectRefunds(ctx).where('appointmentId', '=', appointmentId).orderBy('attempt').execute();
