import { randomPhone } from '@nogoya/dev/testing/people.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { LANGUAGES, MINUTE, NOTICE_KINDS, wordNoticeAsSms } from '@nogoya/rules';
import { expect, it, vi } from 'vitest';
import { fitsOneSms } from '../gateways/kannel.js';
import { pushDue } from './pushDue.js';
import { queueNotice } from './queue.js';
import { smsFallback } from './sendFallbacks.js';

const world = serverUnderTest();

const smsCount = async ({ patient }) => (await world.inbox(patient.phone, 'sms')).length;
const queue = (kind, { id, patientId, startsAt }) =>
  queueNotice(world.newContext(), { kind, patientId, appointmentId: id, details: { startsAt } });

it('words every kind in one GSM-7 part, with no link', () => {
  const details = {
    startsAt: world.now(),
    expectedAt: world.now(),
    resetAt: world.now(),
    dueOn: '2027-03-28',
    refund: true,
    amountXof: 1_250_000,
  };
  const texts = NOTICE_KINDS.flatMap(kind =>
    LANGUAGES.map(language => wordNoticeAsSms({ kind, details }, language)),
  );
  expect(texts.filter(text => !fitsOneSms(text) || /http|www/.test(text))).toEqual([]);
});

it('announces a doctor who comes back to the call, with two SMS at most', async () => {
  const visit = await world.appointment({ startsInMs: 0 });
  const socket = await visit.doctor.socket();
  const counts = [];
  for (const waitMs of [MINUTE - 1, MINUTE, MINUTE, MINUTE]) {
    for (const type of ['call.leave', 'call.enter', 'call.enter'])
      socket.send({ type, appointmentId: visit.id, peerId: 'desk' });
    await socket.settled();
    await world.advance(waitMs);
    counts.push(await smsCount(visit));
  }
  expect(counts).toEqual([0, 1, 2, 2]);
  expect(await world.inbox(visit.patient.phone, 'push')).toHaveLength(4);
});

it('sends SMS and sign-in codes while the push gateway hangs, and pushes again later', async () => {
  const appointment = await world.appointment();
  await queue('doctor_cancelled', appointment);
  world.standIns.push.outage = 'hang';
  let isHanging = true;
  const hung = pushDue.run(world.newContext()).then(() => (isHanging = false));

  // The SMS job passes over a notice in the instant that the push job takes it.
  await vi.waitUntil(
    () => smsFallback.run(world.newContext()).then(() => smsCount(appointment)),
    5000,
  );
  const { status } = await world.anonymous.post('/auth/code', { to: randomPhone() });
  expect([await smsCount(appointment), status, isHanging]).toEqual([1, 200, true]);

  await hung;
  world.standIns.push.outage = null;
  await world.advance(MINUTE);
  expect(await world.inbox(appointment.patient.phone, 'push')).toHaveLength(1);
});
