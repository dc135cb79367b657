import { SECOND } from '@nogoya/rules';
import { createCall } from '@services/call/engine/createCall';
import { qualityOf } from '@services/call/engine/state';
import { fakeRtc, fakeSocket, SDP } from './fakes';

const appointmentId = 'appointment';
const OFFER = { description: { type: 'offer', sdp: SDP } };
const ANSWER = { description: { type: 'answer', sdp: SDP } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function join({
  role = 'patient',
  adapts = true,
  phone,
  requestJoin = async () => ({}),
} = {}) {
  const rtc = fakeRtc(phone);
  const socket = fakeSocket();
  const call = createCall({ appointmentId, role, rtc, socket, requestJoin });
  const hear = (type, fields) => (socket.emit(type, { appointmentId, ...fields }), pass());
  await call.join();
  return {
    call,
    rtc,
    socket,
    hear,
    state: call.store.getState,
    meet: () => hear('call.peer', { event: 'present', peerId: 'far', adapts }),
    signal: fields => hear('call.signal', { from: 'far', ...fields }),
    described: () => socket.sent.flatMap(({ description }) => description?.type ?? []),
  };
}

async function liveCall(options) {
  const side = await join(options);
  await side.meet();
  await side.signal(options?.role === 'doctor' ? OFFER : ANSWER);
  await pass(SECOND);
  expect(side.state().phase).toBe('live');
  return { ...side, connection: side.rtc.connections[0] };
}

test('a patient who is alone makes no connection, and so sends no video', async () => {
  const { hear, state, rtc } = await join();
  await hear('call.peer', { event: 'absent', peerId: null });
  await pass(600 * SECOND);
  expect([state().phase, rtc.connections]).toEqual(['waiting', []]);
});

test('candidates that come before the offer are applied after it, and an empty one is harmless', async () => {
  const { meet, signal, rtc, state } = await join({ role: 'doctor' });
  await meet();
  for (const candidate of ['one', 'two', 'three', '']) await signal({ candidate: { candidate } });
  await signal({ candidate: null });
  await signal(OFFER);
  await pass(SECOND);

  expect(rtc.connections).toMatchObject([{ candidates: ['one', 'two', 'three'] }]);
  expect(state().phase).toBe('live');
});

test.each([
  ['patient', [OFFER, ANSWER], ['offer', 'offer']],
  ['doctor', [OFFER], ['answer', 'offer', 'answer']],
])('when both restart at once, the %s ends stable', async (role, received, sent) => {
  const { call, signal, described, rtc } = await liveCall({ role });
  call.restart();
  for (const frame of received) await signal(frame);
  expect(described()).toEqual(sent);
  expect(rtc.connections).toMatchObject([{ signalingState: 'stable' }]);
});

test('an offer lost with a socket is sent again, and a second answer is ignored', async () => {
  const { meet, hear, signal, described, rtc } = await join();
  await meet();
  await hear('ready');
  await signal(ANSWER);
  await signal(ANSWER);
  expect(described()).toEqual(['offer', 'offer']);
  expect(rtc.connections).toMatchObject([{ signalingState: 'stable' }]);
});

test('silence renews the socket, then restarts ICE', async () => {
  const { connection, socket, hear, state } = await liveCall();
  connection.isReceiving = false;
  await pass(3 * SECOND);
  expect(state().phase).toBe('reconnecting');
  expect(socket.reconnect).toHaveBeenCalledTimes(1);

  await hear('ready');
  expect(connection.restarts).toBe(1);
  expect(socket.sent.findLast(({ type }) => type === 'call.enter').resume).toBe(true);
});

test.each([
  ['the far voice stops while other packets come', { signs: ['reports'] }, 6],
  ['a restart leaves the call on the far end’s old address', { farIceName: 'old' }, 7],
  ['a console stops reporting on this voice', { signs: ['voice'] }, 26],
])('sound lost one way gets a new connection when %s', async (name, fault, seconds) => {
  const { connection, socket, state } = await liveCall({ adapts: false });
  const attempts = () => new Set(socket.sent.flatMap(({ peerId }) => peerId ?? [])).size;
  await pass(60 * SECOND);
  expect(attempts()).toBe(1);
  Object.assign(connection, fault);
  await pass(seconds * SECOND);
  expect([state().phase, attempts()]).toEqual(['reconnecting', 2]);
});

test('a restart that is slow to find its path keeps the connection', async () => {
  const { connection, state, rtc } = await liveCall({ adapts: false });
  connection.farIceName = 'old';
  await pass(5 * SECOND);
  connection.farIceName = 'latest';
  await pass(60 * SECOND);
  expect([state().phase, rtc.connections.length]).toEqual(['live', 1]);
});

test.each(['interrupted', 'muted'])('a doctor who is %s is not taken for lost sound', async why => {
  const { connection, signal, state } = await liveCall();
  await signal({ state: { [why]: true } });
  connection.signs = [];
  await pass(60 * SECOND);
  expect(state().phase).toBe('live');
});

test('a console is told to hold its video before the link is known', async () => {
  const { meet, signal, socket } = await join({ adapts: false });
  await meet();
  await signal(ANSWER);
  expect(socket.sent.findLast(({ description }) => description).description.sdp).toContain(
    'a=sendonly',
  );
});

test('a socket that drops under a working call disturbs nothing', async () => {
  const { hear, state, rtc } = await liveCall();
  await hear('call.peer', { event: 'dropped', peerId: null });
  await hear('ready');
  await hear('call.peer', { event: 'absent', peerId: null });
  await pass(60 * SECOND);
  await hear('call.peer', { event: 'entered', peerId: 'far' });
  expect(state().phase).toBe('live');
  expect(rtc.connections).toMatchObject([{ restarts: 0 }]);
});

test('after 30 seconds of Reconnecting the call is lost, and a switch to chat is told later', async () => {
  const { call, connection, socket, hear, state, rtc } = await liveCall();
  connection.isReceiving = socket.isUp = false;
  await pass(31 * SECOND);
  expect(state().phase).toBe('reconnecting');
  await pass(2 * SECOND);
  expect([state().phase, rtc.streams.size]).toEqual(['lost', 0]);

  call.switchToChat();
  socket.isUp = true;
  await hear('ready');
  expect(socket.sent.at(-1)).toMatchObject({ type: 'call.leave', reason: 'chat' });
});

test('a call that is lost tells the doctor that it dropped, not that she left', async () => {
  const { connection, socket, hear } = await liveCall();
  connection.isReceiving = socket.isUp = false;
  await pass(35 * SECOND);
  socket.isUp = true;
  await hear('ready');
  expect(socket.sent.at(-1)).toMatchObject({ type: 'call.leave', reason: 'dropped' });
});

test.each(['elsewhere', 'inBackground', 'interrupted'])(
  'a waiting room that is %s rings, and looking at it again is no answer',
  async reason => {
    const { call, meet, state, socket, rtc } = await join();
    const isOnStandby = () => socket.sent.findLast(({ type }) => type === 'call.enter').standby;
    call.choose({ [reason]: true });
    await meet();
    call.choose({ [reason]: false });
    await pass(600 * SECOND);
    expect([state().phase, isOnStandby(), rtc.connections]).toEqual(['ringing', true, []]);

    call.answer();
    expect([state().phase, isOnStandby()]).toEqual(['connecting', false]);
  },
);

test('the link is called weak while the doctor’s picture is paused for it', async () => {
  const { signal, state } = await liveCall();
  await signal({ state: { camera: 'weak_link' } });
  expect(qualityOf(state())).toBe('weak');
});

test('a camera that was lent for a photo turns back only once it runs again', async () => {
  const { call, state } = await liveCall();
  const [camera] = state().stream.getVideoTracks();
  const choose = changes => (call.choose(changes), pass());
  await choose({ showing: true });
  expect(camera.constraints).toMatchObject({ facingMode: 'environment', height: 720 });
  await choose({ cameraLent: true });
  await choose({ showing: false });
  await choose({ cameraLent: false });
  expect(camera.constraints).toMatchObject({ facingMode: 'user', height: 360 });
});

test('a patient whose doctor vanished goes back to the waiting room, and knows why', async () => {
  const { connection, hear, state } = await liveCall();
  connection.isReceiving = false;
  await hear('call.peer', { event: 'dropped', peerId: null });
  await pass(35 * SECOND);
  expect([state().phase, connection.signalingState]).toEqual(['waiting', 'closed']);
  await hear('call.peer', { event: 'absent', peerId: null });
  expect(state().presence).toBe('dropped');
});

test('a phone that rejects every tuning still gets its call', async () => {
  const { connection } = await liveCall({ phone: { rejectsTuning: true } });
  expect(connection.remoteDescription.sdp).toBe(SDP);
  expect(Object.keys(connection.encoding)).toEqual(['active']);
});

test.each([
  ['call.replaced', {}, 'replaced'],
  ['status', { status: 'cancelled' }, 'closed'],
  ['error', { refused: 'call.enter', code: 'call_closed' }, 'closed'],
  ['error', { refused: 'call.enter', code: 'call_closed', status: 'completed' }, 'completed'],
])('a %s frame ends the call and leaves nothing running', async (type, fields, ending) => {
  const { hear, state, connection, rtc } = await liveCall();
  await hear(type, { ...fields, appointmentId: 'another' });
  expect(state().phase).toBe('live');

  await hear(type, fields);
  expect(state()).toMatchObject({ phase: 'ended', ending });
  expect([connection.signalingState, rtc.streams.size, jest.getTimerCount()]).toEqual([
    'closed',
    0,
    0,
  ]);
});

test('a refused join frees the camera and keeps the refusal', async () => {
  const error = new Error('call_not_open');
  const { state, rtc } = await join({ requestJoin: () => Promise.reject(error) });
  expect(state()).toMatchObject({ ending: 'refused', error });
  expect(rtc.streams.size).toBe(0);
});

test('a call can do without a camera, and not without a microphone', async () => {
  const stateWith = async broken => (await join({ phone: { broken } })).state();
  expect(await stateWith('video')).toMatchObject({
    phase: 'waiting',
    choices: { hasCamera: false },
  });
  expect(await stateWith('audio')).toMatchObject({ ending: 'no_microphone' });
});
