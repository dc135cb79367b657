import { MINUTE, SECOND, wordNotice, wordNoticeAsSms } from '@nogoya/rules';
import { sql } from 'kysely';
import { onDueRows } from '../platform/jobs/dueRows.js';
import { nextTryByCount } from '../platform/jobs/nextTry.js';
import { isDaytime, ruleOf } from './kinds.js';

const ofPatient = columns => sql`(select ${columns} from patients where id = notices.patient_id)`;

const CONTACT = ofPatient(
  sql`coalesce(fallback_to, sign_in_phone, sign_in_email, parting_contact, '')`,
);
const CHOICES = ['language', 'smsReminders', 'messageNotices'].map(name =>
  ofPatient(sql.ref(name)).as(name),
);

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
  run: onDueRows({
    table: 'notices',
    batchSize: 50,
    select: ['id', 'kind', 'details', 'expiresAt', CONTACT.as('contact'), ...CHOICES],
    due: (notices, now) =>
      notices
        .where('fallbackWaitsForDay', 'in', [false, isDaytime(now)])
        .where('fallbackAt', '<=', now)
        .where(CONTACT, channel === 'email' ? 'like' : 'not like', '%@%'),
    claim: now => ({
      fallbackTries: sql`fallback_tries + 1`,
      fallbackAt: nextTryByCount(now, 'fallbackTries'),
    }),
    deliver: async (ctx, notices) =>
      (await Promise.all(notices.map(notice => sendOne(ctx, channel, notice)))).includes(true),
  }),
});

export const smsFallback = fallbackJob('sms');
export const emailFallback = fallbackJob('email');
