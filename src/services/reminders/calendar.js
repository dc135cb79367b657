import { MINUTE, REMINDER_LEADS, shift } from '@nogoya/rules';
import { i18n } from '@i18n';

// RFC 5545 allows 75 bytes on a line, and a French letter or apostrophe takes up to 3.
const FOLD_AFTER = /(.{24})(?=.)/g;

const stamp = instant => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');
const textLine = (name, text) =>
  `${name}:${text.replace(/[\\;,]/g, '\\$&')}`.replace(FOLD_AFTER, '$1\r\n ');

/** An iCalendar file. Calendars are synced and shared, so it names neither doctor nor reason. */
export function toCalendarFile({ id, startsAt, durationMin }, now) {
  const title = i18n.t('reminders.calendar.title');
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Nogoya//Rendez-vous//FR',
    'BEGIN:VEVENT',
    `UID:${id}@nogoya`,
    `DTSTAMP:${stamp(now)}`,
    // A later export has a higher number, so a moved appointment replaces its old entry.
    `SEQUENCE:${Math.floor(now / MINUTE)}`,
    `DTSTART:${stamp(startsAt)}`,
    `DTEND:${stamp(shift(startsAt, durationMin * MINUTE))}`,
    textLine('SUMMARY', title),
    textLine('DESCRIPTION', i18n.t('reminders.calendar.description')),
    'CLASS:PRIVATE',
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `TRIGGER:-PT${REMINDER_LEADS.min15 / MINUTE}M`,
    textLine('DESCRIPTION', title),
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}
