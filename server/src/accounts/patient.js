import { LANGUAGES } from '@nogoya/rules';
import { statement } from '../platform/database/statement.js';
import { flag, instant, nullable, oneOf, record, text, whole } from '../platform/input/shapes.js';
import { PERSON } from './person.js';
import { profileRequired } from './refusals.js';

export const PIN_STATE = {
  hasPin: flag,
  pinVersion: { ...whole, description: 'Rises whenever the PIN is set, changed or removed' },
};

export const PATIENT = record({
  ...PERSON.properties,
  authUserId: text,
  phone: text,
  phoneProven: flag,
  email: nullable(text),
  language: oneOf(LANGUAGES),
  smsReminders: flag,
  messageNotices: flag,
  consentVersion: nullable(text),
  consentedAt: nullable(instant),
  ...PIN_STATE,
  pinResetAt: nullable(instant),
  createdAt: instant,
});

export const toPatient = row => ({
  ...row,
  phoneProven: row.signInPhone !== null,
  email: row.signInEmail,
  hasPin: row.pinHash !== null,
});

export const selectAccount = ({ db }, id) =>
  db.selectFrom('patients').selectAll().where('id', '=', id);

const lockOwnAccount = statement(ctx => selectAccount(ctx, ctx.caller.id).forNoKeyUpdate());

/** Locks the caller's account until the transaction ends, and refuses one with no profile. */
export async function lockOwnProfile(ctx) {
  const [patient] = await lockOwnAccount(ctx);
  if (!patient.fullName) throw profileRequired();
  return patient;
}
