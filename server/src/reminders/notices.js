import { NOTICE_KINDS, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { ruleOf } from './kinds.js';

/** Finds an appointment's notices through its patient, which spares the table one more index. */
export const ofAppointment = id => eb =>
  eb.and({
    appointmentId: id,
    patientId: eb.selectFrom('appointments').select('patientId').where('id', '=', id),
  });

/**
 * Queues a notice in the caller's transaction. `to` sends its SMS or e-mail to a contact that the
 * account no longer has. A thread or a call has one nudge at a time, however often it is queued.
 */
export async function queueNotice({ db, now }, { kind, patientId, appointmentId, details, to }) {
  if (!NOTICE_KINDS.includes(kind)) throw new TypeError(`There is no notice of kind ${kind}`);
  const appointment =
    appointmentId &&
    (await db
      .selectFrom('appointments')
      .select(['startsAt', 'status'])
      .where('id', '=', appointmentId)
      .executeTakeFirstOrThrow());
  const usual = ruleOf(kind);
  const rule = { ...usual, ...(appointment?.status === 'in_progress' && usual.inConsultation) };

  await db
    .insertInto('notices')
    .values({
      patientId,
      appointmentId,
      kind,
      details: { startsAt: appointment?.startsAt, ...details },
      sendAt: now,
      expiresAt: shift(now, rule.lifeMs),
      fallbackAt: shift(now, rule.afterMs),
      fallbackWaitsForDay: rule.waitsForDay,
      fallbackTo: to,
    })
    .onConflict(conflict =>
      conflict
        .columns(['appointmentId', 'kind'])
        .where(sql`kind in ('message', 'doctor_waiting')`)
        // A nudge that is still waiting becomes as pressing as the latest message.
        .doUpdateSet({
          fallbackAt: sql`least(notices.fallback_at, excluded.fallback_at)`,
          fallbackWaitsForDay: sql`notices.fallback_waits_for_day and excluded.fallback_waits_for_day`,
        })
        .where('notices.fallbackAt', 'is not', null),
    )
    .execute();
}

/** Ends a nudge whose reason has gone: the thread was read, or the doctor no longer waits. */
export async function settleNotices({ db, now }, { kind, appointmentId }) {
  const isIt = eb => eb('appointmentId', '=', appointmentId).and('kind', '=', sql.lit(kind));
  if (kind === 'message') return db.deleteFrom('notices').where(isIt).execute();

  // A call has one SMS in all, so a nudge that went out by SMS stays to block another.
  await db.deleteFrom('notices').where(isIt).where('fallbackTries', '=', 0).execute();
  await db.updateTable('notices').set({ expiresAt: now, fallbackAt: null }).where(isIt).execute();
}
