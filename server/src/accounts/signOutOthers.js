import { record, whole } from '../platform/input/shapes.js';
import { endSessions } from './sessions.js';

export default {
  method: 'POST',
  url: '/me/sign-out-others',
  summary: 'Ends every session of the account but this one',
  access: ['patient'],
  response: record({ ended: whole }),
  handle: async ctx => ({
    ended: await endSessions(ctx, ctx.caller.id, { except: ctx.caller.sessionId }),
  }),
};
