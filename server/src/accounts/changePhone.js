import { readPhone, readSignInCode } from '@nogoya/rules';
import { fields, text } from '../platform/input/shapes.js';
import { birthDateRefusal } from './birthDateCheck.js';
import { CODE_SENT, sendCode, withCode } from './codes.js';
import { moveToNumber } from './contactChanges.js';
import { lockOwnProfile, PATIENT, selectAccount, toPatient } from './patient.js';

export const requestPhoneCode = {
  method: 'POST',
  url: '/me/phone/code',
  summary: 'Checks the date of birth, then sends a code to the number that the account is to have',
  access: ['patient'],
  body: fields({ phone: text, birthDate: text }),
  response: CODE_SENT,

  async handle(ctx, { body }) {
    const phone = readPhone(body.phone);
    const refusal = await ctx.transaction(async tx =>
      birthDateRefusal(tx, await lockOwnProfile(tx), body.birthDate),
    );
    if (refusal) throw refusal;
    return sendCode(ctx, phone);
  },
};

export const changePhone = {
  method: 'PUT',
  url: '/me/phone',
  summary: 'Makes a number the one that signs in, given its code and the date of birth',
  access: ['patient'],
  body: fields({ phone: text, code: text, birthDate: text }),
  response: PATIENT,

  async handle(ctx, { body }) {
    const phone = readPhone(body.phone);
    // A retry after a lost answer finds the code used up, and the change made.
    const current = await selectAccount(ctx, ctx.caller.id).executeTakeFirstOrThrow();
    if (current.fullName && current.signInPhone === phone) return toPatient(current);

    return withCode(ctx, phone, readSignInCode(body.code), async tx => {
      const patient = await lockOwnProfile(tx);
      return (
        (await birthDateRefusal(tx, patient, body.birthDate)) ??
        toPatient(await moveToNumber(tx, patient, phone))
      );
    });
  },
};
