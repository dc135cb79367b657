import { sql } from 'kysely';
import { notFound } from '../platform/refusals.js';
import { byId, listOf } from '../platform/shapes.js';
import { isBookable, SLOT } from './slots.js';

export default {
  method: 'GET',
  url: '/doctors/:id/slots',
  summary: 'The doctor’s free slots of the next 14 days, in one page',
  access: ['patient', 'doctor', 'staff'],
  params: byId,
  response: listOf(SLOT),

  // The database writes the JSON: reading hundreds of rows only to write them again costs far more.
  async handle({ db, now }, { params }, reply) {
    const { rows } = await sql`select array_to_string(array(
        select concat('{"id":"', id, '","doctorId":"', doctor_id, '","startsAt":"',
          to_char(starts_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
          '","durationMin":', duration_min, ',"status":"free"}')
        from slots where doctor_id = ${params.id} and active and accredited and ${isBookable(now)}
        order by starts_at
      ), ',') as items
      from doctors join hospitals on hospitals.id = hospital_id
      where doctors.id = ${params.id}`.execute(db);
    if (rows.length === 0) throw notFound();
    reply.type('application/json');
    return `{"items":[${rows[0].items}],"nextCursor":null}`;
  },
};
