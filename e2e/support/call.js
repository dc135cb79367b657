import { MINUTE } from '@nogoya/rules';
import { expect, test as base } from './fixtures.js';
import { tap } from './phone.js';

/** Notes every connection and captured track of a page, in `window.seen`. */
export const watchMedia = (page, configuration) =>
  page.evaluate(forced => {
    const seen = (window.seen = { connections: [], tracks: [], attached: [], opening: null });
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(own) {
        super({ ...own, ...forced });
        seen.connections.push(this);
      }
      addTrack(track, ...streams) {
        seen.attached.push(track.enabled);
        return super.addTrack(track, ...streams);
      }
    };
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async constraints => {
      const stream = await open(constraints);
      seen.tracks.push(...stream.getTracks());
      await seen.opening;
      return stream;
    };
  }, configuration);

export const removeWebcam = page =>
  page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('NotFoundError'));
  });

/** The state of a page's latest connection, and what it has received. */
export const readConnection = page =>
  page.evaluate(async () => {
    const connection = window.seen.connections.at(-1);
    const report = await connection?.getStats().catch(() => null);
    const entries = [...(report?.values() ?? [])];
    const find = (type, kind) => entries.find(entry => entry.type === type && entry.kind === kind);
    const pair = report?.get(find('transport')?.selectedCandidatePairId);
    return {
      count: window.seen.connections.length,
      state: `${connection?.signalingState} ${connection?.connectionState}`,
      iceName: connection?.localDescription?.sdp.match(/ice-ufrag:(\S+)/)[1],
      path: report?.get(pair?.localCandidateId)?.candidateType,
      sound: find('inbound-rtp', 'audio')?.packetsReceived ?? 0,
      picture: find('inbound-rtp', 'video')?.framesDecoded ?? 0,
      height: find('inbound-rtp', 'video')?.frameHeight,
      sendsVideo: connection
        ?.getTransceivers()
        .some(
          ({ sender, currentDirection }) =>
            sender.track?.kind === 'video' &&
            /send/.test(currentDirection) &&
            sender.getParameters().encodings[0].active,
        ),
    };
  });

export const expectConnection = (page, expected) =>
  expect.poll(() => readConnection(page)).toMatchObject(expected);

/** Waits until each page is receiving more sound and more decoded frames. */
export async function expectFlowing(pages, kinds = ['sound', 'picture']) {
  for (const page of pages) {
    let before = await readConnection(page);
    const isRising = async () => {
      const now = await readConnection(page);
      if (now.count !== before.count || kinds.some(kind => now[kind] < before[kind])) before = now;
      return now.state === 'stable connected' && kinds.every(kind => now[kind] > before[kind]);
    };
    await expect.poll(isRising, { timeout: MINUTE }).toBe(true);
  }
}

/** The kinds of the page's tracks that are capturing and switched on. */
export const expectCapturing = (page, kinds) =>
  expect
    .poll(() =>
      page.evaluate(() =>
        window.seen.tracks
          .filter(track => track.readyState === 'live' && track.enabled)
          .map(track => track.kind),
      ),
    )
    .toEqual(kinds);

/** Checks that the call holds nothing of the phone any more. */
export const expectReleased = app =>
  expect
    .poll(() =>
      app.evaluate(() => ({
        tracks: [...new Set(window.seen.tracks.map(track => track.readyState))],
        open: window.seen.connections.filter(one => one.signalingState !== 'closed').length,
        holds: [
          window.tray.getState().service,
          ...['audioRoute', 'captureBlocked', 'screenKeptOn', 'ringing'].filter(
            name => window.phone.getState()[name],
          ),
        ].filter(Boolean),
      })),
    )
    .toEqual({ tracks: ['ended'], open: 0, holds: [] });

export const test = base.extend({
  appointment: async ({ world }, provide) =>
    provide(await world.appointment({ startsInMs: 3 * MINUTE })),

  /** The patient's phone, on Home, three minutes before a video appointment. */
  async app({ openApp, appointment }, provide) {
    const app = await openApp({ patient: appointment.patient, language: 'en' });
    await watchMedia(app);
    await provide(app);
  },

  async desk({ openDoctorPage, appointment }, provide) {
    const desk = await openDoctorPage(appointment);
    await watchMedia(desk);
    await provide(desk);
  },
});

export const floatingCall = app => app.getByRole('button', { name: /^Expand the call/ });

export const chooseData = (app, name) => app.getByRole('radio', { name }).click();

export async function drag(target, x, y) {
  const { mouse } = target.page();
  await target.hover({ position: { x: 20, y: 20 } });
  await mouse.down();
  await mouse.move(x, y, { steps: 8 });
  await mouse.up();
}

export async function doctorWrites({ id, doctor }, body) {
  const socket = await doctor.socket();
  socket.send({ type: 'message', appointmentId: id, clientTempId: body, body });
  await socket.next('ack');
}

/** What `plainCaller` needs to play an appointment's doctor. */
export const plainOptions = async (world, { id, doctor }) => ({
  socketUrl: `${world.url.replace('http', 'ws')}/socket`,
  token: await doctor.token(),
  appointmentId: id,
  video: true,
});

export async function startCall(app, desk) {
  await tap(app, 'Join');
  await tap(desk, 'Join the call');
  await expectFlowing([app, desk]);
}
