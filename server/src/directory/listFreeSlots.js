import { sql } from 'kysely';
import { isoText } from '../platform/database/postgres.js';
import { sharedLookup } from '../platform/database/sharedLookup.js';
import { byId, listOf } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { calendarAt, isBookable, SLOT } from './slots.js';

const readFreeSlots = sharedLookup(
  {
    types: { doctorId: 'uuid', now: 'timestamptz', from: 'timestamptz', until: 'timestamptz' },
    maxBatchSize: 4,
  },
  ({ doctorId, ...calendar }) => sql`select to_json(array(
      select json_build_array(id, ${isoText('startsAt')}, duration_min)
      from slots where doctor_id = ${doctorId} and active and accredited and ${isBookable(calendar)}
      order by starts_at
    )) as slots, doctors.id as doctor_id
    from doctors join hospitals on hospitals.id = hospital_id
    where doctors.id = ${doctorId}`,
);

export default {
  method: 'GET',
  url: '/doctors/:id/slots',
  summary: 'The doctor’s free slots of the next 14 days, in one page',
  access: ['patient', 'doctor', 'staff'],
  params: byId,
  response: listOf(SLOT),

  async handle(ctx, { params }) {
    const found = await readFreeSlots(ctx, { doctorId: params.id, ...calendarAt(ctx.now) });
    if (!found) throw notFound();
    const { doctorId, slots } = found;
    const toSlot = ([id, startsAt, durationMin]) => ({
      id,
      doctorId,
      startsAt,
      durationMin,
      status: 'free',
    });
    return { items: slots.map(toSlot), nextCursor: null };
  },
};
