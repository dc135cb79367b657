import { NOTICE_KINDS } from '@nogoya/rules';
import { instant, listOf, nullable, oneOf, record, uuid } from '../platform/input/shapes.js';
import { isCurrent } from './queue.js';

const MOST_NOTICES = 200;

export default {
  method: 'GET',
  url: '/notices',
  summary:
    'The reminders still to come and the notices still current, for the phone to set its alarms by',
  access: ['patient'],
  response: listOf(
    record({
      id: uuid,
      kind: oneOf(NOTICE_KINDS),
      appointmentId: nullable(uuid),
      details: { type: 'object', additionalProperties: true },
      sendAt: instant,
      expiresAt: instant,
      shownAt: nullable(instant),
    }),
    { listedAt: instant },
  ),

  handle: async ctx => ({
    items: await ctx
      .own('notices')
      .selectAll()
      .where(isCurrent(ctx.now))
      .orderBy('sendAt')
      .limit(MOST_NOTICES)
      .execute(),
    nextCursor: null,
    listedAt: ctx.now,
  }),
};
