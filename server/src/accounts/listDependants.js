import { listOf } from '../platform/input/shapes.js';
import { DEPENDANT, ownDependants } from './dependant.js';

export default {
  method: 'GET',
  url: '/dependants',
  summary: 'The people that the patient books for',
  access: ['patient'],
  response: listOf(DEPENDANT),
  handle: async ctx => ({
    items: await ownDependants(ctx).orderBy('createdAt').orderBy('fullName').execute(),
    nextCursor: null,
  }),
};
