import { PATIENT, selectAccount, toPatient } from './patient.js';
import { profileMissing } from './refusals.js';

export async function findOwnProfile(ctx) {
  const account = await selectAccount(ctx, ctx.caller.id).executeTakeFirstOrThrow();
  if (!account.fullName) throw profileMissing({ phone: account.signInPhone });
  return toPatient(account);
}

export default {
  method: 'GET',
  url: '/me',
  summary: 'The signed-in patient',
  description:
    'Until the first PUT /me it answers 404 profile_missing, with the proven phone number if there is one.',
  access: ['patient'],
  response: PATIENT,
  handle: findOwnProfile,
};
