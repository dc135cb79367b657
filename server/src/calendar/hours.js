import {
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

function readSpan(span, index, spans) {
  const { weekday, from, until, durationMin } = span;
  const [fromMin, untilMin] = [from, until].map(toMinutes);
  if (untilMin - fromMin < durationMin) throw hoursTooShort(span);
  const overlaps = other => other.weekday === weekday && other.from < until && from < other.until;
  if (spans.slice(0, index).some(overlaps)) throw hoursOverlap(span);
  return { weekday, fromMin, untilMin, durationMin };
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
        const hours = body.hours.map(readSpan).map(span => ({ ...span, doctorId }));
        await lockCalendars(tx, doctorId);
        await replaceHours(tx, hours, [doctorId]);
        return weekOf(tx, doctorId);
      }),
  },
].flatMap(operation => ofDoctor({ path: 'hours', response: WEEK, ...operation }));
