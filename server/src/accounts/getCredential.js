import { instant, nullable, oneOf, record, text, uuid } from '../platform/input/shapes.js';
import { liveCredentials } from './credentials.js';

export default {
  method: 'GET',
  url: '/credential',
  summary: 'Whose token this is, and when it expires',
  access: ['doctor', 'staff'],
  response: record({
    role: oneOf(['doctor', 'staff']),
    doctorId: nullable(uuid),
    holder: text,
    expiresAt: instant,
  }),
  handle: ctx =>
    liveCredentials(ctx).selectAll().where('id', '=', ctx.caller.sessionId).executeTakeFirst(),
};
