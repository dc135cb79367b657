import { calendarEndsAt, earliestBookableAt } from '@nogoya/rules';
import { sql } from 'kysely';
import { flag, instant, nullable, oneOf, record, uuid } from '../platform/input/shapes.js';

export const SLOT_DURATIONS = [15, 30];

export const SLOT = record({
  id: uuid,
  doctorId: uuid,
  startsAt: instant,
  durationMin: oneOf(SLOT_DURATIONS),
  status: oneOf(['free', 'held', 'booked']),
  heldUntil: nullable(instant),
  withdrawn: flag,
});

export const calendarAt = now => ({
  now,
  from: earliestBookableAt(now),
  until: calendarEndsAt(now),
});

/** A lapsed hold counts as free, whether or not the job has come to it. */
export const isBookable = ({ now, from, until }) => sql`not slots.withdrawn
  and slots.starts_at >= ${from} and slots.starts_at < ${until}
  and (slots.status = 'free' or slots.held_until <= ${now})`;

const endOf = table => sql.raw(`${table}.starts_at + ${table}.duration_min * interval '1 minute'`);

/** True when the rows of two tables share some time. Back to back, they do not. */
export const overlaps = (a, b) =>
  sql`${sql.ref(`${a}.startsAt`)} < ${endOf(b)} and ${sql.ref(`${b}.startsAt`)} < ${endOf(a)}`;

/** Updates the slot only while it is free, so that of all who race for it one gets a row back. */
export const takeSlot = (db, id, { status, heldUntil = null }) =>
  db
    .updateTable('slots')
    .set({ status, heldUntil })
    .where('id', '=', id)
    .where(sql`status = 'free' and not withdrawn`)
    .returningAll();

/** Selects the leave and public holidays that hold at the `starts_at` of a table's row. */
export const daysOffAt = table => sql`select from days_off
  where (days_off.doctor_id is null or days_off.doctor_id = ${sql.ref(`${table}.doctorId`)})
    and (${sql.ref(`${table}.startsAt`)} at time zone 'UTC')::date between first_day and last_day`;

const IS_IN_WEEKLY_HOURS = sql`(not exists(${daysOffAt('slots')}) and exists(
  select from weekly_hours
  where doctor_id = slots.doctor_id and weekday = extract(dow from starts_at at time zone 'UTC')
    and extract(epoch from (starts_at at time zone 'UTC')::time) / 60
      between from_min and until_min - slots.duration_min
))`;

/** `outcome` is the status table's: 'free', 'booked' or 'withdrawn'. */
export const setSlot = ({ db }, id, outcome) =>
  db
    .updateTable('slots')
    .set({
      status: outcome === 'booked' ? 'booked' : 'free',
      withdrawn: outcome === 'withdrawn',
      heldUntil: null,
      // The weekly hours that made the slot may have changed while it was taken.
      ...(outcome === 'free' && {
        withdrawn: sql`from_hours and not ${IS_IN_WEEKLY_HOURS}`,
        fromHours: sql`from_hours and ${IS_IN_WEEKLY_HOURS}`,
      }),
    })
    .where('id', '=', id)
    .execute();

/**
 * Stores the soonest bookable slot of these doctors, or of all, for the search to sort by. It skips
 * a doctor whom another transaction holds, so that no booking waits for it: the job catches up.
 */
export const refreshNextSlots = ({ db, now }, doctorIds) =>
  sql`with stale as (
      select doctors.id, soonest.starts_at from doctors
      left join lateral (
        select starts_at from slots where doctor_id = doctors.id and ${isBookable(calendarAt(now))}
        order by starts_at limit 1
      ) soonest on true
      where doctors.next_slot_at is distinct from soonest.starts_at
        and ${doctorIds ? sql`doctors.id = any(${doctorIds})` : sql`true`}
      for no key update of doctors skip locked
    )
    update doctors set next_slot_at = stale.starts_at from stale where doctors.id = stale.id`.execute(
    db,
  );

/**
 * Adds `{ doctorId, startsAt, durationMin }` slots, any number at once, and gives those added. One
 * that overlaps a slot of its doctor, stored or earlier in time in the list, is left out.
 */
export function addSlots(ctx, slots) {
  const doctorIds = [...new Set(slots.map(slot => slot.doctorId))];
  return ctx.transaction(async tx => {
    await sql`select from doctors where id = any(${doctorIds}) order by id for no key update`.execute(
      tx.db,
    );
    const { rows } = await sql`with given as (
        select *, starts_at + duration_min * interval '1 minute' as ends_at
        from unnest(
          ${slots.map(slot => slot.doctorId)}::uuid[],
          ${slots.map(slot => new Date(slot.startsAt).toISOString())}::timestamptz[],
          ${slots.map(slot => slot.durationMin)}::integer[]
        ) as given (doctor_id, starts_at, duration_min)
      ), wanted as (
        select *, max(ends_at) over (
          partition by doctor_id order by starts_at rows between unbounded preceding and 1 preceding
        ) as free_from from given
      )
      insert into slots (doctor_id, starts_at, duration_min)
      select doctor_id, starts_at, duration_min from wanted
      where (free_from is null or free_from <= starts_at) and starts_at >= coalesce((
        select slots.starts_at + slots.duration_min * interval '1 minute' from slots
        where slots.doctor_id = wanted.doctor_id and not withdrawn and slots.starts_at < wanted.ends_at
        order by slots.starts_at desc limit 1
      ), starts_at)
      returning *`.execute(tx.db);
    await refreshNextSlots(tx, doctorIds);
    return rows;
  });
}
