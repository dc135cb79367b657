import { randomInt } from 'node:crypto';
import { DAY, HOUR, isEmail, MINUTE, shift, SIGN_IN_CODE_LENGTH } from '@nogoya/rules';
import { instant, record, text } from '../platform/input/shapes.js';
import { isSameSecret } from '../platform/keys.js';
import { addressLimit, limit } from '../platform/limits.js';
import { counting } from './counting.js';
import {
  addressPaused,
  codeLapsed,
  codeNotSent,
  codeWrong,
  mailboxRefused,
  resendTooSoon,
  smsCeilingReached,
  tooManySends,
} from './refusals.js';

const CODE_LIFE_MS = 10 * MINUTE;
const RESEND_DELAY_MS = MINUTE;
const MAX_TRIES = 5;
const PURPOSE = 'sign-in code';

const sends = limit({ name: 'code sends', max: 5, windowMs: HOUR, refuse: tooManySends });
const sendsPerNetwork = addressLimit({ name: 'code sends by network', max: 1000, windowMs: HOUR });
const smsCeiling = limit({
  name: 'sms ceiling',
  max: settings => settings.sms.codesPerHour,
  windowMs: HOUR,
  refuse: smsCeilingReached,
});
export const wrongCodes = limit({
  name: 'wrong codes',
  max: 20,
  windowMs: DAY,
  pauseMs: DAY,
  refuse: addressPaused,
});

export const CODE_SENT = record({ to: text, resendAt: instant, expiresAt: instant });

const WORDING = {
  fr: (code, minutes) => ({
    subject: 'Votre code Nogoya',
    text: `Nogoya : votre code est ${code}. Il expire dans ${minutes} min. Ne le communiquez à personne.`,
  }),
  en: (code, minutes) => ({
    subject: 'Your Nogoya code',
    text: `Nogoya: your code is ${code}. It expires in ${minutes} min. Do not share it with anyone.`,
  }),
};

const isLive = (row, now) => row?.expiresAt > now && row.tries < MAX_TRIES;
const codeOf = ({ keys }, row) =>
  keys.open(PURPOSE, Buffer.from(row.sealedCode, 'base64')).toString();

function newCode({ keys, now }) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const sealedCode = keys.seal(PURPOSE, Buffer.from(code)).toString('base64');
  return { sealedCode, tries: 0, expiresAt: shift(now, CODE_LIFE_MS) };
}

const updateCode = ({ db }, address, changes) =>
  db
    .updateTable('signInCodes')
    .set(changes)
    .where('address', '=', address)
    .returningAll()
    .executeTakeFirst();

async function takeTurnToSend(ctx, address) {
  // The upsert locks the address's row, whether or not it was there.
  const row = await ctx.db
    .insertInto('signInCodes')
    .values({ address, ...newCode(ctx) })
    .onConflict(conflict => conflict.column('address').doUpdateSet({ address }))
    .returningAll()
    .executeTakeFirstOrThrow();

  await wrongCodes.check(ctx, address);
  const retryAt = row.sentAt && shift(row.sentAt, RESEND_DELAY_MS);
  if (retryAt > ctx.now) throw resendTooSoon({ retryAt, expiresAt: row.expiresAt });
  await sends.spend(ctx, address);
  await sendsPerNetwork.spend(ctx);
  if (!isEmail(address)) await smsCeiling.spend(ctx, 'all');

  // A resend repeats the live code, so that a slow SMS still works when it comes.
  return updateCode(ctx, address, { ...(!isLive(row, ctx.now) && newCode(ctx)), sentAt: ctx.now });
}

/** Sends the code that proves a phone number or an e-mail address. */
export async function sendCode(ctx, address) {
  const row = await ctx.transaction(tx => takeTurnToSend(tx, address));
  const validMinutes = Math.ceil((row.expiresAt - ctx.now) / MINUTE);
  const sent = { to: address, resendAt: shift(ctx.now, RESEND_DELAY_MS), expiresAt: row.expiresAt };
  const gateway = isEmail(address) ? ctx.mail : ctx.sms;
  try {
    await gateway.send({
      to: address,
      validMinutes,
      ...WORDING[ctx.language](codeOf(ctx, row), validMinutes),
    });
  } catch (err) {
    // A slow gateway has most often taken it, and if not she can ask again in a minute.
    if (err.mayHaveGone) {
      ctx.log.warn({ err }, 'sign-in code may not have been sent');
      return sent;
    }
    if (err.final && err.cause?.command === 'RCPT TO') throw mailboxRefused();
    ctx.log.error({ err }, 'sign-in code not sent');
    await updateCode(ctx, address, { sentAt: null });
    await sends.giveBack(ctx, address);
    throw codeNotSent();
  }
  return sent;
}

/** Runs `work`, which is `counting`, if the code is right. */
export const withCode = (ctx, address, code, work) =>
  counting(ctx, async tx => {
    const row = await tx.db
      .selectFrom('signInCodes')
      .selectAll()
      .where('address', '=', address)
      .forUpdate()
      .executeTakeFirst();
    await wrongCodes.check(tx, address);
    if (!isLive(row, tx.now)) throw codeLapsed();

    if (!isSameSecret(codeOf(tx, row), code)) {
      const { tries } = await updateCode(tx, address, { tries: row.tries + 1 });
      await wrongCodes.spend(tx, address);
      return codeWrong({ triesLeft: MAX_TRIES - tries });
    }

    return work(tx);
  });

export const spendCode = ({ db }, address) =>
  db.deleteFrom('signInCodes').where('address', '=', address).execute();
