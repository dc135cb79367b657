import { MINUTE, SECOND, wordNotice, wordNoticeAsSms } from '@nogoya/rules';
import { sql } from 'kysely';
import { isDaytime, ruleOf } from './kinds.js';
import { retryTime } from './retry.js';

const BATCH_SIZE = 50;

const CONTACT = sql`coalesce(notices.fallback_to, sign_in_phone, sign_in_email, parting_contact, '')`;

/** Taking a notice moves it to its next try, which stands if the process dies before it is sent. */
const takeDue = (now, channel) => sql`
  with due as (
    select notices.id, ${CONTACT} as contact, language, sms_reminders, message_notices
    from notices join patients on patients.id = notices.patient_id
    where fallback_waits_for_day in (false, ${isDaytime(now)}) and fallback_at <= ${now}
      and (${CONTACT} like '%@%') = ${channel === 'email'}
    limit ${BATCH_SIZE} for update of notices skip locked
  )
  update notices set fallback_tries = fallback_tries + 1, fallback_at = ${retryTime(now, 'fallbackTries')}
  from due where notices.id = due.id
  returning due.*, kind, details, expires_at`;

/** Gives false when the gateway should be asked again later. */
async function sendOne(ctx, channel, notice) {
  const { id, kind, contact, language, expiresAt } = notice;
  const validMinutes = Math.ceil((expiresAt - ctx.clock.now()) / MINUTE);
  let isSent = false;

  if (contact && validMinutes > 0 && notice[ruleOf(kind).setting] !== false) {
    const message = {
      to: contact,
      subject: wordNotice(notice, language).title,
      text: wordNoticeAsSms(notice, language),
      validMinutes,
    };
    try {
      await (channel === 'email' ? ctx.mail : ctx.sms).send(message);
      isSent = true;
    } catch (err) {
      ctx.log.warn({ err, channel }, 'notice not sent');
      if (!err.final) return false;
    }
  }
  await ctx.db
    .updateTable('notices')
    .set({ fallbackAt: null, fallbackTo: null, fallbackSentBy: isSent ? channel : null })
    .where('id', '=', id)
    .execute();
  return true;
}

// A job for each channel, so that one that hangs does not hold up the other.
const fallbackJob = channel => ({
  name: `send notices by ${channel}`,
  everyMs: 2 * SECOND,
  async run(ctx) {
    for (;;) {
      const { rows } = await takeDue(ctx.clock.now(), channel).execute(ctx.db);
      const outcomes = await Promise.all(rows.map(notice => sendOne(ctx, channel, notice)));
      if (!outcomes.includes(true)) return;
    }
  },
});

export const smsFallback = fallbackJob('sms');
export const emailFallback = fallbackJob('email');
