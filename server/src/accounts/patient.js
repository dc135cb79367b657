import { LANGUAGES, SEXES } from '@nogoya/rules';
import { statement } from '../platform/database/statement.js';
import {
  day,
  flag,
  instant,
  nullable,
  oneOf,
  record,
  text,
  uuid,
} from '../platform/input/shapes.js';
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

const lockOwnAccount = statement(ctx => selectAccount(ctx, ctx.caller.id).forNoKeyUpdate());

/** Locks the caller's account until the transaction ends, and refuses one with no profile. */
export async function lockOwnProfile(ctx) {
  const [patient] = await lockOwnAccount(ctx);
  if (!patient.fullName) throw profileRequired();
  return patient;
}
