import { calendarEndsAt, earliestBookableAt, HOUR, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { overlaps } from '../directory/slots.js';
import { sharedLookup } from '../platform/database/sharedLookup.js';
import { notFound } from '../platform/refusals.js';
import { slotNotOffered, slotOverlaps, slotTooFar, slotTooSoon } from './refusals.js';

const readOffer = sharedLookup(
  {
    types: { slotId: 'uuid', patientId: 'uuid', appointmentId: 'uuid', anHourAgo: 'timestamptz' },
    maxBatchSize: 16,
  },
  ({ slotId, patientId, appointmentId, anHourAgo }) => sql`
    select slots.id, doctor_id, starts_at, status, withdrawn, fee_xof,
      to_json(modes) as modes, starts_at <= next_slot_at as is_soonest,
      active and (select accredited from hospitals where id = hospital_id) as is_listed,
      exists(
        select from appointments where patient_id = ${patientId}
          and id is distinct from ${appointmentId}
          and status in ('confirmed', 'in_progress') and ${overlaps('appointments', 'slots')}
      ) as is_busy,
      (
        select count(*) from appointments where patient_id = ${patientId} and confirmed_at is null
          and starts_at > ${anHourAgo} and created_at > ${anHourAgo}
      ) as recent_unpaid
    from slots join doctors on doctors.id = doctor_id where slots.id = ${slotId}`,
);

/**
 * A slot with its doctor's terms, whether the account is busy then with an appointment other than
 * `appointmentId`, and the number of its unpaid holds of the last hour.
 */
export async function findOffer(ctx, { slotId, patientId, appointmentId = null }) {
  const anHourAgo = shift(ctx.now, -HOUR);
  const offer = await readOffer(ctx, { slotId, patientId, appointmentId, anHourAgo });
  if (!offer) throw notFound();
  return offer;
}

/** Why the account cannot have this slot even if it is free, or null. */
export function refusalOf(offer, now) {
  if (offer.withdrawn || !offer.isListed) return slotNotOffered();
  if (offer.startsAt < earliestBookableAt(now)) return slotTooSoon();
  if (offer.startsAt >= calendarEndsAt(now)) return slotTooFar();
  return offer.isBusy ? slotOverlaps() : null;
}
