import { consultationIn, DRUG } from '@nogoya/dev/testing/history.js';
import { expect, test } from './support/fixtures.js';
import {
  pressBack,
  readSwitches,
  restartOffline,
  setSwitches,
  shown,
  tap,
} from './support/phone.js';
import { requireVersion, STORE_URL } from './support/update.js';

const TITLE = 'Please update Nogoya';

test('an app that is too old keeps 185 and her prescriptions, until the minimum is lowered', async ({
  world,
  openApp,
}) => {
  const { patient } = await consultationIn(world);
  const app = await openApp({ patient, language: 'en' });
  await tap(app, 'Record', 'tab');
  await tap(app, /^My prescriptions/);
  await tap(app, new RegExp(DRUG.drugName));

  requireVersion(world, '99.0.0');
  for (const inFront of [false, true]) await setSwitches(app, { inFront });
  await expect(shown(app, TITLE)).toBeVisible();
  await restartOffline(app);
  await tap(app, /^My prescriptions/);
  await tap(app, new RegExp(DRUG.drugName));
  await expect(shown(app, 'Share as PDF')).toBeVisible();
  await pressBack(app);
  await pressBack(app);

  for (const [name, opened] of [
    [/185/, 'tel:185'],
    ['Update', STORE_URL],
  ]) {
    await setSwitches(app, { inFront: true });
    await tap(app, name);
    expect(await readSwitches(app)).toMatchObject({ opened });
  }

  requireVersion(world, undefined);
  await setSwitches(app, { inFront: true, online: true });
  await expect(app.getByRole('tab', { name: 'Record' })).toBeVisible();
});
