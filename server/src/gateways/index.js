import { createKannel } from './kannel.js';
import { loadPush } from './push.js';
import { createS3Storage } from './s3.js';
import { createSmtp } from './smtp.js';
import { createStorage } from './storage.js';
import { createWallets } from './wallets.js';

/** Everything outside the database that the server talks to, at the addresses of the settings. */
export async function createGateways(settings, clock) {
  return {
    mail: createSmtp(settings.mail),
    sms: createKannel(settings.sms, settings.publicUrl),
    storage: settings.files.s3
      ? createS3Storage(settings.files.s3, clock)
      : createStorage(settings.files),
    wallets: createWallets(settings, clock),
    push: await loadPush(settings.pushModule),
  };
}
