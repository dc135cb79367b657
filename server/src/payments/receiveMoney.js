import { isOverlapping } from '@nogoya/rules';
import { lockHoldOf } from '../appointments/holds.js';
import { requestRefund } from '../appointments/money.js';
import { findOffer, refusalOf } from '../appointments/offer.js';
import { applyEvent, notifyPatient } from '../appointments/transition.js';
import { takeSlot } from '../directory/slots.js';
import { paymentsOf, savePayment } from './payment.js';

/** Takes an expired hold's slot back, if the patient can still be thought to want it. */
async function regainSlot(tx, { id, slotId, patientId, dependantId, createdAt }) {
  if (refusalOf(await findOffer(tx, { slotId, patientId }), tx.now)) return false;
  const isStillWaiting = await tx.db
    .selectFrom('patients')
    .select('id')
    .where('id', '=', patientId)
    .where('deletedAt', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('appointments')
            .select('id')
            .where('patientId', '=', patientId)
            .where('confirmedAt', '>', createdAt),
        ),
      ),
    )
    .executeTakeFirst();
  if (!isStillWaiting) return false;

  const newer = await lockHoldOf(tx, patientId);
  const releaseNewer = () =>
    applyEvent(tx, newer, 'released', { statusBy: 'server', replacedById: id });
  const isSameSlot = newer?.slotId === slotId;
  if (isSameSlot) await releaseNewer();
  const slot = await takeSlot(tx.db, slotId, { status: 'booked' }).executeTakeFirst();
  if (slot && newer && !isSameSlot) {
    // Its checkout may be open, and paying it would book one need, or one time, twice.
    const isForAnother = newer.isPersonKnown && newer.dependantId !== dependantId;
    if (!isForAnother || isOverlapping(newer, slot)) await releaseNewer();
  }
  return Boolean(slot);
}

const isPersonRemoved = async ({ db }, { dependantId }) =>
  dependantId &&
  db
    .selectFrom('dependants')
    .select('id')
    .where('id', '=', dependantId)
    .where('deletedAt', 'is not', null)
    .executeTakeFirst();

async function outcomeOf(tx, appointment, payment) {
  const others = (await paymentsOf(tx, appointment.id)).filter(({ id }) => id !== payment.id);
  if (others.some(other => other.receivedAt && !other.doubt)) return 'paid_twice';
  if (appointment.confirmedAt && appointment.status !== 'cancelled') return 'paid_when_free';
  if (appointment.status === 'pending_payment') return 'paid';
  if (appointment.status !== 'expired' || (await isPersonRemoved(tx, appointment)))
    return 'paid_when_closed';
  return (await regainSlot(tx, appointment)) ? 'paid_late' : 'paid_too_late';
}

/** Verified money either confirms its locked appointment, at its own price, or goes back whole. */
export async function receiveMoney(tx, appointment, payment) {
  const outcome = await outcomeOf(tx, appointment, payment);
  if (outcome !== 'paid' && outcome !== 'paid_late') {
    await requestRefund(tx, payment, outcome);
    return notifyPatient(tx, appointment, outcome);
  }
  await savePayment(tx, payment.id, { confirming: true });
  return applyEvent(tx, appointment, outcome, {
    statusBy: 'provider',
    promoCodeId: payment.promoCodeId,
    totalXof: payment.amountXof,
    discountXof: appointment.priceXof - payment.amountXof,
  });
}
