import { fields, text } from '../platform/input/shapes.js';
import { renewSession, TOKENS, tokensFor } from './sessions.js';

export default {
  method: 'POST',
  url: '/auth/refresh',
  summary: 'Exchanges a refresh token for a new pair',
  access: ['public'],
  body: fields({ refreshToken: text }),
  response: TOKENS,
  handle: async (ctx, { body }) => tokensFor(ctx, await renewSession(ctx, body.refreshToken)),
};
