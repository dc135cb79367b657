import { cleanLine, isEmail, readAddress, readSignInCode } from '@nogoya/rules';
import { fields, flag, instant, nullable, record, text } from '../platform/input/shapes.js';
import { birthDateRefusal } from './birthDateCheck.js';
import { spendCode, withCode } from './codes.js';
import { PIN_STATE, toPatient } from './patient.js';
import { pinRefusal } from './pin/pin.js';
import { askForReset } from './pin/reset.js';
import { openSession, TOKENS, tokensFor } from './sessions.js';

async function findOrCreateAccount({ db, language, now }, address) {
  const column = isEmail(address) ? 'signInEmail' : 'signInPhone';
  const found = await db
    .selectFrom('patients')
    .selectAll()
    .where(column, '=', address)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return (
    found ??
    db
      .insertInto('patients')
      .values({ [column]: address, language, createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}

/** Runs `work(tx, patient, address)` for whoever has the code and knows the date of birth. */
function asHolder(ctx, { to, code, birthDate }, work) {
  const address = readAddress(to);
  return withCode(ctx, address, readSignInCode(code), async tx => {
    const patient = await findOrCreateAccount(tx, address);
    const refusal = patient.birthDate && (await birthDateRefusal(tx, patient, birthDate));
    return refusal ?? work(tx, patient, address);
  });
}

export const signIn = {
  method: 'POST',
  url: '/auth/session',
  summary: 'Signs in with a code, and with the date of birth and the PIN if the account has them',
  access: ['public'],
  body: fields(
    { to: text, code: text },
    { birthDate: nullable(text), pin: nullable(text), deviceName: { ...text, maxLength: 100 } },
  ),
  response: record({ ...TOKENS.properties, hasProfile: flag, ...PIN_STATE }),

  handle: (ctx, { body }) =>
    asHolder(ctx, body, async (tx, patient, address) => {
      const refusal = await pinRefusal(tx, patient, body.pin);
      if (refusal) return refusal;
      await spendCode(tx, address);
      const session = await openSession(tx, patient.id, cleanLine(body.deviceName));
      const { birthDate, hasPin, pinVersion } = toPatient(patient);
      return { ...tokensFor(tx, session), hasProfile: Boolean(birthDate), hasPin, pinVersion };
    }),
};

export const askResetAtSignIn = {
  method: 'POST',
  url: '/auth/pin-reset',
  summary: 'Asks for a forgotten PIN to be erased in 72 hours. The code can still sign in',
  access: ['public'],
  body: fields({ to: text, code: text, birthDate: text }),
  response: record({ resetAt: nullable(instant) }),
  handle: (ctx, { body }) =>
    asHolder(ctx, body, async (tx, patient) => ({
      resetAt: (await askForReset(tx, patient)).pinResetAt,
    })),
};
