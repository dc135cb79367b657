import { sql } from 'kysely';
import { fields, verbatim } from '../platform/input/shapes.js';

export default {
  method: 'PUT',
  url: '/me/push-token',
  summary: 'Ties a push token to this session, and takes it from any other',
  access: ['patient'],
  body: fields({ token: { ...verbatim, minLength: 1, maxLength: 500 } }),

  async handle(ctx, { body }) {
    await ctx.transaction(async ({ db, caller }) => {
      await sql`select pg_advisory_xact_lock(hashtextextended(${body.token}, 0))`.execute(db);
      // The phone's last user may have signed out offline, leaving their session with the token.
      await db
        .updateTable('sessions')
        .set({ pushToken: null })
        .where('pushToken', '=', body.token)
        .execute();
      await db
        .updateTable('sessions')
        .set({ pushToken: body.token })
        .where('id', '=', caller.sessionId)
        .execute();
    });
  },
};
