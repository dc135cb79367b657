import { CALENDAR_DAYS, DAY, dayOf, HOUR, shift, startOfDay } from '@nogoya/rules';

const NOTICE_TIME_MS = 9 * HOUR;
export const NOTICE_LEAD_DAYS = { follow_up: 3, renewal: 7 };
const NOTICE_LIFE_DAYS = 2;
const LONG_TREATMENT_DAYS = 28;
const OVERDUE_DAYS = 30;
const RESULT_DAYS = 60;

const morningOf = (day, daysBefore = 0) =>
  shift(startOfDay(day), NOTICE_TIME_MS - daysBefore * DAY);

const dueOnDay = dueOn => ({ dueOn, lapsesAt: shift(dueOn, OVERDUE_DAYS * DAY) });

/** What a conclusion leaves to do. A follow-up comes to Home once the calendar reaches its date. */
export function tasksOfConclusion({ tests, followUpOn }, now) {
  const lapsesAt = shift(now, RESULT_DAYS * DAY);
  const results = tests.map(test => ({ kind: 'result', test, showsAt: startOfDay(now), lapsesAt }));
  if (!followUpOn) return results;
  const showsAt = shift(followUpOn, (1 - CALENDAR_DAYS) * DAY);
  return [...results, { kind: 'follow_up', showsAt, ...dueOnDay(followUpOn) }];
}

/** A prescription is renewed before the shortest of its long lines runs out. */
export function tasksOfPrescription({ id, issuedAt, items }) {
  const lengths = items.map(item => item.durationDays).filter(days => days >= LONG_TREATMENT_DAYS);
  if (lengths.length === 0) return [];
  const endsOn = dayOf(shift(issuedAt, Math.min(...lengths) * DAY));
  const showsAt = morningOf(endsOn, NOTICE_LEAD_DAYS.renewal);
  return [{ kind: 'renewal', prescriptionId: id, showsAt, ...dueOnDay(endsOn) }];
}

/**
 * When a task's notice goes, and until when it holds. Once its usual morning has passed, a follow-up
 * waits for its date. A treatment cannot, and is told of the next morning.
 */
export function noticeTimesOf({ kind, dueOn }, now) {
  const expiresAt = shift(dueOn, NOTICE_LIFE_DAYS * DAY);
  const later = kind === 'follow_up' ? [morningOf(dueOn)] : [morningOf(now), morningOf(now, -1)];
  const sendAt = [morningOf(dueOn, NOTICE_LEAD_DAYS[kind]), ...later].find(at => at >= now);
  return sendAt < expiresAt ? { sendAt, expiresAt } : undefined;
}
