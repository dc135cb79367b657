import { randomUUID } from 'node:crypto';
import { startKannel } from './kannel.js';
import { createLocalPush } from './push.js';
import { startSmtp } from './smtp.js';
import { startWallets } from './wallets/index.js';

/**
 * Starts a stand-in for each outside service. Each gives the `env` that points the real adapter
 * at it, and may give dev `routes`.
 */
export async function startStandIns({ db, store, clock, serverUrl }) {
  const deliver = message => store.put('inbox', randomUUID(), { ...message, at: clock.now() });
  const started = await Promise.all([
    startKannel(deliver),
    startSmtp(deliver),
    startWallets({ store, clock, serverUrl }),
    createLocalPush({ db, store, deliver }),
  ]);
  const [kannel, smtp, wallets, push] = started;

  return {
    kannel,
    smtp,
    wallets,
    push,
    env: Object.assign({}, ...started.map(standIn => standIn.env)),
    routes: started.flatMap(standIn => standIn.routes ?? []),
    close: () => Promise.all(started.map(standIn => standIn.close())),
  };
}
