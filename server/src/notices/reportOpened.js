import { isAnsweredByOpening } from '@nogoya/rules';
import { arrayOf, fields, uuid } from '../platform/input/shapes.js';
import { withdrawNotices } from './queue.js';

export default {
  method: 'POST',
  url: '/notices/opened',
  summary:
    'Reports that what these notices call to has been opened, which ends them on every phone',
  description: 'It counts for the alarm at the start, a prescription and a conclusion.',
  access: ['patient'],
  body: fields({ ids: arrayOf(uuid, { minItems: 1, maxItems: 200 }) }),

  async handle(ctx, { body }) {
    const notices = await ctx.own('notices').selectAll().where('id', 'in', body.ids).execute();
    for (const notice of notices.filter(one => isAnsweredByOpening(one, ctx.now))) {
      const { appointmentId: id, patientId, kind, details } = notice;
      await withdrawNotices(ctx, { id, patientId }, [kind], details);
    }
  },
};
