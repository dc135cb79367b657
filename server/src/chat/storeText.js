import { JOIN_EARLY_MS, readMessage, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { statement } from '../platform/statement.js';
import { insertNotice, planNotice } from '../reminders/notices.js';
import { announceMessage, insertMessage } from './thread.js';

const lockAndInsert = statement((ctx, { message, notice, startsAfter }) => {
  const thread = ctx
    .own('appointments')
    .select(['id', 'patientId', 'doctorId', 'startsAt', 'status'])
    .where('id', '=', message.appointmentId)
    .where(sql`status in ('confirmed', 'in_progress')`)
    .$if(Boolean(notice), open =>
      open.where(sql`(status = 'in_progress' or starts_at > ${startsAfter})`),
    )
    .forNoKeyUpdate();
  const nudge = notice
    ? insertNotice(notice, sql`(select thread.* from thread, stored)`)
    : sql`select`;
  return sql`with thread as ${thread},
      stored as (${insertMessage(ctx, message, sql`exists(select from thread)`)}),
      nudge as (${nudge})
    select stored.*, patient_id, doctor_id from thread, stored`;
});

function readOrSkip(body) {
  try {
    return readMessage(body);
  } catch {
    return undefined;
  }
}

/**
 * Stores the usual message in one statement: a new text, before or during the consultation, that
 * does not start it. Gives nothing for any other, or when the other side took its number first.
 */
export async function storeText(ctx, { appointmentId, clientTempId, ...frame }) {
  const body = !frame.attachmentId && readOrSkip(frame.body);
  if (!body) return undefined;
  const [stored] = await lockAndInsert(ctx, {
    message: { appointmentId, clientTempId, body, sentAt: ctx.now },
    notice: ctx.caller.role === 'doctor' && planNotice(ctx.now, { kind: 'message' }),
    startsAfter: shift(ctx.now, JOIN_EARLY_MS),
  });
  if (!stored) return undefined;
  const { patientId, doctorId, ...message } = stored;
  return announceMessage(ctx, { patientId, doctorId }, message);
}
