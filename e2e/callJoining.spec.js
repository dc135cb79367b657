import { bookingsIn } from '@nogoya/dev/testing/bookings.js';
import { MINUTE } from '@nogoya/rules';
import {
  chooseData,
  expectCapturing,
  expectFlowing,
  expectReleased,
  test,
  watchMedia,
} from './support/call.js';
import { expect } from './support/fixtures.js';
import { button, pressBack, readSwitches, setSwitches, shown, tap } from './support/phone.js';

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

test('a patient reads of a delay, of the time of her refund, then of the refund', async ({
  world,
  openApp,
  openDoctorPage,
  jump,
}) => {
  const booking = await bookingsIn(world).paid({ startsInMs: 20 * MINUTE });
  const app = await openApp({ patient: booking.patient, language: 'en' });
  await watchMedia(app);
  await tap(await openDoctorPage(booking), '15 min');
  await expect(shown(app, 'running late, and expected at 09:35')).toBeVisible();
  await jump(20 * MINUTE);
  await tap(app, 'Join');
  await expect(shown(app, 'Dr Aminata Koné is expected at 09:35')).toBeVisible();
  await expect(shown(app, 'No doctor by 09:50 means a full refund.')).toBeVisible();

  await jump(31 * MINUTE);
  await expect(shown(app, 'The doctor could not attend. Refund')).toBeVisible();
  await expectReleased(app);
  await tap(app, 'Book again');
  await expect(app.getByRole('heading', { name: 'Dr Aminata Koné' })).toBeVisible();
});

test('the device check names a camera that gives no frames, and leads to the call', async ({
  world,
  openApp,
  jump,
}) => {
  const { patient } = await world.appointment({ startsInMs: 20 * MINUTE });
  const app = await openApp({ patient, language: 'en' });
  await app.evaluate(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async () => {
      const stream = await open({ audio: true });
      stream.addTrack(document.createElement('canvas').captureStream(0).getTracks()[0]);
      return stream;
    };
  });
  await tap(app, 'Test camera and mic');
  await expect(shown(app, 'No picture', { exact: true })).toBeVisible();
  await expect(shown(app, 'Today at 09:20', { exact: true })).toBeVisible();
  await chooseData(app, 'Sound only');

  await jump(15 * MINUTE);
  await tap(app, 'Join');
  await expect(shown(app, 'Waiting for the doctor')).toBeVisible();
  await app.reload();
  await tap(app, 'Join');
  await expect(app.getByRole('radio', { name: 'Sound only' })).toBeChecked();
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
