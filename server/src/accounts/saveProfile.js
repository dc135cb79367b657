import { LANGUAGES, readPhone } from '@nogoya/rules';
import { fields, flag, nullable, oneOf, text } from '../platform/input/shapes.js';
import { signedOut } from '../platform/refusals.js';
import { tellFormerContact, updatePatient } from './contactChanges.js';
import { lockOwnProfile, PATIENT, selectAccount, toPatient } from './patient.js';
import { announceFamily, readChanges, TYPED_EDIT, TYPED_HEALTH, TYPED_IDENTITY } from './person.js';
import { phoneIsProven } from './refusals.js';

const CHOICES = {
  language: oneOf(LANGUAGES),
  consentVersion: {
    ...nullable(text),
    pattern: '^[\\w.-]{1,40}$',
    description: 'The text that the patient accepted. Without it, no consent is recorded',
  },
};

async function save(ctx, before, { phone, language, smsReminders, messageNotices, ...body }) {
  const consentVersion = body.consentVersion ?? before.consentVersion;
  const choices = Object.entries({ phone, language, smsReminders, messageNotices, consentVersion });
  const changes = {
    ...readChanges(ctx, body, before),
    ...Object.fromEntries(
      choices.filter(([name, value]) => value !== undefined && value !== before[name]),
    ),
  };
  if (Object.keys(changes).length === 0) return toPatient(before);

  if (changes.consentVersion) changes.consentedAt = ctx.now;
  if (before.fullName) {
    if (changes.birthDate) await tellFormerContact(ctx, 'birth_date_changed', before);
    if (changes.phone) await tellFormerContact(ctx, 'phone_changed', before);
    announceFamily(ctx, before.id);
  }
  return toPatient(await updatePatient(ctx, before.id, changes));
}

export const saveProfile = {
  method: 'PUT',
  url: '/me',
  summary: 'Saves the profile whole, whatever another client has changed',
  access: ['patient'],
  body: fields({ ...TYPED_IDENTITY, phone: text }, { ...TYPED_HEALTH, ...CHOICES }),
  response: PATIENT,

  handle: (ctx, { body }) =>
    ctx.transaction(async tx => {
      const phone = readPhone(body.phone);
      const before = await selectAccount(tx, tx.caller.id)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow();
      if (before.deletedAt) throw signedOut();
      if (before.signInPhone && before.signInPhone !== phone) throw phoneIsProven();
      return save(tx, before, { ...body, phone });
    }),
};

export const editProfile = {
  method: 'PATCH',
  url: '/me',
  summary:
    'Changes the given fields of the profile, the language of SMS, or which of them are sent',
  access: ['patient'],
  body: fields({}, { ...TYPED_EDIT, ...CHOICES, smsReminders: flag, messageNotices: flag }),
  response: PATIENT,
  handle: (ctx, { body }) => ctx.transaction(async tx => save(tx, await lockOwnProfile(tx), body)),
};
