import { bookingsIn } from '@nogoya/dev/testing/bookings.js';
import { conclude, DRUG } from '@nogoya/dev/testing/history.js';
import { HOUR, MINUTE, SECOND } from '@nogoya/rules';
import { doctorWrites, expectConnection, removeWebcam, watchMedia } from '../support/call.js';
import { expect } from '../support/fixtures.js';
import { pressBack, setSwitches, shown, tap } from '../support/phone.js';
import { scene } from '../support/scenes.js';

const shooter = (app, shoot, t) => async (name, key) => {
  await expect(shown(app, t(key)).first()).toBeVisible();
  await shoot(app, `call-${name}`);
};

// The call is the one part that must fit with no scrolling, so it is shot on the shortest phone.
const shorten = app =>
  app.viewportSize().width === 320 && app.setViewportSize({ width: 320, height: 568 });

scene('A video consultation', async ({ world, openApp, openDoctorPage, jump, shoot, t }) => {
  const appointment = await world.appointment({ startsInMs: 4 * MINUTE });
  const app = await openApp({ patient: appointment.patient, switches: { camera: false } });
  const desk = await openDoctorPage(appointment);
  const shootAt = shooter(app, shoot, t);
  const expand = () => app.getByRole('button', { name: t('call.expand', { state: '' }) }).click();
  await shorten(app);
  await app.clock.install();
  await watchMedia(app);
  await Promise.all([app, desk].map(removeWebcam));

  await tap(app, t('call.join.open'));
  await shootAt('denied', 'call.permission.without.camera');
  await setSwitches(app, { online: false });
  await shootAt('offline', 'call.obstacle.offline.hint');
  await setSwitches(app, { online: true });
  await tap(app, t('common.openSettings'));
  await setSwitches(app, { camera: true, inFront: true });
  await shootAt('waiting', 'call.check.summary.ready');
  await tap(app, t('call.check.seeMe'));
  await shootAt('waiting-mirror', 'call.check.hideMe');
  await tap(app, t('call.check.hideMe'));
  await jump(10 * MINUTE);
  await shootAt('waiting-late', 'call.waiting.late.title');
  await tap(desk, '15 min');
  await shootAt('waiting-expected', 'call.waiting.sendPhotos');
  await pressBack(app);
  await shootAt('floating-waiting', 'call.phase.waiting');

  await tap(desk, 'Join the call');
  await shootAt('ring', 'call.ring.answer');
  await tap(app, t('call.ring.ignore'));
  await shootAt('floating-rung', 'call.doctorWaiting');
  await expand();
  await tap(app, t('call.ring.answer'));
  await expectConnection(app, { height: 360 });
  await expect(shown(app, /^0:0[3-9] /)).toBeVisible();
  await shootAt('live', 'call.quality.good');
  await tap(app, t('call.options.title'));
  await shootAt('options', 'call.options.whole.title');
  await tap(app, t('common.close'));
  await doctorWrites(appointment, 'Montrez-moi son bras de près.');
  await shoot(app, 'call-message', 'Montrez-moi');
  await tap(app, t('call.control.show'));
  await shootAt('show', 'call.show.shoot');
  await pressBack(app);
  await app.getByRole('button', { name: 'Montrez-moi' }).click();
  await expect(app.getByRole('textbox')).toBeVisible();
  await expect
    .poll(() => appointment.patient.get('/threads'))
    .toMatchObject({ body: { unreadCount: 0 } });
  await shoot(app, 'call-floating');
  await expand();

  await setSwitches(app, { playsMusic: true });
  await shootAt('interrupted', 'call.resume');
  await tap(app, t('call.resume'));
  await tap(desk, 'Mute');
  await tap(desk, 'Camera off');
  await tap(app, t('call.control.microphone'), 'switch');
  await shootAt('voice', 'call.stage.farCameraOff.title');
  // From here on, the doctor's page gives a weak link as the reason for its camera.
  await desk.evaluate(() => {
    const { send } = WebSocket.prototype;
    WebSocket.prototype.send = function (frame) {
      send.call(this, frame.replace('"camera":"off"', '"camera":"weak_link"'));
    };
  });
  await tap(desk, 'Unmute');
  await shootAt('weak-link', 'call.stage.weakLink.title');

  await setSwitches(app, { online: false });
  await shootAt('reconnecting', 'call.stage.reconnecting.title');
  await app.clock.fastForward(30 * SECOND);
  await shootAt('lost', 'call.after.lost.title');
  await appointment.doctor.post(`/clinic/appointments/${appointment.id}/complete`);
  await setSwitches(app, { online: true });
  await shootAt('completed', 'call.after.completed.title');
  await conclude(appointment);
  await appointment.doctor.post(`/clinic/appointments/${appointment.id}/prescriptions`, {
    items: [DRUG],
  });
  await shootAt('results', 'conclusion.seePrescription');
});

scene('A call whose doctor never comes', async ({ world, openApp, jump, shoot, t }) => {
  const { patient } = await bookingsIn(world).paid({ startsInMs: HOUR / 2 });
  const app = await openApp({ patient });
  const shootAt = shooter(app, shoot, t);
  await shorten(app);
  await removeWebcam(app);
  await tap(app, t('home.next.DeviceCheck'));
  await shootAt('check', 'call.check.camera.ready');
  await jump(HOUR / 2);
  await tap(app, t('call.join.open'));
  await expect(shown(app, t('call.waiting.room'))).toBeVisible();
  await jump(31 * MINUTE);
  await shootAt('not-held', 'appointments.refund.amount');
});
