import {
  findOverlap,
  holdsASlot,
  lockCalendars,
  replaceHours,
  toTime,
  weeklyHoursOf,
} from '../directory/roster/calendars.js';
import { SLOT_DURATIONS } from '../directory/slots.js';
import { arrayOf, fields, oneOf, text } from '../platform/input/shapes.js';
import { ofDoctor } from './ofDoctor.js';
import { hoursOverlap, hoursTooShort } from './refusals.js';

const time = {
  ...text,
  pattern: '^(([01]\\d|2[0-3]):[0-5]\\d|24:00)$',
  description: 'In Abidjan, from 00:00 to 24:00',
};

const WEEK = fields({
  hours: arrayOf(
    fields({
      weekday: { ...oneOf([0, 1, 2, 3, 4, 5, 6]), description: '0 is Sunday' },
      from: time,
      until: time,
      durationMin: oneOf(SLOT_DURATIONS),
    }),
    { maxItems: 100 },
  ),
});

const toMinutes = written => written.slice(0, 2) * 60 + Number(written.slice(3));

function readWeek(doctorId, hours) {
  const spans = [];
  for (const written of hours) {
    const { weekday, from, until, durationMin } = written;
    const [fromMin, untilMin] = [from, until].map(toMinutes);
    const span = { doctorId, weekday, fromMin, untilMin, durationMin };
    if (!holdsASlot(span)) throw hoursTooShort(written);
    if (findOverlap(spans, span)) throw hoursOverlap(written);
    spans.push(span);
  }
  return spans;
}

async function weekOf(ctx, doctorId) {
  const rows = await weeklyHoursOf(ctx, doctorId);
  return {
    hours: rows.map(row => ({ ...row, from: toTime(row.fromMin), until: toTime(row.untilMin) })),
  };
}

export default [
  { method: 'GET', summary: 'A doctor’s weekly hours', handle: weekOf },
  {
    method: 'PUT',
    summary: 'Replaces a doctor’s weekly hours, and their free slots. Bookings stay',
    body: WEEK,
    handle: (ctx, doctorId, { body }) =>
      ctx.transaction(async tx => {
        const hours = readWeek(doctorId, body.hours);
        await lockCalendars(tx, doctorId);
        await replaceHours(tx, hours, [doctorId]);
        return weekOf(tx, doctorId);
      }),
  },
].flatMap(operation => ofDoctor({ path: 'hours', response: WEEK, ...operation }));
