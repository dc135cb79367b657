import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { freePort } from '@nogoya/dev/server/freePort.js';
import { openDevStore } from '@nogoya/dev/server/devStore.js';
import { openEmbeddedDatabase } from '@nogoya/dev/server/embeddedDatabase.js';
import { startStandIns } from '@nogoya/dev/stand-ins/index.js';
import { checkoutIdOf, ok, REASON } from '@nogoya/dev/testing/bookings.js';
import { createClient } from '@nogoya/dev/testing/client.js';
import { fetchBytes, makePdf, postDocument } from '@nogoya/dev/testing/files.js';
import { createScratchDatabase } from '@nogoya/dev/testing/postgres.js';
import { startRealKannel } from '@nogoya/dev/testing/realKannel.js';
import { startSeaweed } from '@nogoya/dev/testing/seaweed.js';
import { startTurnServer } from '@nogoya/dev/testing/turnServer.js';
import { waitUntil, whenListening } from '@nogoya/dev/testing/waiting.js';
import { systemClock } from '@nogoya/server/platform/clock.js';
import { expect, test } from '@playwright/test';

test.describe.configure({ mode: 'serial' });

const ROSTER = ['horaires', 'medecins', 'hopitaux'].map(name =>
  resolve(`deploy/roster/${name}.csv`),
);
const run = promisify(execFile);
const newSecret = () => randomBytes(32).toString('base64');
const closers = [];
let folder, env, standIns, kannel;

const program = () => join(folder, 'node_modules/.bin/nogoya-server');
const optionsWith = changes => ({
  cwd: folder,
  env: { PATH: process.env.PATH, ...env, ...changes },
});
const nogoya = (args, changes) =>
  run(program(), args, optionsWith(changes)).then(
    done => ({ ...done, code: 0 }),
    failure => failure,
  );

async function start(changes) {
  const server = spawn(program(), ['start'], { ...optionsWith(changes), stdio: 'ignore' });
  closers.push(() => server.kill('SIGKILL'));
  await whenListening(changes?.PORT ?? env.PORT);
  return async () =>
    expect(server.kill('SIGTERM') && (await once(server, 'exit'))).toEqual([0, null]);
}

const SOURCES = {
  git: () => `git+${pathToFileURL('.')}`,
  async package() {
    await run('npm', ['pack', '--workspace', 'server', '--pack-destination', folder]);
    return `./${(await readdir(folder)).find(name => name.endsWith('.tgz'))}`;
  },
};

test.beforeAll(async () => {
  test.setTimeout(600_000);
  folder = await mkdtemp(join(tmpdir(), 'nogoya-package-'));
  const PORT = await freePort();
  const PUBLIC_URL = `http://127.0.0.1:${PORT}`;
  const kept = service => (closers.push(service.close ?? service.drop), service);

  const bucket = kept(await startSeaweed(join(folder, 'bucket')));
  const { db } = kept(await openEmbeddedDatabase());
  standIns = kept(
    await startStandIns({
      db,
      store: await openDevStore(db),
      clock: systemClock,
      serverUrl: PUBLIC_URL,
    }),
  );
  kannel = kept(await startRealKannel(join(folder, 'kannel.conf')));
  env = {
    ...Object.assign(
      {},
      ...[standIns, kannel, bucket, kept(await startTurnServer())].map(service => service.env),
    ),
    PORT,
    PUBLIC_URL,
    DATABASE_URL: kept(await createScratchDatabase()).url,
    SECRETS: newSecret(),
    SUPPORT_PHONE: '143',
    DRAIN_SECONDS: 0,
  };

  const source = await SOURCES[test.info().project.name]();
  await run('npm', ['install', '--prefix', '.', '--prefer-offline', '--no-audit', source], {
    cwd: folder,
  });
  await bucket.ready;
});

test.afterAll(async () => {
  for (const close of closers.reverse()) await close();
  await rm(folder, { recursive: true, maxRetries: 3 });
});

test('it pulls in no React Native, stand-in or test, and asks no registry for our own names', async () => {
  const { packages } = JSON.parse(await readFile(join(folder, 'package-lock.json')));
  const installed = Object.keys(packages);
  expect(installed.filter(path => /react|expo\b|pglite|nogoya\/dev/.test(path))).toEqual([]);

  for (const path of installed.filter(path => /@nogoya\/\w+$/.test(path))) {
    const files = await readdir(join(folder, path, 'src'), { recursive: true });
    expect(files.filter(name => /\.test\.|stand-in|seed/.test(name))).toEqual([]);
    expect(packages[path].resolved ?? '').not.toMatch(/^https?:/);
  }
  expect(installed).toContainEqual(expect.stringMatching(/@nogoya\/rules$/));
});

test('it starts only with every setting, real secrets and a migrated PostgreSQL', async () => {
  expect(
    await nogoya(['start'], { SECRETS: 'secret', DATABASE_URL: '', TURN_SECRET: '' }),
  ).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(
      /SECRETS must be.*DATABASE_URL is missing.*TURN_SECRET is missing/s,
    ),
  });
  expect(await nogoya(['start'])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('nogoya-server migrate'),
  });
  expect((await nogoya(['migrate'])).stdout).toContain('Applied: 001-platform');
});

test('check passes against real services, and names those whose secret is wrong', async () => {
  const TURN_URLS = [
    env.TURN_URLS,
    env.TURN_URLS.replace('udp', 'tcp'),
    env.TURN_URLS.replace('turn', 'stun').split('?')[0],
  ].join();
  const stop = await start();
  const right = await nogoya(['check'], { TURN_URLS });
  await stop();
  expect([right.code, right.stdout.match(/^ok/gm).length], right.stdout).toEqual([0, 12]);

  const wrong = await nogoya(['check'], {
    S3_SECRET_KEY: 'x',
    KANNEL_PASSWORD: 'x',
    WAVE_API_KEY: 'x',
    ORANGE_CLIENT_SECRET: 'x',
    TURN_SECRET: 'x',
  });
  expect([wrong.code, wrong.stdout.match(/(?<=^FAILED +)\w+/gm)]).toEqual([
    1,
    ['Storage', 'SMS', 'Wave', 'Orange', 'TURN', 'PUBLIC_URL'],
  ]);
  expect(wrong.stdout).toContain('no-matching-api-key');
});

test('import refuses a file that is not in the encoding given', async () => {
  const wide = join(folder, 'utf-16.csv');
  await writeFile(wide, `\ufeff${await readFile(ROSTER[2], 'utf8')}`, 'utf16le');
  for (const args of [[wide], ['--encoding', 'windows-1252', ...ROSTER]]) {
    const { code, stderr } = await nogoya(['import', ...args]);
    expect([code, stderr]).toEqual([
      1,
      expect.stringContaining('"CSV UTF-8", and import that with no'),
    ]);
  }
});

test('two processes take a patient from sign-in to a confirmed booking, and a file outlives its key', async () => {
  expect((await nogoya(['import', ...ROSTER])).stdout).toContain('Doctors: 2 added');
  const otherPort = await freePort();
  const stops = await Promise.all([start(), start({ PORT: otherPort })]);
  let token;
  const first = createClient(env.PUBLIC_URL, () => token);
  const second = first.at(`http://127.0.0.1:${otherPort}`);

  const to = '07 00 00 00 12';
  await ok(first.post('/auth/code', { to }));
  const code = (await waitUntil(() => kannel.received()[0])).split(' text ')[1];
  const session = await ok(second.post('/auth/session', { to, code }));
  token = session.accessToken;
  await ok(
    first.put('/me', { fullName: 'Awa Traoré', birthDate: '03/04/1990', sex: 'F', phone: to }),
  );

  const [doctor] = (await ok(second.get('/doctors?q=pediatre'))).items;
  const slot = (await ok(first.get(`/doctors/${doctor.id}/slots`))).items.at(-1);
  const { id } = await ok(second.post('/appointments', { slotId: slot.id, mode: 'video' }));
  const { checkoutUrl } = await ok(
    second.post(`/appointments/${id}/pay`, { provider: 'wave', reason: REASON }),
  );
  await standIns.wallets.end(checkoutIdOf(checkoutUrl), { outcome: 'succeeded' });

  const issued = await nogoya(['credential', 'issue', '--doctor', doctor.licenceNo]);
  const clinic = createClient(env.PUBLIC_URL, () => issued.stdout.trim());
  expect(await ok(clinic.get(`/appointments/${id}`))).toMatchObject({
    status: 'confirmed',
    totalXof: 10_000,
  });
  const socket = await clinic.socket();
  await nogoya([
    'credential',
    'revoke',
    (await nogoya(['credential', 'list'])).stdout.split('\t')[0],
  ]);
  await socket.closed;
  expect((await clinic.get(`/appointments/${id}`)).status).toBe(401);

  const pdf = makePdf(300_000);
  const document = await ok(postDocument(second, pdf));
  await Promise.all(stops.map(stop => stop()));

  const secret = newSecret();
  const both = { SECRETS: `${secret},${env.SECRETS}` };
  const stop = await start(both);
  expect((await nogoya(['rekey'], both)).stdout).toContain(': 1');
  token = (await ok(first.post('/auth/refresh', session))).accessToken;
  await stop();
  await start({ SECRETS: secret });
  expect(pdf.equals(await fetchBytes(first, document))).toBe(true);
});
