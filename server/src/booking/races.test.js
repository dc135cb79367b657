import { bookingsIn, IN_ENGLISH, ok, REASON } from '@nogoya/dev/testing/bookings.js';
import { startOtherProcess } from '@nogoya/dev/testing/otherProcess.js';
import { TEST_DATABASE_URL } from '@nogoya/dev/testing/postgres.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { DAY, HOUR } from '@nogoya/rules';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const many = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

function tally(answers) {
  const counts = {};
  for (const { body } of answers)
    counts[body.message ?? 'won'] = (counts[body.message ?? 'won'] ?? 0) + 1;
  return counts;
}

describe.runIf(TEST_DATABASE_URL)('with two processes on PostgreSQL', () => {
  const world = serverUnderTest();
  const { slot, promo, hold, paid, settle } = bookingsIn(world);
  let other;

  const either = (patient, index) => patient.at(index % 2 ? other.url : world.url);

  beforeAll(async () => {
    other = await startOtherProcess(world);
  });
  afterAll(() => other.stop());

  it('gives a slot to one of 200 patients', async () => {
    const { id: slotId } = await slot(await world.doctor());
    const patients = await many(200, () => world.patient());
    const answers = await many(200, index =>
      either(patients[index], index).post('/appointments', { slotId, mode: 'video' }, IN_ENGLISH),
    );
    expect(tally(answers)).toEqual({ won: 1, 'This slot was just taken': 199 });
  });

  it.each([
    ['a discount', 20],
    ['a free booking', 100],
  ])('gives the last use of %s to one of 50 patients', async (name, value) => {
    const { code } = await promo({ value, maxUses: 3, usedCount: 2 });
    const doctor = await world.doctor();
    const holds = await many(50, index => hold({ doctor, code, startsInMs: DAY + index * HOUR }));
    const body = { provider: 'wave', reason: REASON };
    const answers = await many(50, index =>
      either(holds[index].patient, index).post(
        `/appointments/${holds[index].id}/pay`,
        body,
        IN_ENGLISH,
      ),
    );
    expect(tally(answers)).toEqual({
      won: 1,
      'Code fully used. The total is now 10 000 FCFA.': 49,
    });
  });

  it('leaves one hold to an account that asks for several slots at once', async () => {
    const [patient, doctor] = await Promise.all([world.patient(), world.doctor()]);
    const slots = await many(8, index => slot(doctor, DAY + index * HOUR));
    await many(8, index =>
      ok(either(patient, index).post('/appointments', { slotId: slots[index].id, mode: 'chat' })),
    );
    expect((await ok(patient.get('/appointments?when=upcoming'))).items).toHaveLength(1);
    expect((await ok(patient.get(`/doctors/${doctor.id}/slots`))).items).toHaveLength(7);
  });

  it('gives one checkout to ten taps on Pay', async () => {
    const { id, patient, read } = await hold();
    const answers = await many(10, index =>
      ok(
        either(patient, index).post(`/appointments/${id}/pay`, {
          provider: 'wave',
          reason: REASON,
        }),
      ),
    );
    expect(new Set(answers.map(answer => answer.checkoutUrl)).size).toBe(1);
    expect((await read()).payments).toHaveLength(1);
  });

  it('keeps one of two payments that arrive together, and refunds the other', async () => {
    const held = await hold();
    const checkouts = [await held.checkout('orange_money'), await held.checkout('wave')];
    await Promise.all(checkouts.map(id => settle(id, { callbacks: 3 })));
    const { status, payments, refunds } = await held.read();
    expect(status).toBe('confirmed');
    expect(refunds.map(refund => refund.paymentId)).toEqual([
      payments.find(one => !one.confirming).id,
    ]);
  });

  it('moves one of ten appointments to the slot that they all ask for', async () => {
    const doctor = await world.doctor();
    const booked = await many(10, index => paid({ doctor, startsInMs: DAY + index * HOUR }));
    const { id: slotId } = await slot(doctor, 3 * DAY);
    const answers = await many(10, index =>
      either(booked[index].patient, index).post(
        `/appointments/${booked[index].id}/reschedule`,
        { slotId },
        IN_ENGLISH,
      ),
    );
    expect(tally(answers)).toEqual({ won: 1, 'This slot was just taken': 9 });
  });
});
