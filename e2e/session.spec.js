import { bookingsIn, ok } from '@nogoya/dev/testing/bookings.js';
import { expect, test } from './support/fixtures.js';
import {
  pressBack,
  readSwitches,
  restartOffline,
  setSwitches,
  shown,
  tap,
} from './support/phone.js';

test('an appointment cancelled elsewhere reads the same offline in its list and its detail', async ({
  world,
  openApp,
}) => {
  const { patient, act } = await bookingsIn(world).paid();
  const app = await openApp({ patient, language: 'en' });
  await app.getByRole('tab').nth(2).click();
  await shown(app, 'Dr Aminata Koné').click();
  await expect(shown(app, /^Receipt/)).toBeVisible();
  await pressBack(app);

  await ok(act('cancel'));
  await tap(app, 'Past', 'tab');
  await expect(shown(app, 'Cancelled')).toBeVisible();
  await setSwitches(app, { online: false });
  await shown(app, 'Dr Aminata Koné').click();
  await expect(shown(app, /^Receipt/)).toBeVisible();
  await expect(shown(app, 'Cancelled', { exact: true })).toBeVisible();
  await expect(shown(app, 'Confirmed')).toHaveCount(0);
});

test('a carrier’s top-up page is not shared as the exported record', async ({ world, openApp }) => {
  const app = await openApp({ patient: await world.patient(), language: 'en' });
  await app.route('**/me/export', route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Rechargez votre forfait</h1>' }),
  );
  await tap(app, /profile/i);
  await tap(app, /^Privacy/);
  await tap(app, /^Export my record/);
  await tap(app, 'Download');
  await expect(app.getByRole('alert')).toHaveText(/^No connection/);
  expect((await readSwitches(app)).shared).toBeFalsy();
});

test('an unsent message that the storage damaged is reported until she has read that', async ({
  world,
  openApp,
}) => {
  const { patient } = await world.appointment();
  const app = await openApp({ patient, language: 'en' });
  await tap(app, 'Messages', 'tab');
  await shown(app, 'Dr Aminata Koné').click();
  await setSwitches(app, { online: false });
  await app.getByRole('textbox').fill('Il a 39 de fièvre');
  await tap(app, 'Send');
  await expect(shown(app, /queued/)).toBeVisible();
  await app.evaluate(() => {
    const name = Object.keys(localStorage).find(key => key.includes('unsent:outbox:'));
    localStorage[name] = localStorage[name].slice(9);
  });

  const notice = shown(app, 'One message could not be sent');
  for (const launch of [1, 2]) {
    await app.reload();
    await expect(notice, `launch ${launch}`).toBeVisible();
  }
  await tap(app, 'Got it');
  await restartOffline(app);
  await expect(shown(app, '185').first()).toBeVisible();
  await expect(notice).toHaveCount(0);
});
