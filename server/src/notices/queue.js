import { NOTICE_KINDS, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { statement } from '../platform/database/statement.js';
import { ruleOf } from './kinds.js';

/** A notice that is neither stale nor switched off. */
export const isCurrent = now => sql`(expires_at > ${now}
  and (kind <> 'message' or (select message_notices from patients where id = notices.patient_id)))`;

// A thread or a call has one nudge at a time, which becomes as pressing as the latest message.
const insertNotice = statement(({ db }, notice) =>
  db
    .insertInto('notices')
    .values({ ...notice, details: sql`${notice.details}::text::jsonb` })
    .onConflict(nudge =>
      nudge
        .columns(['appointmentId', 'kind'])
        .where(sql`kind in ('message', 'doctor_waiting')`)
        .doUpdateSet({
          fallbackAt: sql`least(notices.fallback_at, excluded.fallback_at)`,
          fallbackWaitsForDay: sql`notices.fallback_waits_for_day and excluded.fallback_waits_for_day`,
        })
        .where('notices.fallbackAt', 'is not', null),
    ),
);

/**
 * Queues a notice in the caller's transaction. `to` sends its SMS or e-mail to a contact that the
 * account no longer has, and `isPressing` chooses its kind's quicker rule.
 */
export async function queueNotice(
  ctx,
  { kind, patientId, appointmentId, details, to, isPressing },
) {
  if (!NOTICE_KINDS.includes(kind)) throw new TypeError(`There is no notice of kind ${kind}`);
  const rule = { ...ruleOf(kind), ...(isPressing && ruleOf(kind).pressing) };
  await insertNotice(ctx, {
    kind,
    patientId,
    appointmentId,
    details: JSON.stringify({ ...details }),
    sendAt: ctx.now,
    expiresAt: shift(ctx.now, rule.lifeMs),
    fallbackAt: shift(ctx.now, rule.afterMs),
    fallbackWaitsForDay: rule.waitsForDay,
    fallbackTo: to,
  });
}

/** Ends a notice whose reason has gone. Only a nudge is found quickly without its `patientId`. */
export async function settleNotices({ db, now }, { kind, ...whose }) {
  const isIt = eb => eb.and(whose).and('kind', '=', sql.lit(kind));
  if (kind === 'message') return db.deleteFrom('notices').where(isIt).execute();

  // A call has one SMS in all, so a nudge that went out by SMS stays to block another.
  await db.deleteFrom('notices').where(isIt).where('fallbackTries', '=', 0).execute();
  await db.updateTable('notices').set({ expiresAt: now, fallbackAt: null }).where(isIt).execute();
}
