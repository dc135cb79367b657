import { readPhone, readSignInCode } from '@nogoya/rules';
import { fields, text } from '../platform/input/shapes.js';
import { birthDateRefusal } from './birthDateCheck.js';
import { CODE_SENT, sendCode, spendCode, withCode } from './codes.js';
import { moveToNumber } from './contactChanges.js';
import { counting } from './counting.js';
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
    await counting(ctx, async tx => birthDateRefusal(tx, await lockOwnProfile(tx), body.birthDate));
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
    const code = readSignInCode(body.code);
    const phoneProof = ctx.keys.sign('phone change', `${phone} ${code}`);
    const id = ctx.caller.sessionId;
    // A retry after a lost answer finds the code used up, and the change made.
    const changed = await selectAccount(ctx, ctx.caller.id)
      .where('signInPhone', '=', phone)
      .where(eb => eb.exists(ctx.own('sessions').select('id').where(eb.and({ id, phoneProof }))))
      .executeTakeFirst();
    if (changed) return toPatient(changed);

    return withCode(ctx, phone, code, async tx => {
      const patient = await lockOwnProfile(tx);
      const refusal = await birthDateRefusal(tx, patient, body.birthDate);
      if (refusal) return refusal;
      await tx.db.updateTable('sessions').set({ phoneProof }).where('id', '=', id).execute();
      await spendCode(tx, phone);
      return toPatient(await moveToNumber(tx, patient, phone));
    });
  },
};
