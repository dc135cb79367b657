import { expect, test } from './support/fixtures.js';
import { pressBack, tap } from './support/phone.js';

test('Back leads from any tab to Home', async ({ world, openApp }) => {
  const app = await openApp({ patient: await world.patient() });
  await tap(app, 'Dossier', 'tab');
  await expect(app.getByRole('heading', { name: 'Dossier', exact: true })).toBeVisible();

  await pressBack(app);
  await expect(app.getByRole('tab', { name: 'Accueil', selected: true })).toBeVisible();
});
