import { makePdf, postDocument } from '@nogoya/dev/testing/files.js';
import { MINUTE } from '@nogoya/rules';
import {
  doctorWrites,
  drag,
  expectCapturing,
  expectConnection,
  expectFlowing,
  floatingCall,
  readConnection,
  startCall,
  test,
} from './support/call.js';
import { expect } from './support/fixtures.js';
import { pressBack, shown, tap } from './support/phone.js';
import { composer } from './support/thread.js';

function frameOf(video) {
  const canvas = document.createElement('canvas');
  canvas.getContext('2d').drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL();
}

async function expectClearOf(app, target) {
  const isOver = async () => {
    const [a, b] = [await floatingCall(app).boundingBox(), await target.boundingBox()];
    return (
      a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height
    );
  };
  await expect.poll(isOver).toBe(false);
}

test('the call follows her over every tab, the thread and a document', async ({
  app,
  desk,
  appointment,
}) => {
  await postDocument(appointment.patient, makePdf(), { title: 'Blood count' });
  await startCall(app, desk);
  await doctorWrites(appointment, 'Open your results');
  await app.getByRole('button', { name: 'Dr Aminata Koné writes Open your results' }).click();
  await drag(floatingCall(app), 300, 740);
  await expectClearOf(app, composer(app));

  await pressBack(app);
  const mainButton = app.getByRole('button', { name: 'Back to the call' });
  await drag(floatingCall(app), 30, (await mainButton.boundingBox()).y);
  await expectClearOf(app, mainButton);
  await expect.poll(async () => (await floatingCall(app).boundingBox()).x).toBe(12);
  await drag(floatingCall(app), 300, 740);
  for (const tab of await app.getByRole('tab').all()) {
    await tab.click();
    await expectClearOf(app, app.getByRole('tablist').last());
  }

  await tap(app, 'Record', 'tab');
  await app.getByRole('button', { name: /Blood count/ }).click();
  await expectClearOf(app, shown(app, 'Page 1 of 1'));
  await expectCapturing(app, ['audio', 'video']);
  for (const picture of [
    floatingCall(app).locator('video').first(),
    desk.getByLabel('Patient’s picture'),
  ]) {
    const before = await picture.evaluate(frameOf);
    await expect.poll(() => picture.evaluate(frameOf)).not.toBe(before);
  }
  await floatingCall(app).click();
  await expect(shown(app, 'This call is not recorded')).toBeVisible();
});

test('Show sends detail, and takes a photo with no gap in the sound', async ({
  app,
  desk,
  appointment,
}) => {
  await startCall(app, desk);
  const { count } = await readConnection(desk);
  await tap(app, 'Show');
  await expectConnection(desk, { height: 720 });

  const gap = await desk.evaluateHandle(() => {
    const longest = { ms: 0 };
    const voice = window.seen.connections
      .at(-1)
      .getReceivers()
      .find(({ track }) => track.kind === 'audio');
    let last;
    setInterval(() => {
      const [{ rtpTimestamp }] = voice.getSynchronizationSources();
      if (rtpTimestamp !== last?.rtpTimestamp) last = { rtpTimestamp, at: performance.now() };
      longest.ms = Math.max(longest.ms, performance.now() - last.at);
    }, 20);
    return longest;
  });
  await tap(app, 'Take a sharp photo');
  await tap(app, 'Send');
  await expect(shown(app, 'This call is not recorded')).toBeVisible();
  await expectConnection(desk, { height: 360, count });
  await expectCapturing(app, ['audio', 'video']);
  // A voice that says nothing sends a packet every 400 ms.
  expect((await gap.jsonValue()).ms).toBeLessThan(1000);

  const messages = async () =>
    (await appointment.doctor.get(`/appointments/${appointment.id}/messages`)).body.items;
  // During a call an upload goes in small slices, and a busy machine looks like a slow link.
  await expect
    .poll(messages, { timeout: MINUTE })
    .toMatchObject([{ attachment: { width: 1280, height: 720 } }]);
});

test('Join on another appointment asks before it ends the call', async ({
  app,
  desk,
  world,
  appointment,
  jump,
}) => {
  const next = await world.appointment({ patient: appointment.patient, startsInMs: 18 * MINUTE });
  await startCall(app, desk);
  await pressBack(app);
  await jump(14 * MINUTE);
  await tap(app, 'Visits', 'tab');
  await tap(app, 'Join');
  await tap(app, 'Stay in this call');
  await expectFlowing([app, desk]);

  await tap(app, 'Shrink the call');
  await tap(app, 'Join');
  await tap(app, 'Leave and join the other');
  await expect(shown(desk, 'The patient hung up.')).toBeVisible();
  await expect
    .poll(() =>
      world.db
        .selectFrom('callSeats')
        .select('appointmentId')
        .where('role', '=', 'patient')
        .execute(),
    )
    .toEqual([{ appointmentId: next.id }]);
});
