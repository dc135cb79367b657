import { NOTICE_KINDS, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { isoText } from '../platform/json.js';
import { ruleOf } from './kinds.js';

/** Finds an appointment's notices through its patient, which spares the table one more index. */
export const ofAppointment = id => eb =>
  eb.and({
    appointmentId: id,
    patientId: eb.selectFrom('appointments').select('patientId').where('id', '=', id),
  });

/** The values of `insertNotice`. Each pair is for outside a consultation, then during one. */
export function planNotice(now, { kind, details, to = null }) {
  if (!NOTICE_KINDS.includes(kind)) throw new TypeError(`There is no notice of kind ${kind}`);
  const usual = ruleOf(kind);
  const rules = [usual, { ...usual, ...usual.inConsultation }];
  return {
    kind,
    to,
    details: JSON.stringify({ ...details }),
    sendAt: now,
    expiresAt: shift(now, usual.lifeMs),
    fallbackAt: rules.map(rule => shift(now, rule.afterMs)),
    waitsForDay: rules.map(rule => rule.waitsForDay),
  };
}

const byStatus = ([usual, inConsultation], type) =>
  sql`case when status = 'in_progress' then ${inConsultation}::${sql.raw(type)} else ${usual} end`;

/**
 * `subject` is a table with the `patient_id`, and an appointment's `id`, `starts_at` and `status`.
 * A thread or a call has one nudge at a time, which becomes as pressing as the latest message.
 */
export const insertNotice = (plan, subject) => sql`
  insert into notices (patient_id, appointment_id, kind, details, send_at, expires_at,
    fallback_at, fallback_waits_for_day, fallback_to)
  select patient_id, id, ${plan.kind},
    jsonb_strip_nulls(jsonb_build_object('startsAt', ${isoText('startsAt')})) || ${plan.details}::text::jsonb,
    ${plan.sendAt}, ${plan.expiresAt},
    ${byStatus(plan.fallbackAt, 'timestamptz')}, ${byStatus(plan.waitsForDay, 'boolean')}, ${plan.to}
  from ${subject} as subject
  on conflict (appointment_id, kind) where kind in ('message', 'doctor_waiting') do update set
    fallback_at = least(notices.fallback_at, excluded.fallback_at),
    fallback_waits_for_day = notices.fallback_waits_for_day and excluded.fallback_waits_for_day
  where notices.fallback_at is not null`;

/**
 * Queues a notice in the caller's transaction. `to` sends its SMS or e-mail to a contact that the
 * account no longer has.
 */
export async function queueNotice({ db, now }, { patientId, appointmentId = null, ...notice }) {
  const subject = sql`(
    select given.*, starts_at, status
    from (values (${patientId}::uuid, ${appointmentId}::uuid)) as given (patient_id, id)
    left join appointments using (id)
  )`;
  await insertNotice(planNotice(now, notice), subject).execute(db);
}

/** Ends a nudge whose reason has gone: the thread was read, or the doctor no longer waits. */
export async function settleNotices({ db, now }, { kind, appointmentId }) {
  const isIt = eb => eb('appointmentId', '=', appointmentId).and('kind', '=', sql.lit(kind));
  if (kind === 'message') return db.deleteFrom('notices').where(isIt).execute();

  // A call has one SMS in all, so a nudge that went out by SMS stays to block another.
  await db.deleteFrom('notices').where(isIt).where('fallbackTries', '=', 0).execute();
  await db.updateTable('notices').set({ expiresAt: now, fallbackAt: null }).where(isIt).execute();
}
