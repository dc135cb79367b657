import { GENERAL_PRACTICE, PAGE_SIZE } from '@nogoya/rules';
import { sql } from 'kysely';
import { DOCTOR } from '../directory/doctor.js';
import { readListing } from '../directory/listing.js';
import { findDoctors } from '../directory/searchDoctors.js';
import { calendarAt, isBookable, overlaps, SLOT } from '../directory/slots.js';
import { statement } from '../platform/database/statement.js';
import { arrayOf, nullable, record } from '../platform/input/shapes.js';

const MOST_SEEN = 6;

// Doctors who are free at the same time are shared out, so that not all patients race for one slot.
const readFirstSlot = statement(
  ({ caller }, { doctorIds, calendar }) => sql`select first.*
    from unnest(${doctorIds}::uuid[]) as wanted (id)
    cross join lateral (
      select id, doctor_id, starts_at, duration_min, 'free' as status from slots
      where doctor_id = wanted.id and ${isBookable(calendar)} and not exists(
        select from appointments where patient_id = ${caller.id}
          and status in ('confirmed', 'in_progress') and ${overlaps('appointments', 'slots')}
      )
      order by starts_at limit 1
    ) as first
    order by starts_at, md5(first.id::text || ${caller.id}) limit 1`,
);

const readSeenIds = statement(
  ({ caller }) => sql`select doctor_id from appointments
    left join dependants on dependants.id = dependant_id
    where appointments.patient_id = ${caller.id} and status = 'completed'
      and dependants.deleted_at is null
    group by doctor_id order by max(starts_at) desc`,
);

export default {
  method: 'GET',
  url: '/doctors/suggested',
  summary: 'The first free generalist with that slot, and the doctors she has seen, latest first',
  access: ['patient'],
  response: record({
    firstFree: nullable(record({ doctor: DOCTOR, slot: SLOT })),
    seen: arrayOf(DOCTOR),
  }),

  async handle(ctx) {
    const [listing, seenIds] = await Promise.all([readListing(ctx), readSeenIds(ctx)]);
    const generalists = findDoctors(listing, { specialty: GENERAL_PRACTICE }).slice(0, PAGE_SIZE);
    const [slot] = await readFirstSlot(ctx, {
      doctorIds: generalists.map(({ id }) => id),
      calendar: calendarAt(ctx.now),
    });
    return {
      firstFree: slot
        ? { slot, doctor: generalists.find(({ id }) => id === slot.doctorId).row }
        : null,
      seen: seenIds.flatMap(seen => listing.byId.get(seen.doctorId)?.row ?? []).slice(0, MOST_SEEN),
    };
  },
};
