import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { HOUR, MINUTE } from '@nogoya/rules';
import { expect, test } from 'vitest';
import { turnCredential } from '../gateways/turnCredential.js';

const RELAYS = ['turn:relay.test:3478?transport=udp', 'turns:relay.test:443?transport=tcp'];
const world = serverUnderTest({
  env: { TURN_URLS: ['stun:relay.test', ...RELAYS].join(), TURN_SECRET: 'example-secret' },
});

const join = (appointment, as = appointment.patient, headers = {}) =>
  as.post(`/appointments/${appointment.id}/join`, undefined, headers);
const attemptOf = async ({ id }) =>
  (await world.db.selectFrom('appointments').selectAll().where('id', '=', id).executeTakeFirst())
    .joinAttemptedAt;

test.each([
  [{ startsInMs: 5 * MINUTE + 1 }, 'call_not_open'],
  [{ startsInMs: 5 * MINUTE }, undefined],
  [{ startsInMs: -30 * MINUTE }, undefined],
  [{ startsInMs: -30 * MINUTE - 1 }, 'call_closed'],
  [{ startsInMs: -HOUR, status: 'in_progress' }, undefined],
  [{ startsInMs: 0, status: 'completed' }, 'call_closed'],
  [{ startsInMs: 0, status: 'pending_payment' }, 'call_closed'],
  [{ startsInMs: 0, mode: 'chat' }, 'not_video'],
])('joining %o is refused with %s', async (fields, code) => {
  const appointment = await world.appointment(fields);
  for (const person of [appointment.doctor, appointment.patient]) {
    const { status, body } = await join(appointment, person);
    expect([status, body.code]).toEqual([code ? 409 : 200, code]);
  }
  expect(await attemptOf(appointment)).toEqual(code ? null : world.now());
});

test('an early join is told when the call opens', async () => {
  const appointment = await world.appointment({ startsInMs: HOUR });
  const { body } = await join(appointment, appointment.patient, { 'accept-language': 'en' });
  expect(body.message).toBe('The call opens on 01/03 at 09:55, Abidjan time.');
});

test('another patient or doctor finds no such appointment, and staff may not join', async () => {
  const appointment = await world.appointment({ startsInMs: 0 });
  const statusFor = async person => (await join(appointment, await person)).status;
  const others = [world.patient(), world.doctor(), world.staff(), world.anonymous];
  expect(await Promise.all(others.map(statusFor))).toEqual([404, 404, 403, 401]);
});

test('a credential is the one that coturn computes', () => {
  expect(turnCredential('example-secret', '2000000000:call-1')).toBe(
    'vfUvx5owsyw2glT33lVVWYDt5E4=',
  );
});

test('each participant gets a relay credential of their own, which expires', async () => {
  const appointment = await world.appointment({ startsInMs: 0 });
  const [stun, turn] = (await join(appointment)).body.iceServers;
  const [, doctors] = (await join(appointment, appointment.doctor)).body.iceServers;

  expect(stun).toEqual({ urls: ['stun:relay.test'] });
  expect(turn).toEqual({
    urls: RELAYS,
    username: expect.stringMatching(`^${(+world.now() + 4 * HOUR) / 1000}:[\\w-]{16}$`),
    credential: turnCredential('example-secret', turn.username),
  });
  expect(doctors.username).not.toBe(turn.username);
});

test('the appointment keeps the time of the patient’s first attempt alone', async () => {
  const appointment = await world.appointment({ startsInMs: 0 });
  await join(appointment, appointment.doctor);
  expect(await attemptOf(appointment)).toBeNull();

  const first = world.now();
  await join(appointment);
  await world.advance(MINUTE);
  await join(appointment);
  expect(await attemptOf(appointment)).toEqual(first);
});
