import { NOTICE_KINDS } from '@nogoya/rules';
import { statedAppVersion } from '../platform/http/appVersion.js';
import { instant, listOf, nullable, oneOf, record, uuid } from '../platform/input/shapes.js';
import { isCurrent } from './queue.js';

const MOST_NOTICES = 200;

// The app that states no version stops at a kind that it cannot word, and shows nothing after it.
const FIRST_APP_KINDS = `h24 min15 doctor_waiting message prescription prescription_revoked
  slot_withdrawn doctor_cancelled doctor_absent missed_each_other not_held patient_absent paid_late
  paid_too_late paid_when_closed paid_twice problem_decided refund_paid phone_changed
  birth_date_changed`.split(/\s+/);

export default {
  method: 'GET',
  url: '/notices',
  summary:
    'The reminders still to come and the notices still current, for the phone to set its alarms by',
  description: 'A client that states no version is given only the kinds that 1.0.0 had.',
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

  handle: async (ctx, request) => ({
    items: await ctx
      .own('notices')
      .selectAll()
      .where(isCurrent(ctx.now))
      .$if(!statedAppVersion(request), notices => notices.where('kind', 'in', FIRST_APP_KINDS))
      .orderBy('sendAt')
      .limit(MOST_NOTICES)
      .execute(),
    nextCursor: null,
    listedAt: ctx.now,
  }),
};
