import { openInFirefox } from '@nogoya/dev/testing/firefox.js';
import { plainCaller } from '@nogoya/dev/testing/plainCaller.js';
import { expectFlowing, plainOptions, readConnection, test, watchMedia } from './support/call.js';
import { expect } from './support/fixtures.js';
import { setSwitches, shown, tap } from './support/phone.js';

test('a doctor on Firefox hears and is heard after the patient’s address changes', async ({
  world,
  app,
  appointment,
}) => {
  const desk = await openInFirefox(
    `${world.url}/preview/doctor.html?appointment=${appointment.id}`,
  );
  try {
    await watchMedia(desk);
    await desk.evaluate(plainCaller, await plainOptions(world, appointment));
    await tap(app, 'Answer');
    await expectFlowing([app, desk]);

    const { iceName } = await readConnection(app);
    await setSwitches(app, { networkType: 'wifi' });
    await expect.poll(async () => (await readConnection(app)).iceName).not.toBe(iceName);
    await expectFlowing([app, desk]);
    await expect(shown(app, 'Reconnecting')).toHaveCount(0);
  } finally {
    await desk.close();
  }
});
