import { sql } from 'kysely';
import { answerList, isoText } from '../platform/json.js';
import { notFound } from '../platform/refusals.js';
import { byId, listOf } from '../platform/shapes.js';
import { sharedLookup } from '../platform/sharedLookup.js';
import { calendarAt, isBookable, SLOT } from './slots.js';

// For hundreds of rows with nothing to escape, this is much quicker than `jsonOf`.
const readFreeSlots = sharedLookup(
  {
    types: { doctorId: 'uuid', now: 'timestamptz', from: 'timestamptz', until: 'timestamptz' },
    maxBatchSize: 4,
  },
  ({ doctorId, ...calendar }) => sql`select array_to_string(array(
      select concat('{"id":"', id, '","doctorId":"', (select doctors.id::text), '","startsAt":"',
        ${isoText('startsAt')},
        '","durationMin":', duration_min, ',"status":"free"}')
      from slots where doctor_id = ${doctorId} and active and accredited and ${isBookable(calendar)}
      order by starts_at
    ), ',') as json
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

  async handle(ctx, { params }, reply) {
    const slots = await readFreeSlots(ctx, { doctorId: params.id, ...calendarAt(ctx.now) });
    if (!slots) throw notFound();
    return answerList(reply, { items: [slots], nextCursor: null });
  },
};
