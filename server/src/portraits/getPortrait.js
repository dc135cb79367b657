import { byId, fields, oneOf } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { SIZES } from './portrait.js';

export default {
  method: 'GET',
  url: '/portraits/:id',
  summary: 'A doctor’s portrait, by its `portraitId`: a square JPEG of 144 px, or 320 when large',
  answers: 'image/jpeg',
  access: ['public'],
  params: byId,
  query: fields({}, { size: oneOf(Object.keys(SIZES)) }),
  options: { config: { hasOwnPolicy: true } },

  async handle({ db }, { params, query: { size = 'small' } }, reply) {
    const portrait = await db
      .selectFrom('portraits')
      .select(size)
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(() => notFound());
    reply.type('image/jpeg').header('cache-control', 'max-age=31536000, immutable');
    return Buffer.from(portrait[size]);
  },
};
