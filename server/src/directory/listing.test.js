import { ok } from '@nogoya/dev/testing/bookings.js';
import { TEST_DATABASE_URL } from '@nogoya/dev/testing/postgres.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { beforeAll, expect, it } from 'vitest';
import { GAP_CHANNEL } from '../platform/socket/bus.js';
import { addDoctors, updateDoctor } from './doctor.js';

const world = serverUnderTest();
let patient;

beforeAll(async () => {
  patient = await world.patient();
});

const find = async q => (await ok(patient.get(`/doctors?${new URLSearchParams({ q })}`))).items;
const change = (db, table, id, changes) =>
  db.updateTable(table).set(changes).where('id', '=', id).execute();

it('shows each change at once, even one that no process announced', async () => {
  const doctor = await world.doctor({ fullName: 'Rokia Soro', hospital: { name: 'CHR de Man' } });
  const hospitals = async () => (await ok(patient.get('/doctors/filters'))).hospitals;
  expect(await hospitals()).toEqual([
    { id: doctor.hospitalId, name: 'CHR de Man', city: 'Abidjan' },
  ]);

  await change(world.db, 'doctors', doctor.id, { feeXof: 500 });
  expect(await find('soro')).toMatchObject([{ feeXof: 500 }]);
  await updateDoctor(world.newContext(), doctor, { fullName: 'Rokia Bamba' });
  expect([await find('soro'), await find('bamba')]).toMatchObject([[], [{ id: doctor.id }]]);
  await change(world.db, 'hospitals', doctor.hospitalId, { accredited: false });
  expect([await find('bamba'), await hospitals()]).toEqual([[], []]);
});

it.runIf(TEST_DATABASE_URL)(
  'sees a change that began earlier and was committed later',
  async () => {
    const slow = await world.doctor({ fullName: 'Lente Yéo' });
    const quick = await world.doctor({ fullName: 'Vive Yéo' });
    await world.db.transaction().execute(async tx => {
      await change(tx, 'doctors', slow.id, { active: false });
      await change(world.db, 'doctors', quick.id, { active: false });
      expect(await find('yeo')).toMatchObject([{ id: slow.id }]);
    });
    expect(await find('yeo')).toEqual([]);
  },
);

it('forgets a doctor whom the database no longer has after a lost connection', async () => {
  const { id } = await world.doctor({ fullName: 'Didier Fofana' });
  expect(await find('fofana')).toHaveLength(1);
  await world.db.deleteFrom('credentials').where('doctorId', '=', id).execute();
  await world.db.deleteFrom('doctors').where('id', '=', id).execute();
  world.newContext().publish(GAP_CHANNEL, {});
  expect(await find('fofana')).toEqual([]);
});

it('finds by a word that hundreds share, alone or with a rare one', async () => {
  const { hospitalId, specialty, languages, modes, feeXof } = await world.doctor();
  const terms = { hospitalId, specialty, languages, modes, feeXof };
  const added = await addDoctors(
    world.newContext(),
    Array.from({ length: 300 }, (_, n) => ({
      ...terms,
      fullName: `Konan ${n}`,
      licenceNo: `K${n}`,
    })),
  );
  const ids = doctors => doctors.map(({ id }) => id);
  expect(ids(await find('konan'))).toEqual(ids(added).sort().slice(0, 20));
  for (const [n, nextSlotAt] of [
    [7, '2027-03-03'],
    [8, '2027-03-02'],
    [8, '2027-03-04'],
  ]) {
    await change(world.db, 'doctors', added[n].id, { nextSlotAt });
    await find('konan');
  }
  expect(ids(await find('konan')).slice(0, 2)).toEqual(ids(added.slice(7, 9)));
  expect(ids(await find('konan 299'))).toEqual([added[299].id]);
});
