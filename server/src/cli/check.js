import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { PROVIDER_NAMES, SECOND } from '@nogoya/rules';
import { probeTurn } from '../gateways/turnProbe.js';
import { createBus } from '../platform/socket/bus.js';
import { openParts, requireMigrated } from './parts.js';

const PATIENCE_MS = 8 * SECOND;

async function tryStorage(storage) {
  const [path, bytes] = [`check/${randomUUID()}`, randomBytes(32)];
  await storage.put(path, bytes);
  const stored = await storage.get(path);
  await storage.remove(path);
  if (!bytes.equals(stored)) throw new Error('a file came back changed');
}

async function tryListening({ database, log }) {
  const bus = await createBus(database, log);
  const isSilent = await Promise.race([bus.firstEcho, sleep(PATIENCE_MS, true, { ref: false })]);
  await bus.close();
  if (isSilent) throw new Error('a NOTIFY never came back. A pooler must use session mode');
}

async function tryPublicUrl(url) {
  const { ok, status, headers } = await fetch(`${url}/health`, {
    redirect: 'manual',
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  if (!headers.has('nogoya-time')) throw new Error(`its answer (${status}) is not Nogoya’s`);
  if (!ok) throw new Error(`the server behind it is not ready (${status})`);
}

const reasonOf = error =>
  [error.message || error.code, error.providerCode, error.cause && reasonOf(error.cause)]
    .filter(Boolean)
    .join(': ');

export default {
  usage: { check: 'Tries the settings and every outside service, and sends nothing to anybody' },

  async run(settings) {
    const parts = await openParts(settings);
    const { database, gateways } = parts;
    const checks = [
      ['Database', requireMigrated(database.db)],
      ['LISTEN', tryListening(parts)],
      ['Storage', tryStorage(gateways.storage)],
      ['SMTP', gateways.mail.check()],
      ['SMS', gateways.sms.check()],
      ...Object.entries(gateways.wallets).map(([key, one]) => [PROVIDER_NAMES[key], one.check()]),
      ...settings.turn.urls.map(url => [`TURN ${url}`, probeTurn(url, settings.turn.secret)]),
      ['PUBLIC_URL', tryPublicUrl(settings.publicUrl)],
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
