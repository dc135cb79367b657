import { LANGUAGES } from '@nogoya/rules';
import { fields, flag, oneOf } from '../platform/input/shapes.js';
import { updatePatient } from './contactChanges.js';
import { lockOwnProfile, PATIENT, toPatient } from './patient.js';

export default {
  method: 'PATCH',
  url: '/me',
  summary: 'Changes the language of SMS and e-mail, or which of them are sent',
  access: ['patient'],
  body: fields({}, { language: oneOf(LANGUAGES), smsReminders: flag, messageNotices: flag }),
  response: PATIENT,

  handle: (ctx, { body }) =>
    ctx.transaction(async tx => {
      const { id, language } = await lockOwnProfile(tx);
      return toPatient(await updatePatient(tx, id, { language, ...body }));
    }),
};
