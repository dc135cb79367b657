import { sql } from 'kysely';
import { notFound } from '../platform/refusals.js';
import { byId, listOf } from '../platform/shapes.js';
import { statement } from '../platform/statement.js';
import { calendarAt, isBookable, SLOT } from './slots.js';

// The database writes the JSON: reading hundreds of rows only to write them again costs far more.
const readFreeSlots = statement(
  (ctx, { doctorId, ...calendar }) => sql`select array_to_string(array(
      select concat('{"id":"', id, '","doctorId":"', (select doctors.id::text), '","startsAt":"',
        to_char(starts_at at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
        '","durationMin":', duration_min, ',"status":"free"}')
      from slots where doctor_id = ${doctorId} and active and accredited and ${isBookable(calendar)}
      order by starts_at
    ), ',') as items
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
    const rows = await readFreeSlots(ctx, { doctorId: params.id, ...calendarAt(ctx.now) });
    if (rows.length === 0) throw notFound();
    reply.type('application/json');
    return `{"items":[${rows[0].items}],"nextCursor":null}`;
  },
};
