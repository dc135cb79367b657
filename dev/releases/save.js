// Saves what this version stores, for every later one to open:
//   .ci/with-postgres node dev/releases/save.js
import { execFileSync } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { headlessPhone } from '../headless/headlessPhone.js';
import { bookingsIn } from '../testing/bookings.js';
import { addChild, conclude, consultationIn } from '../testing/history.js';
import { createScratchDatabase } from '../testing/postgres.js';
import { startWorld } from '../testing/world.js';
import { readEverything } from './readEverything.js';

const { version } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
const folder = fileURLToPath(new URL(version, import.meta.url));
await mkdir(folder);

const database = await createScratchDatabase();
const world = await startWorld({
  databaseUrl: database.url,
  filesFolder: `${folder}/files`,
  frozenAt: '2027-03-01T09:00:00Z',
});
const patient = await world.patient({ notes: 'Pénicilline' });
const past = await consultationIn(world, { patient, dependantId: (await addChild(patient)).id });
await conclude(past, { followUpOn: '2027-03-20' });
await past.complete();
const bookings = bookingsIn(world);
await bookings.paid({ patient, code: (await bookings.promo()).code, provider: 'orange_money' });

const unsent = { appointmentId: past.id, body: 'Les boutons ont séché' };
const phone = headlessPhone(world);
await phone.signIn(patient);
await phone.app.setPin('2580', false);
await phone.settle();
const [record] = phone.app.queryClient.getQueryData(['record', 'all']).pages;
phone.set({ online: false });
await phone.app.sendText(unsent.appointmentId, unsent.body);
phone.set({ inFront: false });
await phone.settle();
phone.kill();

const saveJson = (name, value) =>
  writeFile(`${folder}/${name}.json`, JSON.stringify(value, null, 1));
await saveJson(
  'phone',
  [...phone.storage].filter(([key]) => !key.startsWith('phone/')),
);
await saveJson('expected', {
  savedAt: world.now(),
  unsent,
  record,
  answers: await readEverything(patient),
});

const dump = execFileSync(
  'pg_dump',
  ['--inserts', '--no-owner', '--exclude-schema=dev', database.url],
  { encoding: 'utf8' },
);
// Without comments, psql's own commands and session settings, PGlite can load it too.
await writeFile(
  `${folder}/database.sql`,
  dump.replace(/^(--.*|\\.*|SET .*|SELECT pg_catalog\.set_config.*|)\n/gm, ''),
);
await world.close();
await database.drop();
process.exit();
