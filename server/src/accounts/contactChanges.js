import { refusal } from '@nogoya/rules';
import { queueNotice } from '../notices/queue.js';
import { announceFamily } from './person.js';
import { endSessions } from './sessions.js';

const phoneTaken = refusal(409, 'phone_taken', {
  fr: 'Ce numéro sert déjà à un autre compte Nogoya. L’assistance peut le libérer.',
  en: 'This number already signs in to another Nogoya account. Support can free it.',
});

export const updatePatient = ({ db }, id, changes) =>
  db
    .updateTable('patients')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export const contactOf = patient => patient.signInPhone ?? patient.signInEmail;

/** Tells the contact that the account had before the change, in case somebody else made it. */
export const tellFormerContact = (ctx, kind, before) =>
  queueNotice(ctx, { kind, patientId: before.id, to: contactOf(before) });

/** Somebody with a new SIM often tries it first, which opens an account with no profile. */
async function freeFromEmptyAccount(ctx, phone) {
  const empty = await ctx.db
    .updateTable('patients')
    .set({ signInPhone: null })
    .where(eb => eb.and({ signInPhone: phone, fullName: null }))
    .returning('id')
    .executeTakeFirst();
  if (empty) await endSessions(ctx, empty.id);
}

export async function moveToNumber(ctx, patient, phone) {
  await freeFromEmptyAccount(ctx, phone);
  const moved = await updatePatient(ctx, patient.id, { phone, signInPhone: phone }).catch(error => {
    throw error.constraint === 'patients_sign_in_phone_key' ? phoneTaken() : error;
  });
  if (phone !== patient.phone) await tellFormerContact(ctx, 'phone_changed', patient);
  announceFamily(ctx, patient.id);
  return moved;
}
