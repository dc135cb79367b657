import { LANGUAGES, SEXES } from '@nogoya/rules';
import { day, flag, instant, nullable, oneOf, record, text, uuid } from '../platform/shapes.js';
import { profileRequired } from './refusals.js';

export const PATIENT = record({
  id: uuid,
  authUserId: text,
  fullName: text,
  birthDate: day,
  sex: oneOf(SEXES),
  phone: text,
  phoneProven: flag,
  email: nullable(text),
  notes: nullable(text),
  language: oneOf(LANGUAGES),
  smsReminders: flag,
  messageNotices: flag,
  consentVersion: text,
  consentedAt: instant,
  createdAt: instant,
});

export const toPatient = row => ({
  ...row,
  phoneProven: row.signInPhone !== null,
  email: row.signInEmail,
});

export const selectAccount = ({ db }, id) =>
  db.selectFrom('patients').selectAll().where('id', '=', id);

/** Locks the caller's account until the transaction ends, and refuses one with no profile. */
export async function lockOwnProfile(ctx) {
  const patient = await selectAccount(ctx, ctx.caller.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (!patient.fullName) throw profileRequired();
  return patient;
}
