import { makePdf, postDocument } from '@nogoya/dev/testing/files.js';
import { addChild, consultationIn, prescribe } from '@nogoya/dev/testing/history.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { beforeAll, expect, it } from 'vitest';

const world = serverUnderTest();
let patient, child;

beforeAll(async () => {
  patient = await world.patient();
  child = await addChild(patient);
  const own = await consultationIn(world, {
    patient,
    doctor: await world.doctor({ fullName: "Paul N'Guessan" }),
  });
  for (let count = 0; count < 24; count++) await prescribe(own);
  await consultationIn(world, { patient, dependantId: child.id });
});

const kindsFor = async query =>
  (await patient.get(`/record?${new URLSearchParams(query)}`)).body.items
    .map(({ kind }) => kind)
    .sort();

it('pages through every entry once, newest first, even when times are equal', async () => {
  const first = (await patient.get('/record')).body;
  const second = (await patient.get(`/record?cursor=${first.nextCursor}`)).body;
  const entries = [...first.items, ...second.items];

  expect([
    first.items.length,
    new Set(entries.map(({ id }) => id)).size,
    second.nextCursor,
  ]).toEqual([20, 30, null]);
  expect(entries.slice(-2).map(({ kind }) => kind)).toEqual(['consultation', 'consultation']);
});

it('filters by kind and by person', async () => {
  expect(await kindsFor({ person: child.id })).toEqual([
    'consultation',
    'document',
    'prescription',
  ]);
  expect(await kindsFor({ person: 'self', kind: 'document' })).toEqual(['document']);
});

it('searches titles, drugs and doctors, whatever the case, accents and apostrophes', async () => {
  expect(await kindsFor({ q: 'SEROLOGIE' })).toEqual(['document', 'document']);
  expect(await kindsFor({ q: 'amoxi issa' })).toEqual(['prescription']);
  expect(await kindsFor({ q: 'Dr n’guessan', kind: 'consultation' })).toEqual(['consultation']);
  expect(await kindsFor({ q: 'radio' })).toEqual([]);
});

it('finds a title with a ligature or a sign by the words as they are written', async () => {
  const owner = await world.patient();
  const titles = ['Écho du cœur', 'Œil droit', 'Taux 100%', 'Groupe O+', 'Pré–opératoire (bis)'];
  for (const title of titles) await postDocument(owner, makePdf(), { title });
  const found = [];
  for (const q of ['cœur', 'oeil', '100%', 'o+', 'pre-operatoire/bis'])
    found.push(...(await owner.get(`/record?${new URLSearchParams({ q })}`)).body.items);
  expect(found.map(({ title }) => title)).toEqual(titles);
});

it.each([true, 1e300])('refuses a cursor whose time is %s', async time => {
  const cursor = Buffer.from(JSON.stringify([time, child.id])).toString('base64url');
  expect((await patient.get(`/record?cursor=${cursor}`)).status).toBe(400);
});
