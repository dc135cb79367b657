import { logAccess } from '../accounts/accessLog.js';
import { fetchPage } from '../platform/paging.js';
import { notFound } from '../platform/refusals.js';
import { byId, listOf, pageQuery, record, whole } from '../platform/shapes.js';
import { MESSAGE, withAttachments } from './message.js';
import { readSeqOf } from './thread.js';

const CATCH_UP_SIZE = 200;

export default {
  method: 'GET',
  url: '/appointments/:id/messages',
  summary: 'A thread’s messages, newest first',
  description:
    '`before` and `after` take a message’s `seq`. With `after` the list runs oldest first, for catching up. `readUpTo` gives the number up to which each side has read.',
  access: ['patient', 'doctor'],
  params: byId,
  query: pageQuery({ before: whole, after: whole }),
  response: listOf(MESSAGE, { readUpTo: record({ patient: whole, doctor: whole }) }),

  async handle(ctx, { params: { id }, query: { cursor, before, after } }) {
    const { patientId, ...readUpTo } = await ctx
      .own('appointments')
      .select('patientId')
      .select(['patient', 'doctor'].map(role => readSeqOf(id, role).as(role)))
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound());
    await logAccess(ctx, { action: 'thread', patientId, subjectId: id });

    const isCatchUp = after !== undefined;
    const { items, nextCursor } = await fetchPage(
      ctx.db
        .selectFrom('messages')
        .selectAll()
        .where('appointmentId', '=', id)
        .$if(before !== undefined, query => query.where('seq', '<', before))
        .$if(isCatchUp, query => query.where('seq', '>', after)),
      { by: ['seq'], cursor, ...(isCatchUp && { direction: 'asc', size: CATCH_UP_SIZE }) },
    );
    return { items: await withAttachments(ctx, items), nextCursor, readUpTo };
  },
};
