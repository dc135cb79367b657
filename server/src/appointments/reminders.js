import { PLAN_NOTICE_KINDS, REMINDER_KINDS, REMINDER_LEADS, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { ofAppointment, queueNotice, withdrawNotices } from '../notices/queue.js';
import { flag, instant, nullable, oneOf, record, uuid } from '../platform/input/shapes.js';

export const REMINDER = record({
  id: uuid,
  appointmentId: uuid,
  kind: oneOf(REMINDER_KINDS),
  sendAt: instant,
  sent: { ...flag, description: 'A gateway has accepted it, or a phone has shown it' },
  shownAt: nullable(instant),
  fallbackSentBy: nullable(oneOf(['sms', 'email'])),
});

const IS_SENT = sql`num_nonnulls(shown_at, fallback_sent_by) > 0
  or exists (select from push_batches where id = push_batch_id and accepted_at < expires_at)`;

export const remindersOf = ({ db }, appointment) =>
  db
    .selectFrom('notices')
    .select(['id', 'appointmentId', 'kind', 'sendAt', 'shownAt', 'fallbackSentBy'])
    .select(IS_SENT.as('sent'))
    .where(ofAppointment(appointment))
    .where('kind', 'in', REMINDER_KINDS)
    .orderBy('sendAt')
    .execute();

/** Queues the reminders that are still ahead and the alarm at the start, in the caller's transaction. */
export async function scheduleReminders(ctx, { id, patientId, startsAt, mode }) {
  const steps = Object.entries({ ...REMINDER_LEADS, starting: 0 }).map(([kind, leadMs]) => ({
    kind,
    sendAt: shift(startsAt, -leadMs),
  }));
  for (const [index, step] of steps.entries()) {
    if (step.sendAt <= ctx.now) continue;
    await queueNotice(ctx, {
      ...step,
      patientId,
      appointmentId: id,
      details: { startsAt, mode },
      // Each gives way to the next, so that after an outage only the latest goes out.
      expiresAt: steps[index + 1]?.sendAt,
    });
  }
}

/** Takes back all that speaks of an appointment as planned, once it has been moved or has ended. */
export function withdrawPlan(ctx, appointment) {
  // One that ran its course keeps its reminders, as a trace of what the patient was told.
  const kept = ['completed', 'no_show'].includes(appointment.status) ? REMINDER_KINDS : [];
  const kinds = PLAN_NOTICE_KINDS.filter(kind => !kept.includes(kind));
  return withdrawNotices(ctx, appointment, kinds);
}
