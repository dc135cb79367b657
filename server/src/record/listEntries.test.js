import { say } from '@nogoya/dev/testing/chat.js';
import { makePdf, postDocument } from '@nogoya/dev/testing/files.js';
import { addChild, conclude, consultationIn, prescribe } from '@nogoya/dev/testing/history.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { DAY, wordEntry } from '@nogoya/rules';
import { beforeAll, describe, expect, it } from 'vitest';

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

describe('by consultation', () => {
  const add = async (owner, title, more) =>
    (await postDocument(owner, makePdf(), { title, type: 'imaging', ...more })).body;
  const read = async (owner, query) =>
    (await owner.get(`/record?${new URLSearchParams({ grouped: true, ...query })}`)).body;
  const titleOf = entry => wordEntry(entry, 'fr').title;
  const outline = async (...asked) =>
    (await read(...asked)).items.map(entry => [entry, ...(entry.parts ?? [])].map(titleOf));

  it('holds a visit’s prescription and files in its entry, and leaves the others lone', async () => {
    const visit = await consultationIn(world);
    const { patient: owner } = visit;
    await add(owner, 'Radio', { appointmentId: visit.id });
    await world.advance(1);
    const { id: appointmentId } = await world.appointment({ patient: owner });
    await add(owner, 'Avant la visite', { appointmentId, type: 'photo' });

    const card = [visit.reason, 'Amoxicilline 500 mg', 'Radio'];
    expect(await outline(owner)).toEqual([['Avant la visite'], ['Sérologie <b>&'], card]);
    expect(await outline(owner, { kind: 'consultation' })).toEqual([card]);
    expect(await outline(owner, { kind: 'prescription' })).toEqual([['Amoxicilline 500 mg']]);
    expect(await outline(owner, { type: 'imaging' })).toEqual([['Radio']]);
  });

  it('pages through visits and the lone documents between and before them', async () => {
    const owner = await world.patient();
    const doctor = await world.doctor();
    const expected = [];
    for (let count = 0; count < 45; count++) {
      await world.advance(DAY);
      const past = { patient: owner, doctor, status: 'completed', startsInMs: 0 };
      expected.unshift((await (count % 22 ? world.appointment(past) : add(owner, 'Radio'))).id);
    }
    const ids = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await read(owner, { cursor });
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    expect(ids).toEqual(expected);
  });

  it('keeps the revoked prescription of a visit that was then not held', async () => {
    const { patient: owner, doctor, prescription } = await consultationIn(world);
    await doctor.post(`/clinic/prescriptions/${prescription.id}/revoke`);
    await world.advance(DAY);

    const { items } = await read(owner);
    expect(items.map(({ kind }) => kind).sort()).toEqual(['document', 'prescription']);
  });

  it('is found by its types, specialty, reason, advice and date, in both languages', async () => {
    const visit = await consultationIn(world, { startsAt: '2026-08-14T10:00Z' });
    await conclude(visit);
    await add(visit.patient, 'Cliché', { appointmentId: visit.id });
    const found = async q => (await read(visit.patient, { q })).items.map(({ kind }) => kind);
    const ofVisit =
      'imagerie|Imaging|ordonnances|Pédiatrie|pédiatre|Paediatrics|fièvre|boire|14 août 2026|7 jours de traitement|Moi · vidéo';
    for (const q of ofVisit.split('|')) expect(await found(q), q).toEqual(['consultation']);
    for (const q of ['Analyses', 'lab result']) expect(await found(q), q).toEqual(['document']);
    expect(await found('cardiologie')).toEqual([]);
  });

  it('moves an upload to another person of the family, even one that a doctor was shown', async () => {
    const visit = await consultationIn(world);
    const { patient: owner, document } = visit;
    const son = await addChild(owner);
    const move = async ({ id }, dependantId) =>
      (await owner.patch(`/documents/${id}`, { dependantId })).status;
    const sent = await add(owner, 'Radio', { appointmentId: visit.id });
    for (const { id } of [document, sent])
      await say(await owner.socket(), visit, { attachmentId: id });

    expect([await move(document, child.id), await move(sent, son.id)]).toEqual([404, 409]);
    expect(await move(document, son.id)).toBe(200);
    expect(await outline(owner, { person: son.id })).toEqual([[document.title]]);
    await move(document, null);
    await owner.delete(`/dependants/${son.id}`);
    expect(await move(document, son.id)).toBe(404);
    expect(await outline(owner, { person: 'self', type: 'lab' })).toEqual([[document.title]]);
  });
});
