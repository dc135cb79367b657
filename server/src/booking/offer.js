import { earliestBookableAt } from '@nogoya/rules';
import { sql } from 'kysely';
import { overlaps } from '../directory/slots.js';
import { notFound } from '../platform/refusals.js';
import { slotNotOffered, slotOverlaps, slotTooSoon } from './refusals.js';

/**
 * A slot with its doctor's terms, and whether the account is busy then with an appointment other
 * than `appointmentId`. `more` adds columns to the one statement.
 */
export async function findOffer({ db }, { slotId, patientId, appointmentId = null }, more = sql``) {
  const { rows } = await sql`select slots.*, fee_xof, modes, next_slot_at,
      active and (select accredited from hospitals where id = hospital_id) as is_listed,
      exists(
        select from appointments where patient_id = ${patientId}
          and id is distinct from ${appointmentId}
          and status in ('confirmed', 'in_progress') and ${overlaps('appointments', 'slots')}
      ) as is_busy ${more}
    from slots join doctors on doctors.id = doctor_id where slots.id = ${slotId}`.execute(db);
  if (rows.length === 0) throw notFound();
  return rows[0];
}

/** Why the account cannot have this slot even if it is free, or null. */
export function refusalOf(offer, now) {
  if (offer.withdrawn || !offer.isListed) return slotNotOffered();
  if (offer.startsAt < earliestBookableAt(now)) return slotTooSoon();
  return offer.isBusy ? slotOverlaps() : null;
}
