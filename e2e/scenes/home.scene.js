import { expect } from '../support/fixtures.js';
import { scene } from '../support/scenes.js';

scene('Home', async ({ world, openApp, shoot, t }) => {
  const app = await openApp({ patient: await world.patient() });
  await expect(app.getByRole('tab', { name: t('common.tabs.Home') })).toBeVisible();
  await shoot(app, 'home-empty');
});
