import {
  DAY,
  isInConsultation,
  JOIN_EARLY_MS,
  joinOpensAt,
  SECOND,
  shift,
  toMs,
} from '@nogoya/rules';
import { sql } from 'kysely';
import { notifyPatient } from '../appointments/transition.js';
import { ruleOf, URGENCY } from '../notices/kinds.js';
import { findNotice, withdrawNotices } from '../notices/queue.js';
import { IS_UNREAD } from './thread.js';

const NUDGE_AGAIN_MS = DAY;

/** A thread has one nudge at a time, which stands for the doctor's messages from this time on. */
const startOf = ({ details, sendAt }) => toMs(details.writtenAt ?? sendAt);

const findLastUnread = ({ db }, appointmentId) =>
  db
    .selectFrom('messages')
    .select('sentAt')
    .where(eb => eb.and({ appointmentId, senderRole: 'doctor' }))
    .where(IS_UNREAD)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();

/** Tells the patient of a doctor's message, unless a recent nudge does. The appointment is locked. */
export async function nudge(tx, appointment, { sentAt }) {
  const isPressing = isInConsultation(appointment, tx.now);
  const last = await findNotice(tx, appointment, 'message');
  if (last) {
    const isFromBefore = isPressing && startOf(last) < joinOpensAt(appointment);
    if (!isFromBefore && tx.now - last.sendAt < NUDGE_AGAIN_MS) return;
    await withdrawNotices(tx, appointment, ['message']);
  }
  await notifyPatient(tx, appointment, 'message', { isPressing, writtenAt: sentAt });
}

/** For a doctor who starts the consultation and waits for an answer to what they wrote before. */
export async function nudgeUnread(tx, appointment) {
  const unread = await findLastUnread(tx, appointment.id);
  if (unread) await nudge(tx, appointment, unread);
}

/** Ends the thread's nudge when none of the messages that it stands for is left to read. */
export async function settleNudge(tx, appointment) {
  const unread = await findLastUnread(tx, appointment.id);
  const last = unread && (await findNotice(tx, appointment, 'message'));
  if (!last || unread.sentAt < startOf(last)) await withdrawNotices(tx, appointment, ['message']);
}

const PRESSING = ruleOf('message', true);

/** A nudge that was waiting its 10 minutes, or for the morning, waits no longer from T − 5 min. */
export const hurryNudges = {
  name: 'hurry the nudges of the consultations that open',
  everyMs: 5 * SECOND,
  run: ({ db, now }) =>
    sql`
      update notices set urgency = ${URGENCY[PRESSING.urgency]},
        fallback_at = send_at + ${PRESSING.afterMs} * interval '1 millisecond'
      from appointments
      where status in ('confirmed', 'in_progress') and starts_at <= ${shift(now, JOIN_EARLY_MS)}
        and notices.patient_id = appointments.patient_id and appointment_id = appointments.id
        and kind = 'message' and urgency = ${URGENCY.daytime}
        and fallback_at is not null and fallback_tries = 0`.execute(db),
};
