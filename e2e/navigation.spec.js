import { expect, test } from './support/fixtures.js';
import { pressBack, tap } from './support/phone.js';

test('Back leads from any tab to Home', async ({ world, openApp }) => {
  const app = await openApp({ patient: await world.patient() });
  await tap(app, 'Dossier', 'tab');
  await expect(app.getByRole('heading', { name: 'Dossier', exact: true })).toBeVisible();

  await pressBack(app);
  await expect(app.getByRole('tab', { name: 'Accueil', selected: true })).toBeVisible();
});

test('a link opens its appointment', async ({ world, openApp }) => {
  const { id, patient, reason } = await world.appointment();
  const app = await openApp({ patient });
  await app.goto(`${app.url()}?link=nogoya://appointments/${id}`);
  await expect(app.getByText(reason)).toBeVisible();
});
