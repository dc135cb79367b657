import { scene } from '../support/scenes.js';
import { requireVersion } from '../support/update.js';

scene('An app that is too old', async ({ world, openApp, shoot, t }) => {
  requireVersion(world, '99.0.0');
  await shoot(await openApp({ patient: await world.patient() }), 'update', /\+225/);
  await shoot(await openApp(), 'update-signed-out', t('update.why'));
});
