import { MINUTE, RING_MS } from '@nogoya/rules';
import {
  doctorWrites,
  expectCapturing,
  expectFlowing,
  floatingCall,
  readConnection,
  test,
} from './support/call.js';
import { expect } from './support/fixtures.js';
import { pressBack, readSwitches, setSwitches, shown, tap } from './support/phone.js';
import { composer } from './support/thread.js';

const expectPhone = (app, switches) => expect.poll(() => readSwitches(app)).toMatchObject(switches);
const statusOf = async ({ id, patient }) => (await patient.get(`/appointments/${id}`)).body.status;
const ringOf = app => app.getByRole('dialog', { name: 'The doctor is here' });

test('every phone rings on any screen, for 45 seconds or until one answers', async ({
  app,
  desk,
  openApp,
  appointment,
}) => {
  const other = await openApp({
    patient: appointment.patient,
    language: 'en',
    switches: { silent: true },
  });
  await tap(other, 'Record', 'tab');
  await app.clock.install();
  await tap(desk, 'Join the call');
  await expect(ringOf(app)).toContainText('Dr Aminata Koné is waiting for you');
  await expectPhone(app, { ringing: true });
  await expect(shown(desk, 'The patient’s phone is ringing.')).toBeVisible();

  await app.clock.fastForward(RING_MS);
  await expectPhone(app, { ringing: false });
  await expect(app.locator('#app').getByText('The doctor is waiting')).toBeVisible();
  await expect(shown(desk, 'The patient did not answer.')).toBeVisible();

  await expect(ringOf(other)).toBeVisible();
  await expectPhone(other, { ringing: false });
  await tap(other, 'Write to the doctor');
  await expect(composer(other)).toBeVisible();
  await expect(shown(desk, 'The patient switched to chat.')).toBeVisible();
  expect(await statusOf(appointment)).toBe('confirmed');

  await composer(other).fill('Half a word');
  await tap(desk, 'Hang up');
  await tap(desk, 'Join the call');
  await expect(ringOf(other)).toBeVisible();
  await tap(app, 'Answer without picture');
  await expectFlowing([app]);
  await expectCapturing(app, ['audio']);
  await expect(composer(other)).toHaveValue('Half a word');
});

test('a waiting room that is shrunk or in the background sends nothing until she answers', async ({
  app,
  desk,
  appointment,
}) => {
  async function expectOnlyRinging() {
    const { count } = await readConnection(desk);
    await tap(desk, 'Join the call');
    await expect(shown(desk, 'The patient’s phone is ringing.')).toBeVisible();
    await expectPhone(app, { ringing: true });
    await expectCapturing(app, []);
    expect(await readConnection(desk)).toMatchObject({ count });
  }

  await tap(app, 'Join');
  await expect(shown(desk, 'The patient is waiting.')).toBeVisible();
  await pressBack(app);
  await expect(floatingCall(app)).toBeVisible();
  await expectOnlyRinging();
  await tap(app, 'Not now');
  expect(await statusOf(appointment)).toBe('confirmed');
  await floatingCall(app).click();
  await tap(app, 'Answer');
  await expectFlowing([app, desk]);
  await expectPhone(app, { ringing: false, audioRoute: 'SPEAKER_PHONE' });
  expect(await statusOf(appointment)).toBe('in_progress');

  await tap(desk, 'Hang up');
  await expect(shown(app, 'The doctor has left the call')).toBeVisible();
  await setSwitches(app, { inFront: false });
  await expectOnlyRinging();
  await setSwitches(app, { inFront: true });
  await tap(app, 'Answer');
  await expectFlowing([app, desk]);

  await tap(desk, 'Hang up');
  await expect(shown(app, 'The doctor has left the call')).toBeVisible();
  await pressBack(app);
  await expectOnlyRinging();
  await tap(app, 'Leave the waiting room');
  await expect(floatingCall(app)).toBeHidden();
  await expectPhone(app, { ringing: false, screenKeptOn: false });
});

test('over the lock, the ring names nobody and opens the call alone', async ({
  app,
  desk,
  appointment,
}) => {
  const pinPad = app.getByRole('heading', { name: 'Enter your Nogoya PIN' });
  const call = app.getByRole('dialog', { name: 'Video consultation' });
  async function typePin() {
    for (const digit of '2580') await tap(app, digit);
  }
  async function stayAway() {
    await setSwitches(app, { inFront: false });
    await app.clock.setSystemTime((await app.evaluate(() => Date.now())) + 3 * MINUTE);
    await setSwitches(app, { inFront: true });
  }

  await app.clock.install();
  await tap(app, 'Choose a PIN');
  await typePin();
  await typePin();
  await tap(app, 'Join');
  await expect(shown(desk, 'The patient is waiting.')).toBeVisible();
  await stayAway();
  await expect(pinPad).toBeVisible();

  await tap(desk, 'Join the call');
  await expect(ringOf(app)).toContainText('Your doctor is waiting for you');
  await tap(app, 'Answer');
  await doctorWrites(appointment, 'Is it the left arm?');
  await expectFlowing([app, desk]);
  await expect(call).not.toContainText(/Koné|left arm/);

  await pressBack(app);
  await expect(pinPad).toBeVisible();
  await expectCapturing(app, ['audio']);
  await tap(app, 'Back to the call');
  await app.getByRole('button', { name: /^Messages/ }).click();
  await typePin();
  await expect(composer(app)).toBeVisible();

  await stayAway();
  await expect(pinPad).toBeVisible();
  await typePin();
  await floatingCall(app).click();
  await stayAway();
  await expect(call).toContainText('Your doctor');
  await expectFlowing([app, desk]);
});
