import { sql } from 'kysely';
import { arrayOf, day, instant, nullable, record, text, whole } from '../platform/input/shapes.js';
import { PARTIES } from './parties.js';

export const CONCLUSION = record({
  advice: text,
  warningSigns: nullable(text),
  tests: arrayOf(text),
  referral: nullable(text),
  followUpOn: nullable(day),
  version: { ...whole, description: 'Above 1 when the doctor has updated it' },
  writtenAt: instant,
  ...PARTIES,
});

export const conclusionOf = ({ db }, appointmentId) =>
  db
    .selectFrom('conclusions')
    .selectAll()
    .where('appointmentId', '=', appointmentId)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();

/** The latest version of each of the patient's conclusions. */
export const selectOwnConclusions = ctx =>
  ctx.own('conclusions').where(sql`not exists (
    select from conclusions newer
    where newer.appointment_id = conclusions.appointment_id and newer.version > conclusions.version
  )`);
