import { sql } from 'kysely';
import { arrayOf, fields, record, uuid } from '../platform/input/shapes.js';

export default {
  method: 'POST',
  url: '/record/gone',
  summary: 'Which of these documents are not in the record, so that a phone can erase their files',
  access: ['patient'],
  body: fields({ ids: arrayOf(uuid, { maxItems: 5000 }) }),
  response: record({ ids: arrayOf(uuid) }),

  async handle(ctx, { body: { ids } }) {
    const rows = await ctx
      .own('documents')
      .select('id')
      .where('id', '=', sql`any(${ids})`)
      .execute();
    const kept = new Set(rows.map(({ id }) => id));
    return { ids: ids.filter(id => !kept.has(id.toLowerCase())) };
  },
};
