import { NOTICE_KINDS, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { statement } from '../platform/database/statement.js';
import { patientChannel } from '../platform/socket/channels.js';
import { ruleOf, URGENCY } from './kinds.js';

/** A notice that is neither stale nor switched off. */
export const isCurrent = now => sql`(not is_withdrawn and expires_at > ${now}
  and (kind <> 'message' or (select message_notices from patients where id = notices.patient_id)))`;

/** Finds an appointment's notices through its patient, which spares the table one more index. */
export const ofAppointment =
  ({ id, patientId }) =>
  eb =>
    eb.and({ patientId, appointmentId: id, isWithdrawn: false });

const insertNotice = statement(({ db }, notice) =>
  db.insertInto('notices').values({ ...notice, details: sql`${notice.details}::text::jsonb` }),
);

/**
 * Queues a notice in the caller's transaction. `to` sends its SMS or e-mail to a contact that the
 * account no longer has, and `isPressing` chooses its kind's quicker rule.
 */
export async function queueNotice(
  ctx,
  { kind, patientId, appointmentId, details, to, isPressing, sendAt = ctx.now, expiresAt },
) {
  if (!NOTICE_KINDS.includes(kind)) throw new TypeError(`There is no notice of kind ${kind}`);
  const rule = ruleOf(kind, isPressing);
  if (rule.replaces) await withdrawNotices(ctx, { id: appointmentId, patientId }, [kind]);
  await insertNotice(ctx, {
    kind,
    patientId,
    appointmentId,
    details: JSON.stringify({ ...details }),
    sendAt,
    expiresAt: expiresAt ?? shift(sendAt, rule.lifeMs),
    urgency: URGENCY[rule.urgency],
    fallbackTo: to,
    ...(rule.isAlarmOnly ? { takenAt: ctx.now } : { fallbackAt: shift(sendAt, rule.afterMs) }),
  });
}

const selectStanding = statement(({ db, now }, { kind, ...appointment }) =>
  db
    .selectFrom('notices')
    .select(['sendAt', 'details'])
    .where(ofAppointment(appointment))
    .where('kind', '=', kind)
    .where('expiresAt', '>', now),
);

/** The appointment's notice of that kind, unless it has lapsed or been withdrawn. */
export const findNotice = async (ctx, { id, patientId }, kind) =>
  (await selectStanding(ctx, { id, patientId, kind }))[0];

const markWithdrawn = statement(({ db, now }, { kinds, details, ...appointment }) =>
  db
    .updateTable('notices')
    .set({
      isWithdrawn: true,
      fallbackAt: null,
      sendAt: sql`least(send_at, ${now})`,
      expiresAt: sql`least(expires_at, ${now})`,
      // It falls due again, to be taken off closed phones, unless it has lapsed or never left.
      takenAt: sql`case when expires_at <= ${now} or (taken_at is null and send_at <= ${now})
        then ${now}::timestamptz end`,
    })
    .where(ofAppointment(appointment))
    .where('kind', '=', sql`any(${kinds})`)
    .where('details', '@>', sql`${details}::text::jsonb`)
    .returning('id'),
);

/** Takes back an appointment's notices whose reason has gone: their SMS, alarms and notifications. */
export async function withdrawNotices(ctx, { id, patientId }, kinds, details = {}) {
  const rows = await markWithdrawn(ctx, { id, patientId, kinds, details: JSON.stringify(details) });
  if (rows.length > 0)
    ctx.publish(patientChannel(patientId), {
      type: 'notice.withdrawn',
      ids: rows.map(row => row.id),
    });
}
