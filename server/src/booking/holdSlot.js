import { HOLD_MS, MODES, readReason, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { lockOwnProfile } from '../accounts/patient.js';
import { freeLapsedSlot, lockHoldOf, releaseHold } from '../appointments/holds.js';
import { findOffer, refusalOf } from '../appointments/offer.js';
import { slotTaken } from '../appointments/refusals.js';
import { announceChange } from '../appointments/transition.js';
import { refreshNextSlots, takeSlot } from '../directory/slots.js';
import { statement } from '../platform/database/statement.js';
import { fields, nullable, oneOf, text, uuid } from '../platform/input/shapes.js';
import { APPOINTMENT_DETAIL, describeAppointment } from './appointmentDetail.js';
import { modeNotOffered, tooManyHolds } from './refusals.js';

const UNPAID_HOLDS_PER_HOUR = 10;

const takeAndHold = statement(
  ({ db, caller, now }, { slotId, heldUntil, mode, reason = null, feeXof }) => sql`
    with slot as (${takeSlot(db, slotId, { status: 'held', heldUntil })})
    insert into appointments (patient_id, doctor_id, slot_id, starts_at, duration_min, held_until,
      mode, reason, status, price_xof, total_xof, created_at)
    select ${caller.id}, doctor_id, id, starts_at, duration_min, held_until,
      ${mode}, ${reason}, 'pending_payment', ${feeXof}, ${feeXof}, ${now} from slot
    returning id, patient_id, doctor_id, status`,
);

/** A repeat gives the same hold, and another slot replaces the old one. */
async function hold(tx, offer, choice) {
  await lockOwnProfile(tx);
  const before = await lockHoldOf(tx, tx.caller.id);
  if (before?.slotId === offer.id) {
    await tx.db.updateTable('appointments').set(choice).where('id', '=', before.id).execute();
    return before;
  }
  if (before) await releaseHold(tx, before);

  const refusal = refusalOf(offer, tx.now);
  if (refusal) throw refusal;
  if (offer.recentUnpaid >= UNPAID_HOLDS_PER_HOUR) throw tooManyHolds();
  const terms = { slotId: offer.id, feeXof: offer.feeXof, heldUntil: shift(tx.now, HOLD_MS) };
  const [held] = await takeAndHold(tx, { ...terms, ...choice });
  if (!held) throw slotTaken();

  if (offer.isSoonest) await refreshNextSlots(tx, [offer.doctorId]);
  announceChange(tx, held);
  return held;
}

export default {
  method: 'POST',
  url: '/appointments',
  summary: 'Holds a slot for 10 minutes, in place of any other hold of the account',
  access: ['patient'],
  body: fields({ slotId: uuid, mode: oneOf(MODES) }, { reason: nullable(text) }),
  response: APPOINTMENT_DETAIL,

  async handle(ctx, { body: { slotId, mode, reason } }) {
    const choice = { mode, reason: typeof reason === 'string' ? readReason(reason) : undefined };
    const offer = await findOffer(ctx, { slotId, patientId: ctx.caller.id });
    if (!offer.modes.includes(mode)) throw modeNotOffered();

    if (offer.status === 'held') await freeLapsedSlot(ctx, slotId);
    const { id } = await ctx.transaction(tx => hold(tx, offer, choice));
    return describeAppointment(ctx, id);
  },
};
