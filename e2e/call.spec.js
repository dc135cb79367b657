import { conclude, DRUG } from '@nogoya/dev/testing/history.js';
import {
  chooseData,
  drag,
  expectCapturing,
  expectConnection,
  expectFlowing,
  expectReleased,
  removeWebcam,
  startCall,
  test,
} from './support/call.js';
import { expect } from './support/fixtures.js';
import { button, readSwitches, setSwitches, shown, tap } from './support/phone.js';

test('acceptance check 7: A confirmed video appointment starting in 3 minutes: tap Join. The call opens, and no recording control is present.', async ({
  app,
  desk,
}) => {
  await tap(app, 'Join');
  await expect(shown(app, 'Waiting for the doctor')).toBeVisible();
  await expect(shown(app, 'Mic, camera and network ready')).toBeVisible();

  await tap(desk, 'Join the call');
  await expectFlowing([app, desk]);
  await expect(app.getByRole('img', { name: 'The doctor’s picture' })).toBeVisible();
  await expect(shown(app, 'This call is not recorded')).toBeVisible();
  for (const role of ['button', 'switch']) {
    await expect(app.getByRole(role, { name: /record/i })).toHaveCount(0);
  }
  expect(await readSwitches(app)).toMatchObject({ captureBlocked: true });

  await tap(desk, 'Mute');
  await tap(desk, 'Camera off');
  await expect(shown(app, 'The doctor’s mic is off')).toBeVisible();
  await expect(shown(app, 'The doctor’s camera is off')).toBeVisible();

  await tap(app, 'Leave');
  await expect(shown(app, /\d\.\d\sMB of data/)).toBeVisible();
  await expect(shown(desk, 'The patient hung up.')).toBeVisible();
  await expectReleased(app);
});

test('a computer with no webcam still gets a live call', async ({ app, desk }) => {
  await Promise.all([app, desk].map(removeWebcam));
  await startCall(app, desk);
  await expect(app.getByRole('img', { name: 'The doctor’s picture' })).toBeVisible();
});

test('Save my data and Sound only also hold back what the doctor sends', async ({ app, desk }) => {
  await tap(app, 'Join');
  const estimate = async name =>
    Number((await app.getByRole('radio', { name }).innerText()).match(/\d+/)[0]);
  expect(await estimate('Save my data')).toBeLessThan((await estimate('Video')) / 2);
  await chooseData(app, 'Save my data');

  await tap(desk, 'Join the call');
  for (const page of [app, desk]) await expectConnection(page, { height: 180 });

  await tap(app, 'Picture and data');
  await chooseData(app, 'Sound only');
  for (const page of [app, desk]) await expectConnection(page, { sendsVideo: false });
  await expectFlowing([app, desk], ['sound']);

  await chooseData(app, 'Video');
  await expectFlowing([app, desk]);
});

test('the call goes on in the background and after a phone call or music', async ({
  app,
  desk,
}) => {
  await startCall(app, desk);

  await setSwitches(app, { inFront: false });
  await expect(shown(desk, 'Patient’s camera paused')).toBeVisible();
  await expectCapturing(app, ['audio']);
  expect(await app.evaluate(() => window.tray.getState().service)).toBeTruthy();
  await setSwitches(app, { inFront: true });

  await setSwitches(app, { onPhoneCall: true });
  await expect(shown(desk, 'Patient on a phone call')).toBeVisible();
  await expectCapturing(app, []);
  await setSwitches(app, { onPhoneCall: false });
  await expectCapturing(app, ['audio', 'video']);

  await tap(app, 'Show');
  await setSwitches(app, { playsMusic: true });
  await expectCapturing(app, []);
  await tap(app, 'Resume the consultation');
  await expectCapturing(app, ['audio', 'video']);

  await tap(app, 'Mic', 'switch');
  await setSwitches(app, { onPhoneCall: true });
  await setSwitches(app, { onPhoneCall: false });
  await expect(shown(desk, 'Patient muted')).toBeVisible();
  await expectCapturing(app, ['video']);
});

test('sound uses the loudspeaker or a headset, and only the front camera is mirrored', async ({
  app,
  desk,
}) => {
  const expectRoute = audioRoute =>
    expect.poll(() => readSwitches(app)).toMatchObject({ audioRoute });
  await startCall(app, desk);
  await expectRoute('SPEAKER_PHONE');
  await tap(app, 'Loudspeaker', 'switch');
  await expectRoute('EARPIECE');
  await setSwitches(app, { headset: true });
  await expectRoute('WIRED_HEADSET');
  await setSwitches(app, { headset: false });
  await expectRoute('SPEAKER_PHONE');

  const picture = app.getByRole('img', { name: 'Your picture' }).locator('video');
  await expect(picture).toHaveCSS('scale', '-1 1');
  await tap(app, 'Flip camera');
  await expect(picture).toHaveCSS('scale', 'none');

  const selfView = button(app, 'Move your picture');
  await drag(selfView, 60, 560);
  await expect.poll(async () => (await selfView.boundingBox()).x).toBe(12);
});

test('the end of the consultation releases the phone, and leads to what the doctor then sends', async ({
  app,
  desk,
  appointment,
}) => {
  const clinic = `/clinic/appointments/${appointment.id}`;
  await startCall(app, desk);
  await appointment.doctor.post(`${clinic}/complete`);
  await expect(shown(app, 'Consultation completed')).toBeVisible();
  await expectReleased(app);

  await conclude(appointment, { advice: 'Drink often.' });
  await expect(shown(app, 'Drink often.')).toBeVisible();
  await appointment.doctor.post(`${clinic}/prescriptions`, { items: [DRUG] });
  await tap(app, 'See my prescription');
  await expect(shown(app, 'Verification code')).toBeVisible();
});

test('leaving while the camera opens, and being signed out, each release the phone', async ({
  app,
  appointment,
}) => {
  await app.evaluate(() => void (window.seen.opening = new Promise(go => (window.finish = go))));
  await tap(app, 'Join');
  await expectCapturing(app, ['audio', 'video']);
  await tap(app, 'Leave');
  await app.evaluate(() => window.finish());
  await expectReleased(app);

  await tap(app, 'Join');
  await expectCapturing(app, ['audio', 'video']);
  const { refreshToken } = await appointment.patient.tokens();
  await appointment.patient.post('/auth/sign-out', { refreshToken });
  await expectReleased(app);
});
