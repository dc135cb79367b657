import { readdirSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { headlessPhone } from '../headless/headlessPhone.js';
import { openEmbeddedDatabase } from '../server/embeddedDatabase.js';
import { storedBodies } from '../testing/chat.js';
import { createClient } from '../testing/client.js';
import { startWorld } from '../testing/world.js';
import { readEverything } from './readEverything.js';

const RELEASES = readdirSync(import.meta.dirname).filter(name => /^\d/.test(name));

it('has saved the stores of this version', async () => {
  expect(RELEASES).toContain(JSON.parse(await readFile('package.json')).version);
});

it.for(RELEASES)(
  'opens the database, the files and the phone of release %s whole',
  async (release, { onTestFinished }) => {
    const saved = name => join(import.meta.dirname, release, name);
    const { savedAt, unsent, answers } = JSON.parse(await readFile(saved('expected.json')));

    const folder = await mkdtemp(join(tmpdir(), 'nogoya-release-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    await cp(saved('files'), join(folder, 'files'), { recursive: true });
    const database = await openEmbeddedDatabase(join(folder, 'database'));
    await sql.raw(await readFile(saved('database.sql'), 'utf8')).execute(database.db);
    await database.close();
    const world = await startWorld({ folder, frozenAt: savedAt });
    onTestFinished(world.close);

    const phone = headlessPhone(world, { switches: { online: false } });
    onTestFinished(phone.kill);
    for (const [key, value] of JSON.parse(await readFile(saved('phone.json'))))
      phone.storage.set(key, value);
    await phone.open();
    await phone.app.whenCacheRestored();
    expect(phone.app.queryClient.getQueryData(['record', 'all']).pages[0]).toMatchObject(
      answers['/record'],
    );

    const patient = createClient(
      world.url,
      () => phone.app.useSession.getState().account.accessToken,
    );
    expect(await readEverything(patient)).toMatchObject(answers);

    phone.set({ online: true });
    await expect
      .poll(() => storedBodies(world, { id: unsent.appointmentId }), { timeout: 20_000 })
      .toContain(unsent.body);
  },
);
