import { randomUUID } from 'node:crypto';
import { bookingsIn, ok } from '@nogoya/dev/testing/bookings.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { DAY, MINUTE, shift } from '@nogoya/rules';
import { beforeEach, expect, it } from 'vitest';

const world = serverUnderTest();
const { slot, hold, paid, isFree } = bookingsIn(world);
let staff;

beforeEach(async () => {
  staff = await world.staff();
});

async function doctorFields(more) {
  const hospital = await ok(
    staff.post('/staff/hospitals', {
      name: ' CHR de  Man ',
      city: 'Man',
      region: 'Tonkpi',
      accredited: true,
    }),
  );
  return {
    hospitalId: hospital.id,
    fullName: 'Dr. Drissa Gueu',
    specialty: 'Urologie',
    licenceNo: randomUUID(),
    languages: ['Français'],
    modes: ['chat'],
    feeXof: 6_000,
    ...more,
  };
}

it('lists a new doctor for patients, and follows changes to the hospital', async () => {
  const doctor = await ok(staff.post('/staff/doctors', await doctorFields()));
  expect(doctor).toMatchObject({
    fullName: 'Drissa Gueu',
    hospitalName: 'CHR de Man',
    active: true,
  });
  const found = async () => (await ok(staff.get('/doctors?q=gueu+danane'))).items;

  await ok(staff.patch(`/staff/hospitals/${doctor.hospitalId}`, { city: 'Danané' }));
  expect(await found()).toHaveLength(1);
  await ok(staff.patch(`/staff/hospitals/${doctor.hospitalId}`, { accredited: false }));
  expect(await found()).toEqual([]);
});

it('names what is wrong with a doctor', async () => {
  const { licenceNo } = await world.doctor();
  const codeFor = async more =>
    (await staff.post('/staff/doctors', await doctorFields(more))).body.code;
  expect(await codeFor({ licenceNo })).toBe('licence_taken');
  expect(await codeFor({ hospitalId: randomUUID() })).toBe('hospital_unknown');
  expect(await codeFor({ fullName: '  ' })).toBe('field_empty');
  expect(await codeFor({ feeXof: 99.5 })).toBe('field_invalid');
});

it('takes any future slot that overlaps no other of its doctor', async () => {
  const doctor = await world.doctor();
  const offer = async (minutes, durationMin) => {
    const { body } = await doctor.post('/clinic/slots', {
      startsAt: shift(world.now(), minutes * MINUTE),
      durationMin,
    });
    return body.code ?? body.status;
  };
  expect(await offer(61, 30)).toBe('free');
  expect([await offer(61, 15), await offer(90, 15), await offer(47, 15)]).toEqual(
    Array(3).fill('slot_clashes'),
  );
  expect([await offer(91, 15), await offer(46, 15)]).toEqual(['free', 'free']);
  expect(await offer(-1, 15)).toBe('slot_in_past');
  expect((await ok(staff.get(`/staff/slots?doctorId=${doctor.id}`))).items).toHaveLength(3);
});

it('withdraws a slot whether it is free, held or booked', async () => {
  const doctor = await world.doctor();
  const [free, held, booked] = [
    await slot(doctor, DAY),
    await hold({ doctor }),
    await paid({ doctor, startsInMs: 3 * DAY }),
  ];
  expect((await (await world.doctor()).post(`/clinic/slots/${free.id}/withdraw`)).status).toBe(404);

  for (const one of [free, held.slot, booked.slot]) {
    await ok(doctor.post(`/clinic/slots/${one.id}/withdraw`));
    expect(await isFree(held.patient, one)).toBe(false);
  }
  expect(await held.read()).toMatchObject({ status: 'cancelled', statusEvent: 'slot_withdrawn' });
  expect(await booked.read()).toMatchObject({
    statusBy: 'doctor',
    refunds: [{ amountXof: 10_000 }],
  });
});

it('cancels and refunds the appointments of a deactivated doctor, and ends their access', async () => {
  const { doctor, patient, read } = await paid();
  const { id: slotId } = await slot(doctor, DAY);
  await ok(staff.patch(`/staff/doctors/${doctor.id}`, { active: false }));

  expect(await read()).toMatchObject({
    statusEvent: 'doctor_cancelled',
    statusBy: 'staff',
    refunds: [{ amountXof: 10_000 }],
    reminders: [],
  });
  expect((await doctor.get('/appointments')).status).toBe(401);
  expect((await patient.post('/appointments', { slotId, mode: 'chat' })).body.code).toBe(
    'slot_not_offered',
  );
});

it('keeps the fee that was shown at the hold', async () => {
  const { doctor, checkout } = await hold();
  await ok(staff.patch(`/staff/doctors/${doctor.id}`, { feeXof: 15_000 }));
  expect((await world.standIns.wallets.find(await checkout())).amount).toBe(10_000);
});
