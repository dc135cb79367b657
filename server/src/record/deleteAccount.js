import { MINUTE } from '@nogoya/rules';
import { sql } from 'kysely';
import { contactOf, updatePatient } from '../accounts/contactChanges.js';
import { selectAccount } from '../accounts/patient.js';
import { endSessions } from '../accounts/sessions.js';
import { byId } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { eraseRecord } from './erasure.js';

const ERASED_FIELDS = [
  'signInPhone',
  'signInEmail',
  'fullName',
  'birthDate',
  'sex',
  'phone',
  'notes',
  'weightKg',
  'weighedOn',
  'pinHash',
  'pinKey',
  'pinResetAt',
];

// A refund is open, a checkout may still be paid and refunded, or the news of one is not out yet.
const IS_OWED_NEWS = sql`exists (
  select from appointments join payments on payments.appointment_id = appointments.id
  left join refunds on refunds.payment_id = payments.id
  where appointments.patient_id = patients.id
    and (refunds.status = 'requested' or payments.next_poll_at is not null)
) or exists (select from notices where patient_id = patients.id and fallback_at is not null)`;

const dropPartingContacts = ({ db }) =>
  db
    .updateTable('patients')
    .set({ partingContact: null, partingPhone: null })
    .where(sql`coalesce(parting_contact, parting_phone)`, 'is not', null)
    .where(sql`not (${IS_OWED_NEWS})`);

const deleteAccount = (ctx, patientId) =>
  ctx.transaction(async tx => {
    const patient = await selectAccount(tx, patientId)
      .where('deletedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFound());
    await eraseRecord(tx, { patientId });
    await emptyDependants(tx).where('patientId', '=', patientId).execute();
    for (const table of ['notices', 'uploads'])
      await tx.db.deleteFrom(table).where('patientId', '=', patientId).execute();
    await tx.db
      .deleteFrom('signInCodes')
      .where('address', 'in', [patient.signInPhone, patient.signInEmail])
      .execute();
    await endSessions(tx, patientId);
    await updatePatient(tx, patientId, {
      ...Object.fromEntries(ERASED_FIELDS.map(field => [field, null])),
      partingContact: contactOf(patient),
      partingPhone: patient.phone,
      deletedAt: tx.now,
    });
    await dropPartingContacts(tx).where('id', '=', patientId).execute();
  });

export const emptyDependants = ({ db, now }) =>
  db.updateTable('dependants').set({
    fullName: null,
    birthDate: null,
    sex: null,
    weightKg: null,
    weighedOn: null,
    notes: null,
    deletedAt: now,
  });

export const deleteOwnAccount = {
  method: 'DELETE',
  url: '/me',
  summary: 'Deletes the account at once. Prescriptions stay with the hospital',
  access: ['patient'],
  handle: ctx => deleteAccount(ctx, ctx.caller.id),
};

export const deleteAccountAsStaff = {
  method: 'DELETE',
  url: '/staff/patients/:id',
  summary: 'Deletes the account of somebody who has asked support and passed an identity check',
  access: ['staff'],
  params: byId,
  handle: (ctx, { params }) => deleteAccount(ctx, params.id),
};

export const forgetPartingContacts = {
  name: 'forget the contacts of deleted accounts',
  everyMs: MINUTE,
  run: ctx => dropPartingContacts(ctx).execute(),
};
