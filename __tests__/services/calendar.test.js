import ICAL from 'ical.js';
import { i18n } from '@i18n';
import { toCalendarFile } from '@services/reminders/calendar';

const APPOINTMENT = {
  id: 'a1',
  startsAt: '2027-01-08T10:00:00.000Z',
  durationMin: 30,
  reason: 'Fièvre',
  doctor: { fullName: 'Aminata Koné' },
};
const NOW = Date.parse('2027-01-07T08:00:00Z');

const readBack = file =>
  new ICAL.Event(new ICAL.Component(ICAL.parse(file)).getFirstSubcomponent('vevent'));

it('is read back whole by an independent parser', () => {
  const event = readBack(toCalendarFile(APPOINTMENT, NOW));
  expect([event.startDate, event.endDate].map(String)).toEqual([
    '2027-01-08T10:00:00Z',
    '2027-01-08T10:30:00Z',
  ]);
  expect([event.summary, event.description]).toEqual([
    'Rendez-vous Nogoya',
    i18n.t('reminders.calendar.description'),
  ]);
  expect(
    event.component.getFirstSubcomponent('valarm').getFirstPropertyValue('trigger').toSeconds(),
  ).toBe(-900);
});

it('keeps its lines within 75 bytes, and names nobody', () => {
  const file = toCalendarFile(APPOINTMENT, NOW);
  expect(file.split('\r\n').filter(line => Buffer.byteLength(line) > 75)).toEqual([]);
  expect(file).not.toMatch(/Koné|Fièvre/);
});

it('replaces the earlier entry of an appointment that was moved', () => {
  const [before, after] = [NOW, NOW + 3_600_000].map(now =>
    readBack(toCalendarFile(APPOINTMENT, now)),
  );
  expect(after.uid).toBe(before.uid);
  expect(after.sequence).toBeGreaterThan(before.sequence);
});
