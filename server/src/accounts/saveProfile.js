import { LANGUAGES, readBirthDate, readFullName, readNotes, readPhone, SEXES } from '@nogoya/rules';
import { fields, nullable, oneOf, text } from '../platform/input/shapes.js';
import { signedOut } from '../platform/refusals.js';
import { tellFormerContact, updatePatient } from './contactChanges.js';
import { PATIENT, selectAccount, toPatient } from './patient.js';
import { phoneIsProven } from './refusals.js';

export default {
  method: 'PUT',
  url: '/me',
  summary: 'Saves the profile. The first save records consent',
  access: ['patient'],
  body: fields(
    { fullName: text, birthDate: text, sex: oneOf(SEXES), phone: text },
    {
      notes: nullable(text),
      language: oneOf(LANGUAGES),
      consentVersion: { ...text, pattern: '^[\\w.-]{1,40}$' },
    },
  ),
  response: PATIENT,

  handle(ctx, { body }) {
    const profile = {
      fullName: readFullName(body.fullName),
      birthDate: readBirthDate(body.birthDate, ctx.now),
      sex: body.sex,
      phone: readPhone(body.phone),
      notes: body.notes === undefined ? undefined : readNotes(body.notes),
      language: body.language,
    };

    return ctx.transaction(async tx => {
      const before = await selectAccount(tx, tx.caller.id)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow();
      if (before.deletedAt) throw signedOut();
      if (before.signInPhone && before.signInPhone !== profile.phone) throw phoneIsProven();

      const consent = { consentVersion: body.consentVersion ?? 'unknown', consentedAt: tx.now };
      if (before.birthDate && before.birthDate !== profile.birthDate) {
        await tellFormerContact(tx, 'birth_date_changed', before);
      }
      if (before.fullName && before.phone !== profile.phone) {
        await tellFormerContact(tx, 'phone_changed', before);
      }
      return toPatient(
        await updatePatient(tx, before.id, { ...profile, ...(!before.consentedAt && consent) }),
      );
    });
  },
};
