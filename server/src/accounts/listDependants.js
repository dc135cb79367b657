import { listOf } from '../platform/input/shapes.js';
import { ownDependants } from './dependant.js';
import { PERSON } from './person.js';

export default {
  method: 'GET',
  url: '/dependants',
  summary: 'The people that the patient books for',
  access: ['patient'],
  response: listOf(PERSON),
  handle: async ctx => ({
    items: await ownDependants(ctx).execute(),
    nextCursor: null,
  }),
};
