import { SECOND } from '@nogoya/rules';
import { selectAccount } from '../accounts/patient.js';
import { lockAppointment } from '../appointments/appointment.js';
import { freeLapsedSlot } from '../appointments/holds.js';
import { announceChange } from '../appointments/transition.js';
import { GatewayError } from '../gateways/GatewayError.js';
import { releaseReplacedPromos } from '../promos/promoUses.js';
import { findPayment, savePayment } from './payment.js';
import { receiveMoney } from './receiveMoney.js';

const BRIEF_MS = 1.5 * SECOND;

/** A `catch` handler that logs a provider's failure, then throws `refusal` if there is one. */
export const whenWalletFails = (ctx, refusal) => err => {
  if (!(err instanceof GatewayError)) throw err;
  ctx.log.warn({ err }, 'wallet call failed');
  if (refusal) throw refusal;
};

const isSettled = ({ status, doubt }) =>
  status === 'succeeded' || status === 'refunded' || doubt === 'mismatch';

async function recordReport(tx, appointment, payment, report) {
  if (report.state === 'failed') {
    const ending = report.isFinal && { nextPollAt: null, doubt: null };
    await savePayment(tx, payment.id, { status: 'failed', ...ending });
    return releaseReplacedPromos(tx, appointment);
  }

  const answered = { providerRef: report.transactionId || payment.providerRef, nextPollAt: null };
  if (report.mismatch) {
    return savePayment(tx, payment.id, {
      ...answered,
      doubt: 'mismatch',
      doubtDetail: report.mismatch,
      doubtResolution: null,
    });
  }
  await savePayment(tx, payment.id, {
    ...answered,
    status: 'succeeded',
    receivedAt: tx.now,
    doubt: null,
  });
  return receiveMoney(tx, appointment, payment);
}

/**
 * Asks the provider what became of a payment, and acts on the answer. Callbacks and polls both
 * come through here, so nothing that a callback says is ever believed, and a repeat does nothing.
 */
export async function checkPayment(asking, known, signal) {
  if (isSettled(known)) return;
  const wallet = asking.wallets[known.provider];
  if (known.unwanted) await wallet.close?.(known, signal).catch(whenWalletFails(asking));
  const report = await wallet.read(known, signal);
  const isNews = report.isFinal || (report.state === 'failed' && known.status !== 'failed');
  if (!isNews) return;

  const ctx = asking.with({ now: asking.clock.now() });
  const { patientId, slotId } = await ctx.db
    .selectFrom('appointments')
    .select(['patientId', 'slotId'])
    .where('id', '=', known.appointmentId)
    .executeTakeFirstOrThrow();
  await freeLapsedSlot(ctx, slotId);

  await ctx.transaction(async tx => {
    await selectAccount(tx, patientId).forNoKeyUpdate().execute();
    const appointment = await lockAppointment(tx, known.appointmentId);
    const payment = await findPayment(tx, known.id);
    if (isSettled(payment)) return;
    await recordReport(tx, appointment, payment, report);
    // A change of status has announced itself.
    const after = await lockAppointment(tx, appointment.id);
    if (after.status === appointment.status) announceChange(tx, after);
  });
}

/** Checks several payments at once. One whose provider fails is left to the next poll. */
export const checkQuietly = (ctx, payments, signal) =>
  Promise.all(
    payments.map(payment => checkPayment(ctx, payment, signal).catch(whenWalletFails(ctx))),
  );

/** The same while a patient waits, who may be leaving that wallet because it hangs. */
export const checkBriefly = (ctx, payments) =>
  checkQuietly(ctx, payments, AbortSignal.timeout(BRIEF_MS));
