import { MINUTE, SECOND, wordNotice, wordNoticeAsSms } from '@nogoya/rules';
import { sql } from 'kysely';
import { onDueRows } from '../platform/jobs/dueRows.js';
import { nextTryByCount } from '../platform/jobs/nextTry.js';
import { ruleOf, urgenciesSentAt } from './kinds.js';

// One that may have been accepted is sent once more, and no further.
const MOST_SENDS = 2;

const ofPatient = columns => sql`(select ${columns} from patients where id = notices.patient_id)`;

const CONTACT = ofPatient(
  sql`coalesce(fallback_to, sign_in_phone, sign_in_email, parting_contact, '')`,
);
const SENDS_OF_KIND = sql`(
  select sum(fallback_sends) from notices same
  where (same.patient_id, same.appointment_id, same.kind)
    = (notices.patient_id, notices.appointment_id, notices.kind)
)`;
const COLUMNS = [
  ...['id', 'kind', 'details', 'expiresAt', 'urgency', 'fallbackSends'],
  ...['language', 'smsReminders', 'messageNotices'].map(name => ofPatient(sql.ref(name)).as(name)),
  CONTACT.as('contact'),
  SENDS_OF_KIND.as('sendsOfKind'),
];

/** Gives 'sent', 'unsure', 'refused' for good, or 'failed' for now. */
async function trySending(ctx, channel, notice, validMinutes) {
  const { contact, language, urgency } = notice;
  try {
    await (channel === 'email' ? ctx.mail : ctx.sms).send({
      to: contact,
      subject: wordNotice(notice, language).title,
      text: wordNoticeAsSms(notice, language),
      validMinutes,
      urgency,
    });
    return 'sent';
  } catch (err) {
    ctx.log.warn({ err, channel }, 'notice not sent');
    return err.mayHaveGone ? 'unsure' : err.final ? 'refused' : 'failed';
  }
}

/** Gives false when the gateway should be asked again later. */
async function sendOne(ctx, channel, notice) {
  const validMinutes = Math.ceil((notice.expiresAt - ctx.clock.now()) / MINUTE);
  const { mostSends = Infinity, setting } = ruleOf(notice.kind);
  const sendsLeft = Math.min(MOST_SENDS - notice.fallbackSends, mostSends - notice.sendsOfKind);
  const isWanted = notice.contact && notice[setting] !== false;
  const outcome =
    isWanted && validMinutes > 0 && sendsLeft > 0
      ? await trySending(ctx, channel, notice, validMinutes)
      : 'refused';
  if (outcome === 'failed') return false;

  const isOver = outcome !== 'unsure' || sendsLeft === 1;
  await ctx.db
    .updateTable('notices')
    .set({
      fallbackSends: notice.fallbackSends + (outcome === 'refused' ? 0 : 1),
      fallbackSentBy: outcome === 'sent' ? channel : null,
      ...(isOver && { fallbackAt: null, fallbackTo: null }),
    })
    .where('id', '=', notice.id)
    .execute();
  return isOver;
}

/**
 * A job for each channel, so that one that hangs does not hold up the other. A batch goes out all at
 * once, and each starts again from the most urgent, which so waits for one call at most.
 */
const fallbackJob = (channel, batchSize) => ({
  name: `send notices by ${channel}`,
  everyMs: 2 * SECOND,
  run: onDueRows({
    table: 'notices',
    batchSize,
    select: COLUMNS,
    due: (notices, now) =>
      notices
        .where('urgency', 'in', urgenciesSentAt(now))
        .where('fallbackAt', '<=', now)
        .where(CONTACT, channel === 'email' ? 'like' : 'not like', '%@%')
        .orderBy('urgency')
        .orderBy('fallbackAt'),
    claim: now => ({
      fallbackTries: sql`fallback_tries + 1`,
      fallbackAt: nextTryByCount(now, 'fallbackTries'),
    }),
    async deliver(ctx, notices) {
      const sends = notices
        .sort((a, b) => a.urgency - b.urgency)
        .map(notice => sendOne(ctx, channel, notice));
      return (await Promise.all(sends)).includes(true);
    },
  }),
});

// Enough for 50 a second from a gateway that takes 5 seconds.
export const smsFallback = fallbackJob('sms', 300);
export const emailFallback = fallbackJob('email', 50);
