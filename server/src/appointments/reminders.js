import { REMINDER_KINDS, REMINDER_LEADS, shift } from '@nogoya/rules';
import { ruleOf } from '../notices/kinds.js';
import { flag, instant, nullable, oneOf, record, uuid } from '../platform/input/shapes.js';

export const REMINDER = record({
  id: uuid,
  appointmentId: uuid,
  kind: oneOf(REMINDER_KINDS),
  sendAt: instant,
  sent: flag,
  shownAt: nullable(instant),
  fallbackSentBy: nullable(oneOf(['sms', 'email'])),
});

/** Finds an appointment's notices through its patient, which spares the table one more index. */
const ofAppointment = id => eb =>
  eb.and({
    appointmentId: id,
    patientId: eb.selectFrom('appointments').select('patientId').where('id', '=', id),
  });

export const remindersOf = ({ db }, appointmentId) =>
  db
    .selectFrom('notices')
    .select(['id', 'appointmentId', 'kind', 'sendAt', 'shownAt', 'fallbackSentBy'])
    .select(eb => eb.fn.coalesce(eb('takenAt', '<', eb.ref('expiresAt')), eb.lit(false)).as('sent'))
    .where(ofAppointment(appointmentId))
    .where('kind', 'in', REMINDER_KINDS)
    .orderBy('sendAt')
    .execute();

export const removeReminders = ({ db }, appointmentId) =>
  db
    .deleteFrom('notices')
    .where(ofAppointment(appointmentId))
    .where('kind', 'in', REMINDER_KINDS)
    .execute();

/** Replaces an appointment's reminders with those still ahead, in the caller's transaction. */
export async function scheduleReminders(ctx, { id, patientId, startsAt, mode }) {
  await removeReminders(ctx, id);
  const ahead = REMINDER_KINDS.map((kind, index) => {
    const sendAt = shift(startsAt, -REMINDER_LEADS[kind]);
    return {
      patientId,
      appointmentId: id,
      kind,
      details: { startsAt, mode },
      sendAt,
      // Each gives way to the next, so that after an outage only the latest goes out.
      expiresAt: shift(startsAt, -(REMINDER_LEADS[REMINDER_KINDS[index + 1]] ?? 0)),
      fallbackAt: shift(sendAt, ruleOf(kind).afterMs),
    };
  }).filter(({ sendAt }) => sendAt > ctx.now);
  if (ahead.length > 0) await ctx.db.insertInto('notices').values(ahead).execute();
}
