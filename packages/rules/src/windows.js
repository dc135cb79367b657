import { DAY, HOUR, MINUTE, shift, startOfDay, toMs } from './time.js';

export const HOLD_MS = 10 * MINUTE;
const BOOKING_LEAD_MS = 10 * MINUTE;
export const CALENDAR_DAYS = 14;
const CHANGE_LEAD_MS = 2 * HOUR;
export const JOIN_EARLY_MS = 5 * MINUTE;
export const JOIN_LATE_MS = 30 * MINUTE;
export const FOLLOW_UP_MS = 7 * DAY;
export const REFUND_WORKING_DAYS = 5;
const PROBLEM_REPORT_MS = 7 * DAY;

const endOf = ({ startsAt, durationMin }) => toMs(startsAt) + durationMin * MINUTE;

/** Whether two slots or appointments share some time. Back to back, they do not. */
export const isOverlapping = (a, b) => toMs(a.startsAt) < endOf(b) && toMs(b.startsAt) < endOf(a);

export const isHoldLapsed = ({ status, heldUntil }, now) =>
  status === 'pending_payment' && toMs(now) >= toMs(heldUntil);

export const earliestBookableAt = now => shift(now, BOOKING_LEAD_MS);

/** The first instant after the calendar: today and the next 13 days. */
export const calendarEndsAt = now => shift(startOfDay(now), CALENDAR_DAYS * DAY);

export const changeDeadline = ({ startsAt }) => shift(startsAt, -CHANGE_LEAD_MS);

/** Whether the patient may still cancel or reschedule. */
export const canChange = (appointment, now) =>
  appointment.status === 'confirmed' && toMs(now) <= toMs(changeDeadline(appointment));

export const joinOpensAt = ({ startsAt }) => shift(startsAt, -JOIN_EARLY_MS);
export const joinClosesAt = ({ startsAt }) => shift(startsAt, JOIN_LATE_MS);

/** From 5 minutes before the start to 30 minutes after it, both included. */
export const isInStartWindow = (appointment, now) =>
  toMs(now) >= toMs(joinOpensAt(appointment)) && toMs(now) <= toMs(joinClosesAt(appointment));

/** From 5 minutes before the start until it ends, whether it has started or not. */
export const isInConsultation = (appointment, now) =>
  appointment.status === 'in_progress' ||
  (appointment.status === 'confirmed' && toMs(now) >= toMs(joinOpensAt(appointment)));

/** Until when a phone that had no network in the start window can say that the patient tried. */
export const attemptDeadline = ({ startsAt }) => shift(startsAt, DAY);

/** 'open', 'early', 'closed', or 'none' for an appointment that has no call. */
export function joinState(appointment, now) {
  if (appointment.mode !== 'video') return 'none';
  if (appointment.status === 'in_progress') return 'open';
  if (appointment.status !== 'confirmed') return 'closed';
  if (isInStartWindow(appointment, now)) return 'open';
  return toMs(now) < toMs(appointment.startsAt) ? 'early' : 'closed';
}

export const threadClosesAt = ({ completedAt }) =>
  completedAt ? shift(completedAt, FOLLOW_UP_MS) : null;

/** 'open', 'read_only', or 'none' for an appointment that was never confirmed. */
export function threadState(appointment, now) {
  const { status, confirmedAt } = appointment;
  if (!confirmedAt) return 'none';
  if (status === 'confirmed' || status === 'in_progress') return 'open';
  const inFollowUp = status === 'completed' && toMs(now) < toMs(threadClosesAt(appointment));
  return inFollowUp ? 'open' : 'read_only';
}

export function canReportProblem(appointment, now) {
  if (!['completed', 'no_show'].includes(appointment.status)) return false;
  const endedAt = appointment.completedAt ?? joinClosesAt(appointment);
  return toMs(now) <= toMs(endedAt) + PROBLEM_REPORT_MS;
}

/** Counts Monday to Friday, and knows no public holidays. */
export function refundDueAt({ requestedAt }) {
  let dueAt = new Date(requestedAt);
  for (let left = REFUND_WORKING_DAYS; left > 0;) {
    dueAt = shift(dueAt, DAY);
    if (![0, 6].includes(dueAt.getUTCDay())) left--;
  }
  return dueAt;
}
