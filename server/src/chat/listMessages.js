import { logAccess } from '../accounts/accessLog.js';
import { pagedList } from '../platform/database/paging.js';
import { arrayOf, byId, listOf, pageQuery, record, whole } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { MESSAGE, withDetails, WITHDRAWAL } from './message.js';
import { readSeqOf, withdrawalsOf } from './thread.js';

const CATCH_UP_SIZE = 200;

const listIn = order =>
  pagedList({ by: { seq: whole }, ...order }, ({ db }, { id, before, since }) =>
    db
      .selectFrom('messages')
      .selectAll()
      .where('appointmentId', '=', id)
      .$if(Boolean(before), query => query.where('seq', '<', before))
      .$if(Boolean(since), query => query.where('seq', '>', since)),
  );
const newestFirst = listIn();
const oldestFirst = listIn({ direction: 'asc', size: CATCH_UP_SIZE });

export default {
  method: 'GET',
  url: '/appointments/:id/messages',
  summary: 'A thread’s messages, newest first',
  description:
    '`before` and `after` take a message’s `seq`. With `after` the list runs oldest first, for catching up. `readUpTo` gives the number up to which each side has read, and `withdrawals` those of the whole thread.',
  access: ['patient', 'doctor'],
  params: byId,
  query: pageQuery({ before: whole, after: whole }),
  response: listOf(MESSAGE, {
    readUpTo: record({ patient: whole, doctor: whole }),
    withdrawals: arrayOf(WITHDRAWAL),
  }),

  async handle(ctx, { params: { id }, query: { cursor, before, after } }) {
    const { patientId, withdrawals, ...readUpTo } = await ctx
      .own('appointments')
      .select(['patientId', withdrawalsOf(id).as('withdrawals')])
      .select(['patient', 'doctor'].map(role => readSeqOf(id, role).as(role)))
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound());
    await logAccess(ctx, { action: 'thread', patientId, subjectId: id });

    const fetchPage = after === undefined ? newestFirst : oldestFirst;
    const { items, nextCursor } = await fetchPage(ctx, { id, cursor, before, since: after });
    return { items: await withDetails(ctx, items), nextCursor, readUpTo, withdrawals };
  },
};
