import { startDevServer } from '../server/compose.js';
import { createClient } from './client.js';
import { createPeople } from './people.js';

/** A dev server with what a test needs around it. */
export async function startWorld(options) {
  const server = await startDevServer(options);
  return {
    ...server,
    ...createPeople(server),
    db: server.newContext().db,
    anonymous: createClient(server.url),
    now: server.clock.now,
    advance: server.clock.advance,
    /** What an address has received, newest first. */
    inbox: (to, channel) => server.store.list('inbox', { to, channel }),
  };
}
