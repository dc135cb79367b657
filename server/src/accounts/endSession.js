import { fields, text } from '../platform/input/shapes.js';
import { endSessions, renewSession } from './sessions.js';

export default {
  method: 'POST',
  url: '/auth/sign-out',
  summary: 'Ends the session of a refresh token',
  description:
    'It takes the refresh token so that a phone which signed out offline can tell the server later.',
  access: ['public'],
  body: fields({ refreshToken: text }),

  async handle(ctx, { body }) {
    await ctx.transaction(async tx => {
      const { id, patientId } = await renewSession(tx, body.refreshToken);
      await endSessions(tx, patientId, { only: id });
    });
  },
};
