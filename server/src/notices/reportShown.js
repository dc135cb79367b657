import { MINUTE, shift } from '@nogoya/rules';
import { arrayOf, fields, uuid } from '../platform/input/shapes.js';
import { KINDS_ENDED_BY_SHOWING } from './kinds.js';

// An alarm that rang much too early, after the phone's clock was moved, must not stop the SMS.
const EARLIEST_MS = 5 * MINUTE;

export default {
  method: 'POST',
  url: '/notices/shown',
  summary: 'Reports the notices that this phone has really shown, which spares their SMS',
  access: ['patient'],
  body: fields({ ids: arrayOf(uuid, { minItems: 1, maxItems: 200 }) }),

  async handle({ db, caller, now }, { body }) {
    await db
      .updateTable('notices')
      .set(eb => ({
        shownAt: now,
        fallbackAt: eb
          .case()
          .when('kind', 'not in', KINDS_ENDED_BY_SHOWING)
          .then(eb.ref('fallbackAt'))
          .end(),
      }))
      .where('patientId', '=', caller.id)
      .where('id', 'in', body.ids)
      .where('shownAt', 'is', null)
      .where('sendAt', '<=', shift(now, EARLIEST_MS))
      .execute();
  },
};
