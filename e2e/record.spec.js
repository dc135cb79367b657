import { makePdf } from '@nogoya/dev/testing/files.js';
import { addChild, consultationIn, DRUG, prescribe } from '@nogoya/dev/testing/history.js';
import { choose } from './support/files.js';
import { expect, test } from './support/fixtures.js';
import { pressBack, restartOffline, shown, tap } from './support/phone.js';
import { field } from './support/signIn.js';

async function openRecord(openApp, patient) {
  const app = await openApp({ patient, language: 'en' });
  await tap(app, 'Record', 'tab');
  return app;
}

test('acceptance check 11: Upload a 12 MB PDF in the Medical Record. It is rejected with the message "Max 10 MB".', async ({
  world,
  openApp,
}) => {
  const app = await openRecord(openApp, await world.patient());
  await tap(app, 'Upload document');
  await choose(app, /^Choose a PDF/, { 'scan.pdf': makePdf(12 * 1024 * 1024) });
  await expect(shown(app, 'Max 10 MB')).toBeVisible();
  expect(await world.db.selectFrom('uploads').selectAll().execute()).toEqual([]);
});

test('a document is added for a child, found, renamed and deleted', async ({ world, openApp }) => {
  const { patient } = await consultationIn(world);
  await addChild(patient);
  const app = await openRecord(openApp, patient);
  await tap(app, 'Upload document');
  await choose(app, /^Choose a PDF/, { 'scan 100%.pdf': makePdf() });
  await field(app, 'Title').fill('  Échographie   <1> ');
  await tap(app, 'Imaging', 'radio');
  await tap(app, 'Issa Traoré', 'radio');
  await tap(app, 'Add to my record');
  const entries = app.getByRole('button', { name: /·/ });
  const others = [/^Sérologie/, /Fièvre/, /^Amoxicilline/];
  await expect(entries).toHaveText([/^Échographie <1>.*Issa/s, ...others]);

  await tap(app, 'Prescriptions', 'radio');
  await expect(entries).toHaveText([/^Amoxicilline/]);
  await tap(app, 'All', 'radio');
  await tap(app, 'Family');
  await tap(app, 'Me', 'radio');
  await expect(entries).toHaveText(others);
  await app.getByRole('searchbox').fill('echo');
  await tap(app, 'Show everything');

  await tap(app, /^Échographie/);
  await tap(app, 'Rename');
  await field(app, 'Title').fill('Radio du thorax');
  await tap(app, 'Save');
  await expect(app.getByRole('dialog')).toHaveCount(0);
  await pressBack(app);
  await tap(app, /^Radio du thorax/);
  await tap(app, 'Delete');
  await tap(app, /^Delete .*document/);
  await expect(entries).toHaveText(others);
});

test('after a cold start with no network, everything is readable without having been opened', async ({
  world,
  openApp,
}) => {
  const past = await consultationIn(world);
  for (let count = 0; count < 22; count++)
    await prescribe(past, [{ ...DRUG, drugName: `Zinc ${count}` }]);
  await past.complete();
  await world.appointment({
    patient: past.patient,
    doctor: await world.doctor({ fullName: 'Yao Kouassi' }),
  });
  const app = await openApp({ patient: past.patient, language: 'en' });
  await expect(shown(app, 'Latest prescription')).toBeVisible();
  await restartOffline(app);

  await expect(shown(app, /Offline\. Last updated/)).toBeVisible();
  await expect(shown(app, 'Dr Yao Kouassi')).toBeVisible();
  await tap(app, 'Visits', 'tab');
  await tap(app, 'Past', 'tab');
  await expect(shown(app, 'Dr Aminata Koné')).toBeVisible();
  await tap(app, 'Messages', 'tab');
  await tap(app, /Aminata Koné/);
  await expect(shown(app, past.message.body)).toBeVisible();
  await pressBack(app);
  await tap(app, 'Record', 'tab');
  await tap(app, 'Show 19 more');
  await expect(shown(app, 'Zinc 20')).toBeVisible();

  await tap(app, /^My prescriptions/);
  await app.getByRole('button', { name: /Zinc 21/ }).hover();
  await expect(async () => {
    await app.mouse.wheel(0, 2000);
    await expect(shown(app, DRUG.drugName)).toBeVisible({ timeout: 300 });
  }).toPass();
  await tap(app, new RegExp(DRUG.drugName));
  await expect(shown(app, DRUG.instructions)).toBeVisible();
});
