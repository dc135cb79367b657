import { freePort } from '@nogoya/dev/server/freePort.js';
import { bookingsIn } from '@nogoya/dev/testing/bookings.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { beforeAll, expect, it } from 'vitest';
import { createLog } from '../platform/log.js';

const lines = [];
const world = serverUnderTest({ log: createLog('warn', { write: line => lines.push(line) }) });
const { hold, settle } = bookingsIn(world);
let metrics;

beforeAll(async () => {
  const { kannel, wallets } = world.standIns;
  for (const [index, outage] of ['refuse', 'link down', 'operator refuses'].entries()) {
    kannel.outage = outage;
    await world.anonymous.post('/auth/code', { to: `070000001${index}` });
  }
  await settle(await (await hold()).checkout(), { outcome: 'failed' });
  wallets.providers.wave.outage = 'refuse';
  await (await hold()).pay();
  await buffer(world.newContext().storage.stream('documents/none')).catch(() => {});

  const port = await freePort();
  const serving = await world.metrics.serve({ host: '127.0.0.1', port });
  metrics = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  await serving.close();
});

it.each([
  ['sms', 'send', 'kannel_503', 'temporal-failure'],
  ['sms', 'send', 'ok', 'queued-for-later-delivery'],
  ['sms', 'report', 'refused', '0x00000058'],
  ['wave', 'read', 'ok', 'insufficient-funds'],
  ['wave', 'open', 'wave_503', 'service-unavailable'],
])('logs and counts %s’s own code: %s, %s, %s', (gateway, call, outcome, code) => {
  expect(metrics).toContain(
    `{gateway="${gateway}",call="${call}",outcome="${outcome}",provider_code="${code}"} 1`,
  );
  expect(lines.join()).toContain(`"providerCode":"${code}"`);
  expect(lines.join() + metrics).not.toContain('070000001');
});

it('counts a download that the storage fails', () =>
  expect(metrics).toContain('{gateway="storage",call="stream",outcome="no_such_file"'));

it('believes no report of a refused SMS but Kannel’s', async () =>
  expect((await world.anonymous.get('/sms/refused?key=x&answer=NACK')).status).toBe(404));

it('gives every metric that an alert reads', async () => {
  const rules = await readFile(new URL('../../../deploy/alerts.yaml', import.meta.url), 'utf8');
  const read = new Set(rules.match(/nogoya_\w+?(?=(_count|_bucket)?\b)/g));
  expect([...read].filter(name => !metrics.includes(`# TYPE ${name} `))).toEqual([]);
  expect(metrics).toMatch(/^nogoya_ready 1$/m);
  expect(metrics).not.toMatch(/^nogoya.* nan$/im);
});
