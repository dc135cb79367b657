import { randomBytes, randomUUID } from 'node:crypto';
import { probeTurn } from '../gateways/turnProbe.js';
import { openParts, requireMigrated } from './parts.js';

async function tryStorage(storage) {
  const [path, bytes] = [`check/${randomUUID()}`, randomBytes(32)];
  await storage.put(path, bytes);
  const stored = await storage.get(path);
  await storage.remove(path);
  if (!bytes.equals(stored)) throw new Error('a file came back changed');
}

const reasonOf = error =>
  [error.message || error.code, error.cause && reasonOf(error.cause)].filter(Boolean).join(': ');

export default {
  usage: { check: 'Tries the settings, database, storage, SMTP, SMS and TURN, and sends nothing' },

  async run(settings) {
    const { database, gateways } = await openParts(settings);
    const checks = [
      ['Database', requireMigrated(database.db)],
      ['Storage', tryStorage(gateways.storage)],
      ['SMTP', gateways.mail.check()],
      ['SMS', gateways.sms.check()],
      ...settings.turn.urls.map(url => [`TURN ${url}`, probeTurn(url, settings.turn.secret)]),
    ];
    const outcomes = await Promise.allSettled(checks.map(([, attempt]) => attempt));

    console.log('ok      Settings');
    outcomes.forEach(({ reason }, index) =>
      console.log(
        reason ? `FAILED  ${checks[index][0]}: ${reasonOf(reason)}` : `ok      ${checks[index][0]}`,
      ),
    );
    if (outcomes.some(({ reason }) => reason)) process.exitCode = 1;
    await database.close();
  },
};
