import { DAY, dayOf, MINUTE, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { callOff } from '../appointments/callOff.js';
import { fillCalendars, lockCalendars } from '../directory/roster/calendars.js';
import { daysOffAt, refreshNextSlots } from '../directory/slots.js';
import { pagedList } from '../platform/database/paging.js';
import { lineReader } from '../platform/input/readers.js';
import {
  byId,
  day,
  fields,
  listOf,
  nullable,
  oneOf,
  pageQuery,
  record,
  text,
  uuid,
} from '../platform/input/shapes.js';
import { onDueRows } from '../platform/jobs/dueRows.js';
import { notFound } from '../platform/refusals.js';
import { ofDoctor } from './ofDoctor.js';
import { bookingsInTheWay, wrongDays } from './refusals.js';

const FURTHEST_MS = 731 * DAY;

const readName = lineReader('name');

const DAYS_OFF = record({
  id: uuid,
  doctorId: { ...nullable(uuid), description: 'Null for a public holiday' },
  firstDay: day,
  lastDay: day,
  name: nullable(text),
});

const CHOICES = {
  lastDay: { ...day, description: 'Included. By default, `firstDay`' },
  bookings: {
    ...oneOf(['cancel', 'keep']),
    description: 'Needed if these days have appointments. Those cancelled are refunded',
  },
};

/** Runs as days off are added, and as a job for whatever a crash left undone. */
export const callOffOnDaysOff = {
  name: 'cancel the appointments of days off',
  everyMs: MINUTE,
  run: onDueRows({
    table: 'appointments',
    batchSize: 20,
    due: (appointments, now) =>
      appointments
        .where('status', 'in', ['pending_payment', 'confirmed'])
        .where('startsAt', '>', now)
        .where(
          sql`exists(${daysOffAt('appointments')} and cancels_bookings and last_day >= ${dayOf(now)})`,
        )
        .where(sql`(select from_hours from slots where id = slot_id)`),
    async settle(tx, appointments) {
      for (const appointment of appointments) await callOff(tx, appointment);
    },
  }),
};

/**
 * Withdraws the free slots: all of a doctor's on leave, and those of weekly hours on a holiday. One
 * that is taken is marked `from_hours`, so that it is not offered again once freed. Gives their number.
 */
async function clearDays({ db, now }, { doctorId, firstDay, lastDay }) {
  const { rows } = await sql`with cleared as (
      update slots set withdrawn = status = 'free', from_hours = status <> 'free'
      where not withdrawn and ${doctorId ? sql`doctor_id = ${doctorId}` : sql`from_hours`}
        and starts_at > ${now} and starts_at >= ${new Date(firstDay)} and starts_at < ${shift(lastDay, DAY)}
      returning withdrawn
    )
    select count(*) from cleared where not withdrawn`.execute(db);
  return rows[0].count;
}

async function addDaysOff(ctx, whose, { firstDay, lastDay = firstDay, bookings }) {
  const [today, furthest] = [ctx.now, shift(ctx.now, FURTHEST_MS)].map(at => dayOf(at));
  if (firstDay < today || lastDay < firstDay || lastDay > furthest) throw wrongDays();
  const values = { ...whose, firstDay, lastDay, cancelsBookings: bookings === 'cancel' };

  const added = await ctx.transaction(async tx => {
    const doctorIds = await lockCalendars(tx, whose.doctorId);
    const count = await clearDays(tx, values);
    if (count > 0 && !bookings) throw bookingsInTheWay({ count });
    await refreshNextSlots(tx, doctorIds);
    return tx.db
      .insertInto('daysOff')
      .values(values)
      .onConflict(repeat => repeat.columns(['doctorId', 'lastDay', 'firstDay']).doUpdateSet(values))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  if (added.cancelsBookings) await callOffOnDaysOff.run(ctx);
  return added;
}

async function removeDaysOff(ctx, found) {
  await ctx.transaction(async tx => {
    const { id, doctorId } = await found(tx)
      .selectAll()
      .executeTakeFirstOrThrow(() => notFound());
    await tx.db.deleteFrom('daysOff').where('id', '=', id).execute();
    await tx.db
      .updateTable('doctors')
      .set({ slotsFilledUntil: tx.now })
      .where('id', '=', sql`any(${await lockCalendars(tx, doctorId)})`)
      .execute();
  });
  await fillCalendars.run(ctx);
}

const removal = (url, role, summary, among) => ({
  method: 'DELETE',
  url,
  summary: `${summary}, and offers the slots of weekly hours again`,
  access: [role],
  params: byId,
  handle: (ctx, { params }) => removeDaysOff(ctx, tx => among(tx).where('id', '=', params.id)),
});

const fetchPage = pagedList(
  { by: { firstDay: day, id: uuid }, direction: 'asc' },
  ({ db }, { doctorId, today }) =>
    db
      .selectFrom('daysOff')
      .selectAll()
      .where('doctorId', doctorId ? '=' : 'is', doctorId)
      .where('lastDay', '>=', today),
);

const listing = { method: 'GET', query: pageQuery(), response: listOf(DAYS_OFF) };
const listDaysOff = (ctx, doctorId, { query: { cursor } }) =>
  fetchPage(ctx, { cursor, doctorId, today: dayOf(ctx.now) });

export default [
  ...ofDoctor({
    ...listing,
    path: 'leave',
    summary: 'A doctor’s leave to come',
    handle: listDaysOff,
  }),
  ...ofDoctor({
    method: 'POST',
    path: 'leave',
    summary: 'Adds leave, and withdraws every free slot of those days',
    body: fields({ firstDay: day }, CHOICES),
    response: DAYS_OFF,
    handle: (ctx, doctorId, { body }) => addDaysOff(ctx, { doctorId }, body),
  }),
  removal('/clinic/leave/:id', 'doctor', 'Removes leave', ctx => ctx.own('daysOff')),
  removal('/staff/leave/:id', 'staff', 'Removes leave', ({ db }) =>
    db.selectFrom('daysOff').where('doctorId', 'is not', null),
  ),
  {
    ...listing,
    url: '/holidays',
    summary: 'The public holidays to come',
    access: ['doctor', 'staff'],
    handle: (ctx, request) => listDaysOff(ctx, null, request),
  },
  {
    method: 'POST',
    url: '/staff/holidays',
    summary: 'Adds a public holiday, on which only slots added by hand are offered',
    access: ['staff'],
    body: fields({ firstDay: day, name: text }, CHOICES),
    response: DAYS_OFF,
    handle: (ctx, { body }) => addDaysOff(ctx, { name: readName(body.name) }, body),
  },
  removal('/staff/holidays/:id', 'staff', 'Removes a public holiday', ({ db }) =>
    db.selectFrom('daysOff').where('doctorId', 'is', null),
  ),
];
