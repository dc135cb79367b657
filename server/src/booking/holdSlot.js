import { HOLD_MS, MODES, readReason, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { lockOwnProfile } from '../accounts/patient.js';
import { refreshNextSlots, takeSlot } from '../directory/slots.js';
import { isDuplicate } from '../platform/database.js';
import { jsonOf } from '../platform/json.js';
import { fields, nullable, oneOf, text, uuid } from '../platform/shapes.js';
import { statement } from '../platform/statement.js';
import { APPOINTMENT, APPOINTMENT_DETAIL, describeAppointment, NAMES } from './appointment.js';
import { expireLapsedHolds, lockHoldOf, releaseHold } from './holds.js';
import { findOffer, refusalOf } from './offer.js';
import { modeNotOffered, slotTaken, tooManyHolds } from './refusals.js';
import { announceChange } from './transition.js';

const UNPAID_HOLDS_PER_HOUR = 10;

const takeAndHold = statement(
  ({ db, caller, now }, { slotId, heldUntil, mode, reason, feeXof }) => {
    const taking = takeSlot(db, slotId, { status: 'held', heldUntil }).where(
      sql`exists(select from patients where id = ${caller.id} and full_name is not null for share)`,
    );
    return sql`with slot as (${taking}), held as (
    insert into appointments (patient_id, doctor_id, slot_id, starts_at, duration_min, held_until,
      mode, reason, status, price_xof, total_xof, created_at)
    select ${caller.id}, doctor_id, id, starts_at, duration_min, held_until,
      ${mode}, ${reason}, 'pending_payment', ${feeXof}, ${feeXof}, ${now} from slot
    returning *, ${sql.join(NAMES)}
  ) select ${jsonOf(APPOINTMENT)} as hold from held`;
  },
);

/** Takes the slot and writes the hold in one statement. Gives nothing when the slot is not free. */
async function writeHold(ctx, offer, { mode, reason = null }) {
  const refusal = refusalOf(offer, ctx.now);
  if (refusal) throw refusal;
  if (offer.recentUnpaid.length >= UNPAID_HOLDS_PER_HOUR) throw tooManyHolds();

  const terms = { slotId: offer.id, feeXof: offer.feeXof, heldUntil: shift(ctx.now, HOLD_MS) };
  const rows = await takeAndHold(ctx, { ...terms, mode, reason });
  if (rows.length === 0) return undefined;

  if (offer.isSoonest) await refreshNextSlots(ctx, [offer.doctorId]);
  announceChange(ctx, rows[0].hold);
  return rows[0].hold;
}

/** With the account locked: a repeat gives the same hold, and another slot replaces the old one. */
async function holdInTurn(tx, offer, choice) {
  await lockOwnProfile(tx);
  const before = await lockHoldOf(tx, tx.caller.id);
  if (before?.slotId === offer.id) {
    await tx.db.updateTable('appointments').set(choice).where('id', '=', before.id).execute();
    return before;
  }
  if (before) await releaseHold(tx, before);
  const hold = await writeHold(tx, offer, choice);
  if (!hold) throw slotTaken();
  return hold;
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

    // Nearly every hold has nothing to undo first, and so needs no transaction.
    if (offer.status === 'free' && !offer.recentUnpaid.includes('pending_payment')) {
      const hold = await writeHold(ctx, offer, choice).catch(error => {
        if (!isDuplicate(error)) throw error;
      });
      if (hold) return { ...hold, promoCode: null, payments: [], refunds: [], reminders: [] };
    }

    await expireLapsedHolds(ctx, { slotId });
    const { id } = await ctx.transaction(tx => holdInTurn(tx, offer, choice));
    return describeAppointment(ctx, id);
  },
};
