import { MINUTE } from '@nogoya/rules';
import {
  expectCapturing,
  expectConnection,
  expectFlowing,
  expectReleased,
  removeWebcam,
  startCall,
  test,
} from './support/call.js';
import { expect } from './support/fixtures.js';
import { pressBack, readSwitches, setSwitches, shown, tap } from './support/phone.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('acceptance check 7: A confirmed video appointment starting in 3 minutes: tap Join. The call opens, and no recording control is present.', async ({
  app,
  desk,
}) => {
  await tap(app, 'Join');
  await expect(shown(app, 'Waiting for the doctor')).toBeVisible();
  await expect(shown(app, 'We can hear you')).toBeVisible();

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
  await expect(shown(app, 'The doctor’s microphone is off')).toBeVisible();
  await expect(shown(app, 'The doctor’s camera is off')).toBeVisible();

  await tap(app, 'Hang up');
  await expect(shown(app, /^\d+\.\d\sMB$/)).toBeVisible();
  await expect(shown(desk, 'The patient hung up.')).toBeVisible();
  await expectReleased(app);
});

test('acceptance check 8: Camera permission denied: tap Join. An explanation appears with Open Settings and Switch to chat.', async ({
  app,
  world,
}) => {
  await setSwitches(app, { camera: false });
  await tap(app, 'Join');
  await expect(shown(app, 'The doctor cannot see you')).toBeVisible();
  await expect(button(app, 'Switch to chat')).toBeVisible();
  await expect
    .poll(() => world.db.selectFrom('appointments').select('joinAttemptedAt').execute())
    .toEqual([{ joinAttemptedAt: expect.any(Date) }]);

  await tap(app, 'Open Settings');
  expect(await readSwitches(app)).toMatchObject({ opened: 'app-settings:' });
  await setSwitches(app, { camera: true, inFront: true });
  await expect(shown(app, 'Waiting for the doctor')).toBeVisible();
});

test('with the camera denied, a patient can switch to chat or go on by sound', async ({
  app,
  desk,
}) => {
  await setSwitches(app, { camera: false });
  await tap(app, 'Join');
  await tap(desk, 'Join the call');
  await expect(shown(desk, 'Waiting for the patient.')).toBeVisible();
  await tap(app, 'Switch to chat');
  await expect(app.getByRole('textbox')).toBeVisible();
  await expect(shown(desk, 'The patient switched to chat.')).toBeVisible();

  await pressBack(app);
  await tap(app, 'Join');
  await tap(app, 'Continue with sound only');
  await expectFlowing([app]);
  await expectFlowing([desk], ['sound']);
  await expectCapturing(app, ['audio']);
});

test('a computer with no webcam still gets a live call', async ({ app, desk }) => {
  await Promise.all([app, desk].map(removeWebcam));
  await startCall(app, desk);
  await expect(app.getByRole('img', { name: 'The doctor’s picture' })).toBeVisible();
});

test('Save my data and Sound only also hold back what the doctor sends', async ({ app, desk }) => {
  await tap(app, 'Join');
  const estimate = async () => Number((await shown(app, /MB for 15/).innerText()).match(/\d+/)[0]);
  const usual = await estimate();
  await app.getByRole('switch', { name: 'Save my data' }).click();
  await expect.poll(estimate).toBeLessThan(usual / 2);

  await tap(desk, 'Join the call');
  for (const page of [app, desk]) await expectConnection(page, { height: 180 });

  await tap(app, 'Picture and data');
  await app.getByRole('switch', { name: 'Sound only' }).click();
  for (const page of [app, desk]) await expectConnection(page, { sendsVideo: false });
  await expectFlowing([app, desk], ['sound']);

  await app.getByRole('switch', { name: 'Sound only' }).click();
  await expectFlowing([app, desk]);
});

test('the call goes on under the chat, in the background and after a phone call', async ({
  app,
  desk,
}) => {
  await startCall(app, desk);

  await tap(app, 'Chat');
  await expect(app.getByRole('textbox')).toBeVisible();
  await expectCapturing(app, ['audio']);
  await expectFlowing([app, desk], ['sound']);
  await tap(app, 'Back to the call');
  await expectCapturing(app, ['audio', 'video']);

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

  await tap(app, 'Mic', 'switch');
  await setSwitches(app, { onPhoneCall: true });
  await setSwitches(app, { onPhoneCall: false });
  await expect(shown(desk, 'Patient muted')).toBeVisible();
  await expectCapturing(app, ['video']);
});

test('sound uses the loudspeaker or a headset, and only the front camera is mirrored', async ({
  app,
}) => {
  const expectRoute = audioRoute =>
    expect.poll(() => readSwitches(app)).toMatchObject({ audioRoute });
  await tap(app, 'Join');
  await expectRoute('SPEAKER_PHONE');
  await tap(app, 'Loudspeaker', 'switch');
  await expectRoute('EARPIECE');
  await setSwitches(app, { headset: true });
  await expectRoute('WIRED_HEADSET');
  await setSwitches(app, { headset: false });
  await expectRoute('SPEAKER_PHONE');

  const picture = app.getByRole('img', { name: 'Your picture' }).locator('video');
  await expect(picture).toHaveCSS('scale', '-1 1');
  await tap(app, 'Flip');
  await expect(picture).toHaveCSS('scale', 'none');
});

test('Back, and the doctor ending the consultation, each release the phone', async ({
  app,
  desk,
  appointment,
}) => {
  await startCall(app, desk);
  await pressBack(app);
  await tap(app, 'Leave the call');
  await expectReleased(app);

  await tap(app, 'Rejoin');
  await expectFlowing([app, desk]);
  await appointment.doctor.post(`/clinic/appointments/${appointment.id}/complete`);
  await expect(shown(app, 'Consultation completed')).toBeVisible();
  await expectReleased(app);
});

test('leaving while the camera opens, and being signed out, each release the phone', async ({
  app,
  appointment,
}) => {
  await app.evaluate(() => void (window.seen.opening = new Promise(go => (window.finish = go))));
  await tap(app, 'Join');
  await expectCapturing(app, ['audio', 'video']);
  await tap(app, 'Hang up');
  await app.evaluate(() => window.finish());
  await expectReleased(app);

  await tap(app, 'Join');
  await expect(shown(app, 'Ready', { exact: true })).toBeVisible();
  const { refreshToken } = await appointment.patient.tokens();
  await appointment.patient.post('/auth/sign-out', { refreshToken });
  await expectReleased(app);
});

test('a patient whose doctor is ten minutes late reads about the refund', async ({ app, jump }) => {
  await tap(app, 'Join');
  await expect(shown(app, 'Waiting for the doctor')).toBeVisible();
  await expect(shown(app, 'full refund')).toHaveCount(0);
  await jump(13 * MINUTE);
  await expect(shown(app, 'If they do not come, you get a full refund.')).toBeVisible();
});

test('before its time or offline, Join says why, and chat is offered', async ({
  world,
  openApp,
  jump,
}) => {
  const { patient } = await world.appointment({ startsInMs: 20 * MINUTE });
  const app = await openApp({ patient, language: 'en', switches: { camera: false } });
  await tap(app, 'Visits', 'tab');
  await shown(app, 'Dr Aminata Koné').click();
  await expect(app.getByRole('button', { name: /^Join from 09:1\d$/ })).toBeDisabled();

  await jump(15 * MINUTE);
  await tap(app, 'Join');
  await setSwitches(app, { online: false });
  await expect(shown(app, 'Video needs a connection.')).toBeVisible();
  await expect(button(app, 'Switch to chat')).toBeVisible();
  await pressBack(app);
  await expect(button(app, 'No video while offline')).toBeDisabled();
  await expect(button(app, 'Open chat')).toBeVisible();
});

test('the self view can be dragged, and a photo is taken with the call still on', async ({
  app,
  desk,
}) => {
  await startCall(app, desk);
  const selfView = button(app, 'Move your picture');
  await selfView.hover();
  await app.mouse.down();
  await app.mouse.move(60, 560, { steps: 8 });
  await app.mouse.up();
  await expect.poll(async () => (await selfView.boundingBox()).x).toBe(16);

  await tap(app, 'Send the doctor a photo');
  await expect(shown(desk, 'Patient’s camera paused')).toBeVisible();
  await expectFlowing([app, desk], ['sound']);
  await tap(app, 'Take the photo');
  await tap(app, 'Send');
  await tap(app, 'Back to the call');
  await expectFlowing([app, desk]);
});
