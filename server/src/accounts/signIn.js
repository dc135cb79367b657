import { cleanLine, isEmail, readAddress, readSignInCode } from '@nogoya/rules';
import { fields, flag, nullable, record, text } from '../platform/input/shapes.js';
import { birthDateRefusal } from './birthDateCheck.js';
import { withCode } from './codes.js';
import { openSession, TOKENS, tokensFor } from './sessions.js';

async function findOrCreateAccount({ db, language, now }, address) {
  const column = isEmail(address) ? 'signInEmail' : 'signInPhone';
  const found = await db
    .selectFrom('patients')
    .select(['id', 'birthDate'])
    .where(column, '=', address)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return (
    found ??
    db
      .insertInto('patients')
      .values({ [column]: address, language, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow()
  );
}

export default {
  method: 'POST',
  url: '/auth/session',
  summary: 'Signs in with a code, and with the date of birth once the account has a profile',
  access: ['public'],
  body: fields(
    { to: text, code: text },
    { birthDate: nullable(text), deviceName: { ...text, maxLength: 100 } },
  ),
  response: record({ ...TOKENS.properties, hasProfile: flag }),

  handle(ctx, { body }) {
    const address = readAddress(body.to);
    return withCode(ctx, address, readSignInCode(body.code), async tx => {
      const patient = await findOrCreateAccount(tx, address);
      const refusal = patient.birthDate && (await birthDateRefusal(tx, patient, body.birthDate));
      if (refusal) return refusal;
      const session = await openSession(tx, patient.id, cleanLine(body.deviceName));
      return { ...tokensFor(tx, session), hasProfile: Boolean(patient.birthDate) };
    });
  },
};
