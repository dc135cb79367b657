import { calendarEndsAt, DAY, MINUTE, shift, startOfDay } from '@nogoya/rules';
import { sql } from 'kysely';
import { onDueRows } from '../../platform/jobs/dueRows.js';
import { addSlots, daysOffAt, refreshNextSlots } from '../slots.js';

const DOCTORS_PER_BATCH = 50;

// A day more than patients see, so that the last day is there at midnight.
const horizonAt = now => shift(calendarEndsAt(now), DAY);

/** The slots that these doctors' weekly hours give, from now to the horizon. */
const slotsOfHours = (doctorIds, now) => sql`
  select * from (
    select doctor_id, duration_min, day + minute * interval '1 minute' as starts_at
    from weekly_hours
    join generate_series(${startOfDay(now)}::timestamptz, ${shift(horizonAt(now), -DAY)}, interval '24 hours') as day
      on extract(dow from day at time zone 'UTC') = weekday
    cross join generate_series(from_min, until_min - duration_min, duration_min) as minute
    where doctor_id = any(${doctorIds})
  ) as planned where starts_at > ${now} and not exists (${daysOffAt('planned')})`;

/** Adds the missing slots. One that the doctor or staff withdrew is not offered again. */
async function fill(tx, doctorIds) {
  const { db, now } = tx;
  const { rows: missing } = await sql`${slotsOfHours(doctorIds, now)}
    and not exists (select from slots where (doctor_id, starts_at) = (planned.doctor_id, planned.starts_at) and not withdrawn)
    and not exists (select from slots where (doctor_id, starts_at) = (planned.doctor_id, planned.starts_at) and withdrawn and from_hours)`.execute(
    db,
  );
  const added = await addSlots(tx, missing);
  await sql`update slots set from_hours = true where id = any(${added.map(({ id }) => id)})`.execute(
    db,
  );
  await sql`update doctors set slots_filled_until = ${horizonAt(now)} where id = any(${doctorIds})`.execute(
    db,
  );
  return added.length;
}

/** Minutes since midnight as "08:30", up to "24:00". */
export const toTime = minutes =>
  [Math.floor(minutes / 60), minutes % 60].map(part => String(part).padStart(2, '0')).join(':');

export const holdsASlot = ({ fromMin, untilMin, durationMin }) => untilMin - fromMin >= durationMin;

export const findOverlap = (spans, { weekday, fromMin, untilMin }) =>
  spans.find(
    span => span.weekday === weekday && span.fromMin < untilMin && fromMin < span.untilMin,
  );

export const weeklyHoursOf = ({ db }, doctorId) =>
  db
    .selectFrom('weeklyHours')
    .selectAll()
    .where('doctorId', '=', doctorId)
    .orderBy('weekday')
    .orderBy('fromMin')
    .execute();

/** Holds off the filling of one doctor's calendar, or of all that have hours. Gives their ids. */
export async function lockCalendars({ db }, doctorId) {
  const doctors = await db
    .selectFrom('doctors')
    .select('id')
    .where(...(doctorId ? ['id', '=', doctorId] : ['slotsFilledUntil', 'is not', null]))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return doctors.map(({ id }) => id);
}

/** Replaces some doctors' weekly hours, and their free slots with them. Bookings are left alone. */
export async function replaceHours(tx, hours, whose = hours.map(({ doctorId }) => doctorId)) {
  const { db, now } = tx;
  const allIds = [...new Set(whose)].sort();
  const counts = { added: 0, withdrawn: 0 };

  for (let at = 0; at < allIds.length; at += DOCTORS_PER_BATCH) {
    const doctorIds = allIds.slice(at, at + DOCTORS_PER_BATCH);
    await db.deleteFrom('weeklyHours').where('doctorId', 'in', doctorIds).execute();
    const theirs = hours.filter(({ doctorId }) => doctorIds.includes(doctorId));
    if (theirs.length > 0) await db.insertInto('weeklyHours').values(theirs).execute();
    const { rows: withdrawn } = await sql`update slots set withdrawn = true, from_hours = false
      where doctor_id = any(${doctorIds}) and starts_at > ${now} and from_hours and not withdrawn and status = 'free'
        and (doctor_id, duration_min, starts_at) not in (${slotsOfHours(doctorIds, now)})
      returning id`.execute(db);
    counts.withdrawn += withdrawn.length;
    counts.added += await fill(tx, doctorIds);
    await refreshNextSlots(tx, doctorIds);
  }
  return counts;
}

export const fillCalendars = {
  name: 'fill calendars from weekly hours',
  everyMs: 10 * MINUTE,
  run: onDueRows({
    table: 'doctors',
    batchSize: DOCTORS_PER_BATCH,
    select: ['id'],
    due: (doctors, now) =>
      doctors.where('slotsFilledUntil', '<', horizonAt(now)).where('active', '=', true),
    settle: (tx, doctors) =>
      fill(
        tx,
        doctors.map(({ id }) => id),
      ),
  }),
};
