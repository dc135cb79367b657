import { randomBytes } from 'node:crypto';
import { ok } from '@nogoya/dev/testing/bookings.js';
import { makeJpeg, makePdf } from '@nogoya/dev/testing/files.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';

const world = serverUnderTest();
let staff;

beforeAll(async () => {
  staff = await world.staff();
});

function put({ id }, bytes) {
  const form = new FormData();
  form.set('file', bytes && new Blob([bytes]));
  return staff.put(`/staff/doctors/${id}/portrait`, form);
}
const fetchPortrait = ({ portraitId }, query = '') =>
  world.anonymous.get(`/portraits/${portraitId}${query}`);

it('serves any photo square, light, without its tags, and to be kept', async () => {
  const raw = { width: 150, height: 200, channels: 3 };
  const noise = await sharp(randomBytes(90_000), { raw }).png().toBuffer();

  for (const photo of [noise, await makeJpeg({ width: 3000, height: 2000, orientation: 6 })]) {
    const doctor = await ok(put(await world.doctor(), photo));
    const { body, headers } = await fetchPortrait(doctor);
    const { width, height, format, exif } = await sharp(body).metadata();
    expect([width, height, format, exif]).toEqual([144, 144, 'jpeg', undefined]);
    expect(body.length).toBeLessThanOrEqual(3200);
    expect(headers.get('cache-control')).toContain('immutable');
    const large = await fetchPortrait(doctor, '?size=large');
    expect(await sharp(large.body).metadata()).toMatchObject({ width: 320, height: 320 });
  }
});

it('names the portrait wherever a patient sees the doctor', async () => {
  const [patient, doctor] = [await world.patient(), await world.doctor({ fullName: 'Rokia Soro' })];
  await world.appointment({ patient, doctor, status: 'completed', completedAt: world.now() });
  const { portraitId } = await ok(put(doctor, await makeJpeg()));

  expect((await ok(patient.get('/doctors?q=soro'))).items).toMatchObject([{ portraitId }]);
  for (const path of ['/appointments', '/threads', '/record'])
    expect((await ok(patient.get(path))).items, path).toMatchObject([{ doctor: { portraitId } }]);
});

it('erases a portrait that is replaced or removed', async () => {
  const first = await ok(put(await world.doctor(), await makeJpeg()));
  const second = await ok(put(first, await makeJpeg()));
  const gone = await fetchPortrait(first);
  expect([gone.status, gone.headers.get('cache-control')]).toEqual([404, 'no-store']);
  expect((await fetchPortrait(second)).status).toBe(200);

  const removed = await ok(staff.delete(`/staff/doctors/${first.id}/portrait`));
  expect([removed.portraitId, (await fetchPortrait(second)).status]).toEqual([null, 404]);
});

it('refuses what is no whole photo, and keeps the portrait before', async () => {
  const photo = await makeJpeg();
  const doctor = await ok(put(await world.doctor(), photo));
  for (const [bytes, code] of [
    [makePdf(), 'not_a_photo'],
    [Buffer.from('<svg/>'), 'not_a_photo'],
    [photo.subarray(0, photo.length / 2), 'file_damaged'],
    ['', 'file_missing'],
  ])
    expect((await put(doctor, bytes)).body.code).toBe(code);
  expect((await fetchPortrait(doctor)).status).toBe(200);
});
