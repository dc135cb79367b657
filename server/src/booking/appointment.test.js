import { bookingsIn, ok, REASON } from '@nogoya/dev/testing/bookings.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { DAY, HOUR, MINUTE, shift } from '@nogoya/rules';
import { describe, expect, it } from 'vitest';

const world = serverUnderTest();
const { slot, hold, paid, settle, isFree } = bookingsIn(world);

describe('reading', () => {
  it('sorts the upcoming soonest first, and files an expired hold under past', async () => {
    const later = await paid({ startsInMs: 3 * DAY });
    const { patient } = later;
    const sooner = await paid({ patient, startsInMs: DAY });
    const expired = await hold({ patient });
    await world.advance(10 * MINUTE);
    const idsOf = async query =>
      (await ok(patient.get(`/appointments${query}`))).items.map(({ id }) => id);

    expect(await idsOf('?when=upcoming')).toEqual([sooner.id, later.id]);
    expect(await idsOf('?when=past')).toEqual([expired.id]);
    expect(await idsOf('')).toHaveLength(3);
  });

  it('hides an appointment from other patients and other doctors', async () => {
    const { id, slotId } = await paid();
    const [patient, doctor] = [await world.patient(), await world.doctor()];
    const body = { code: 'ANY', provider: 'wave', slotId, kind: 'other' };
    const answers = await Promise.all([
      ...[patient, doctor].map(other => other.get(`/appointments/${id}`)),
      ...['promo', 'pay', 'cancel', 'release', 'reschedule', 'problem'].map(name =>
        patient.post(`/appointments/${id}/${name}`, body),
      ),
      ...['start', 'complete', 'cancel'].map(name =>
        doctor.post(`/clinic/appointments/${id}/${name}`),
      ),
    ]);
    expect(answers.map(answer => answer.status)).toEqual(Array(11).fill(404));
  });

  it('shows the doctor the person seen from confirmation until the thread closes, and logs it', async () => {
    const patient = await world.patient({ notes: 'Pénicilline' });
    const child = await ok(
      patient.post('/dependants', {
        fullName: 'Issa Traoré',
        birthDate: '2023-01-05',
        sex: 'M',
        weightKg: 16,
      }),
    );
    const held = await hold({ patient });
    const asDoctor = () => ok(held.doctor.get(`/appointments/${held.id}`));

    expect((await (await hold()).pay('wave', { dependantId: child.id })).status).toBe(404);
    await ok(held.pay('wave', { dependantId: child.id }));
    expect(JSON.stringify(await asDoctor())).not.toMatch(/Traoré|Fièvre|checkouts/);

    await settle(await held.checkout());
    expect(await asDoctor()).toMatchObject({
      reason: REASON,
      person: { fullName: 'Issa Traoré', weightKg: 16, notes: null, prescriptions: [] },
    });
    expect(
      await world.db
        .selectFrom('accessLog')
        .select('doctorId')
        .where('subjectId', '=', held.id)
        .execute(),
    ).toEqual([{ doctorId: held.doctor.id }]);

    await ok(held.act('cancel'));
    expect((await asDoctor()).person).toBeUndefined();
  });
});

describe('cancelling', () => {
  it('frees the slot, drops the reminders and refunds once, until exactly 2 hours before', async () => {
    const booked = await paid({ startsInMs: 2 * HOUR });
    const socket = await booked.patient.socket();
    await ok(booked.act('cancel'));

    expect(await ok(booked.act('cancel'))).toMatchObject({
      status: 'cancelled',
      statusBy: 'patient',
      reminders: [],
      refunds: [{ status: 'requested', amountXof: 10_000 }],
    });
    expect(await isFree(booked.patient, booked.slot)).toBe(true);
    expect(await socket.next('status')).toMatchObject({
      appointmentId: booked.id,
      status: 'cancelled',
    });
    await socket.close();
  });

  it('is refused under 2 hours before, as is moving', async () => {
    const booked = await paid({ startsInMs: 2 * HOUR - 1 });
    const { id: slotId } = await slot(booked.doctor, DAY);
    expect((await booked.act('cancel')).body.code).toBe('too_late_to_change');
    expect((await booked.act('reschedule', { slotId })).body.code).toBe('too_late_to_change');
  });

  it('never happens through "Release slot"', async () => {
    expect((await (await paid()).act('release')).status).toBe(409);
  });
});

describe('rescheduling', () => {
  it('swaps both slots and the reminders, and keeps price and receipt', async () => {
    const booked = await paid();
    const { receiptNo } = await booked.read();
    const target = await slot(booked.doctor, 5 * DAY, 30);
    await ok(booked.act('reschedule', { slotId: target.id }));

    const moved = await ok(booked.act('reschedule', { slotId: target.id }));
    expect(moved).toMatchObject({
      status: 'confirmed',
      durationMin: 30,
      totalXof: 10_000,
      receiptNo,
      refunds: [],
    });
    expect(moved.reminders.map(reminder => new Date(reminder.sendAt))).toEqual(
      [-DAY, -15 * MINUTE].map(ms => shift(target.startsAt, ms)),
    );
    expect([
      await isFree(booked.patient, booked.slot),
      await isFree(booked.patient, target),
    ]).toEqual([true, false]);
  });

  it('keeps the old slot when the new one cannot be had', async () => {
    const booked = await paid();
    const taken = await hold({ doctor: booked.doctor, startsInMs: DAY });
    const codeFor = async ({ id }) => (await booked.act('reschedule', { slotId: id })).body.code;

    expect(await codeFor(taken.slot)).toBe('slot_taken');
    expect(await codeFor(await slot(await world.doctor()))).toBe('slot_of_another_doctor');
    expect((await booked.read()).slotId).toBe(booked.slot.id);
  });
});
