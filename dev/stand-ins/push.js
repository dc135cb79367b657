import { fields, text } from '@nogoya/server/platform/input/shapes.js';
import { devRoute } from '../server/devRoutes.js';

/**
 * The server's end of the local push version: it files each notice in the inbox, where the app's
 * end collects it. Setting `outage` to 'refuse' or 'hang' plays a fault.
 */
export function createLocalPush({ db, store, deliver }) {
  const standIn = {
    outage: null,

    async send(messages) {
      if (standIn.outage === 'refuse') throw new Error('The push service is down');
      if (standIn.outage === 'hang') return new Promise(() => {});
      for (const { tokens, notice } of messages) {
        // A phone shows nothing for it, so it is in nobody's inbox.
        if (notice.isWithdrawn) {
          await deliver({ channel: 'push', text: `Withdrawn: ${notice.kind}`, tokens, notice });
          continue;
        }
        const account = await db
          .selectFrom('patients')
          .selectAll()
          .where('id', '=', notice.patientId)
          .executeTakeFirst();
        const to = account.signInPhone ?? account.signInEmail;
        await deliver({
          channel: 'push',
          to,
          text: `${notice.title}. ${notice.body}`,
          tokens,
          notice,
        });
      }
    },

    routes: [
      devRoute({
        method: 'GET',
        url: '/dev/push',
        query: fields({ token: text }),
        handle: async (ctx, { query }) => ({
          items: (await store.list('inbox', { tokens: [query.token] }, 10)).map(
            ({ notice }) => notice,
          ),
        }),
      }),
    ],

    close() {},
  };
  return standIn;
}
