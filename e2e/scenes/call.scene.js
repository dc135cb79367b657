import { HOUR, MINUTE, SECOND } from '@nogoya/rules';
import { expectConnection, removeWebcam, watchMedia } from '../support/call.js';
import { expect } from '../support/fixtures.js';
import { pressBack, setSwitches, shown, tap } from '../support/phone.js';
import { scene } from '../support/scenes.js';

const shooter = (app, shoot, t) => async (name, key) => {
  await expect(shown(app, t(key)).first()).toBeVisible();
  await shoot(app, `call-${name}`);
};

scene('A video consultation', async ({ world, openApp, openDoctorPage, jump, shoot, t }) => {
  const appointment = await world.appointment({ startsInMs: 4 * MINUTE });
  const app = await openApp({ patient: appointment.patient, switches: { camera: false } });
  const desk = await openDoctorPage(appointment);
  const shootAt = shooter(app, shoot, t);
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
  await shootAt('waiting', 'call.check.camera.ready');
  await jump(15 * MINUTE);
  await shootAt('waiting-late', 'call.waiting.news.lateRefund');

  await tap(desk, 'Join the call');
  await expectConnection(app, { height: 360 });
  await expect(shown(app, /^0:0[3-9] /)).toBeVisible();
  await shootAt('live', 'call.quality.good');
  await tap(app, t('call.options.title'));
  await shootAt('options', 'call.options.whole.title');
  await tap(app, t('common.close'));
  await tap(app, t('call.control.chat'));
  await shootAt('bar', 'call.bar.back');
  await tap(app, t('call.bar.back'));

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
  await pressBack(app);
  await shootAt('leaving', 'call.leave.text');
  await tap(app, t('call.leave.stay'));

  await setSwitches(app, { online: false });
  await shootAt('reconnecting', 'call.stage.reconnecting.title');
  await app.clock.fastForward(30 * SECOND);
  await shootAt('lost', 'call.after.lost.title');
  await appointment.doctor.post(`/clinic/appointments/${appointment.id}/complete`);
  await setSwitches(app, { online: true });
  await shootAt('completed', 'call.after.completed.title');
});

scene('The test before a call', async ({ world, openApp, shoot, t }) => {
  const { patient } = await world.appointment({ startsInMs: HOUR / 2 });
  const app = await openApp({ patient });
  await removeWebcam(app);
  await tap(app, t('home.next.DeviceCheck'));
  await shooter(app, shoot, t)('check', 'call.check.camera.ready');
});
