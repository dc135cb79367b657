import { plainCaller } from '@nogoya/dev/testing/plainCaller.js';
import { startTurnServer } from '@nogoya/dev/testing/turnServer.js';
import { MINUTE, SECOND } from '@nogoya/rules';
import {
  chooseData,
  expectCapturing,
  expectConnection,
  expectFlowing,
  expectReleased,
  floatingCall,
  plainOptions,
  readConnection,
  startCall,
  test,
  watchMedia,
} from './support/call.js';
import { expect } from './support/fixtures.js';
import { button, pressBack, setSwitches, shown, tap } from './support/phone.js';

// The pretend phone cannot stop its pings. On a path that is really dead, the doctor gets none.
const hidePings = page =>
  page.evaluate(() => {
    const { getStats } = RTCPeerConnection.prototype;
    RTCPeerConnection.prototype.getStats = async function () {
      const report = new Map(await getStats.call(this));
      for (const entry of report.values()) if (entry.type === 'transport') entry.bytesReceived = 0;
      return report;
    };
  });

test('a call survives a restart by the patient, by the doctor, and by both at once', async ({
  app,
  desk,
}) => {
  await hidePings(desk);
  await startCall(app, desk);

  async function expectRestart(cause) {
    const before = await readConnection(app);
    await cause();
    await expect.poll(async () => (await readConnection(app)).iceName).not.toBe(before.iceName);
    await expectFlowing([app, desk]);
    await expectConnection(app, { count: before.count });
    await expect(shown(app, 'Reconnecting')).toHaveCount(0);
  }

  await expectRestart(() => setSwitches(app, { networkType: 'wifi' }));
  await expectRestart(() => tap(desk, 'Reconnect'));
  // The doctor's offer is still unanswered when the patient comes back with one of their own.
  await expectRestart(async () => {
    await setSwitches(app, { online: false });
    await expect(shown(app, 'Reconnecting')).toBeVisible();
    await tap(desk, 'Reconnect');
    await setSwitches(app, { online: true });
  });
});

test('a lost call can be rejoined with its mute and its time, until the consultation ends', async ({
  appointment,
  app,
  desk,
}) => {
  async function expectStillOff() {
    await expectFlowing([app]);
    await expectCapturing(app, []);
    expect(new Set(await app.evaluate(() => window.seen.attached))).toEqual(new Set([false]));
    for (const name of ['Mic', 'Camera']) {
      await expect(app.getByRole('switch', { name })).not.toBeChecked();
    }
  }

  await app.clock.install();
  await startCall(app, desk);
  await tap(app, 'Mic', 'switch');
  await tap(app, 'Flip camera');
  await tap(app, 'Camera', 'switch');
  await app.evaluate(() => (window.seen.attached = []));

  await setSwitches(app, { online: false });
  await expect(shown(app, 'Reconnecting')).toBeVisible();
  await app.clock.fastForward(30 * SECOND);
  await expect(shown(app, 'The call dropped')).toBeVisible();
  await expect(shown(app, 'Switch to chat')).toBeVisible();
  await expectReleased(app);

  await setSwitches(app, { online: true, microphone: false });
  await tap(app, 'Rejoin');
  await expect(shown(app, 'The doctor cannot hear you')).toBeVisible();
  await expect(shown(desk, 'The patient hung up.')).toHaveCount(0);
  await tap(app, 'Open Settings');
  await setSwitches(app, { microphone: true, inFront: true });
  await expectStillOff();

  await expect(shown(app, 'Good network')).toBeVisible();
  await app.clock.fastForward('02:00');
  await expect(shown(app, /^2:\d\d · /)).toBeVisible();
  await expectFlowing([app]);
  await app.reload();
  await watchMedia(app);
  await tap(app, 'Join');
  await expectStillOff();
  await expect(shown(app, /^2:\d\d · /)).toBeVisible();

  await pressBack(app);
  await setSwitches(app, { online: false });
  await expect(floatingCall(app)).toHaveAccessibleName(/Reconnecting/);
  await app.clock.fastForward(30 * SECOND);
  await expect(floatingCall(app)).toHaveAccessibleName(/Call dropped/);
  await appointment.doctor.post(`/clinic/appointments/${appointment.id}/complete`);
  await setSwitches(app, { online: true });
  await expect(floatingCall(app)).toHaveCount(0);
});

test('a call goes through coturn alone, with the credentials of the join response', async ({
  world,
  app,
  desk,
}) => {
  const turn = await startTurnServer();
  try {
    world.newContext().settings.turn = { urls: [turn.env.TURN_URLS], secret: turn.env.TURN_SECRET };
    for (const page of [app, desk]) await watchMedia(page, { iceTransportPolicy: 'relay' });
    await startCall(app, desk);
    for (const page of [app, desk]) await expectConnection(page, { path: 'relay' });
  } finally {
    await turn.close();
  }
});

test('a console with an untouched RTCPeerConnection holds a call, and obeys Sound only', async ({
  world,
  app,
  desk,
  appointment,
}) => {
  await desk.evaluateHandle(plainCaller, await plainOptions(world, appointment));
  await tap(app, 'Answer');
  await expectFlowing([app, desk]);

  await tap(app, 'Picture and data');
  await chooseData(app, 'Sound only');
  await expectConnection(desk, { sendsVideo: false });
  await chooseData(app, 'Video');
  await tap(app, 'Close');
  await expectFlowing([app, desk]);
  await expect(app.getByRole('img', { name: 'The doctor’s picture' })).toBeVisible();
});

test('a cut during Show offers the chat, and the doctor hears of her choice even after a kill', async ({
  app,
  desk,
}) => {
  await startCall(app, desk);
  await tap(app, 'Show');
  await setSwitches(app, { online: false });
  await tap(app, 'Switch to chat');
  await expect(app.getByRole('textbox')).toBeVisible();

  await app.reload();
  await setSwitches(app, { online: true });
  await expect(shown(desk, 'The patient switched to chat.')).toBeVisible();
});

test('her switch to chat reaches the doctor though her socket had died unnoticed', async ({
  app,
  desk,
}) => {
  await tap(desk, 'Join the call');
  await expect(button(app, 'Write to the doctor')).toBeVisible();
  await app.evaluate(() => {
    WebSocket.prototype.send = function () {
      this.send = this.onmessage = () => {};
      delete WebSocket.prototype.send;
    };
  });
  await tap(app, 'Write to the doctor');
  await expect(shown(desk, 'The patient switched to chat.')).toBeVisible({ timeout: MINUTE });
});
