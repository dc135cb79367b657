import { request } from 'node:http';
import { fetchBytes, makeJpeg, makePdf } from '@nogoya/dev/testing/files.js';
import { addChild } from '@nogoya/dev/testing/history.js';
import { TEST_DATABASE_URL } from '@nogoya/dev/testing/postgres.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { DAY, MAX_FILE_BYTES } from '@nogoya/rules';
import { beforeEach, expect, test } from 'vitest';

const TUS = { 'tus-resumable': '1.0.0' };
const DETAILS = { title: 'Analyse', type: 'lab' };
const PDF = makePdf(300_000);

const world = serverUnderTest();
let patient;
beforeEach(async () => void (patient = await world.patient()));

const from = offset => ({
  ...TUS,
  'content-type': 'application/offset+octet-stream',
  'upload-offset': offset,
});
const create = length => patient.post('/uploads', undefined, { ...TUS, 'upload-length': length });
const open = async (bytes = PDF) => (await create(bytes.length)).headers.get('location');
const head = (address, caller = patient) => caller.call('HEAD', address, undefined, TUS);
const offsetOf = async address => Number((await head(address)).headers.get('upload-offset'));

/** Sends the first 100,000 bytes of a request that promises the whole file, and leaves it hanging. */
async function sendAndStall(address) {
  const authorization = `Bearer ${await patient.token()}`;
  const headers = { ...from(0), authorization, 'content-length': PDF.length };
  const sending = request(world.url + address, { method: 'PATCH', headers }).on('error', () => {});
  sending.write(PDF.subarray(0, 100_000));
  await expect.poll(() => offsetOf(address)).toBeGreaterThan(100_000 - 32 * 1024);
  return sending;
}

async function expectToFinish(caller, address, offset) {
  expect((await caller.patch(address, PDF.subarray(offset), from(offset))).status).toBe(204);
  const { body: document } = await caller.post(`${address}/document`, DETAILS);
  expect((await fetchBytes(patient, document)).equals(PDF)).toBe(true);
  return document;
}

test('an upload that is cut resumes from the very byte that it reached', async () => {
  const address = await open();
  (await sendAndStall(address)).socket.end();
  await expect.poll(() => offsetOf(address)).toBe(100_000);

  const parts = await world.db.selectFrom('uploadParts').select('sealed').execute();
  expect(parts.some(({ sealed }) => Buffer.from(sealed).includes('%PDF-1.4'))).toBe(false);
  expect((await patient.post(`${address}/document`, DETAILS)).body.code).toBe('wrong_offset');
  expect((await patient.patch(address, PDF.subarray(0, 9), from(0))).body.code).toBe(
    'wrong_offset',
  );

  const document = await expectToFinish(patient, address, 100_000);
  expect((await patient.post(`${address}/document`, DETAILS)).body).toEqual(document);
  expect(await world.db.selectFrom('uploadParts').selectAll().execute()).toEqual([]);
});

test('a person keeps their 20 latest unfinished uploads', async () => {
  const [other, ofOther] = [patient, await open()];
  patient = await world.patient();
  const addresses = [];
  for (let count = 0; count < 21; count++) {
    await world.advance(1);
    addresses.push(await open());
  }
  const answers = await Promise.all(addresses.map(address => head(address)));
  expect(answers.map(({ status }) => status)).toEqual([404, ...Array(20).fill(200)]);
  expect((await head(ofOther, other)).status).toBe(200);
});

test('a request that hangs on a dead link holds up no other, on any process', async () => {
  const elsewhere = TEST_DATABASE_URL ? patient.at((await world.startTwin()).url) : patient;
  const address = await open();
  const stalled = await sendAndStall(address);
  const offset = await offsetOf(address);
  await elsewhere.patch(address, PDF.subarray(offset, 200_000), from(offset));
  stalled.end(Buffer.alloc(PDF.length - 100_000));
  await new Promise(resolve => stalled.on('response', resolve));
  stalled.destroy();

  await expectToFinish(elsewhere, address, 200_000);
});

test('an upload is its owner’s alone', async () => {
  const address = await open();
  const stranger = await world.patient();
  const answers = [
    await head(address, stranger),
    await stranger.patch(address, PDF.subarray(0, 9), from(0)),
    await stranger.post(`${address}/document`, DETAILS),
    await stranger.delete(address, undefined, TUS),
    await patient.get(address),
  ];
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
});

test.each([
  [MAX_FILE_BYTES + 1, 'file_too_large'],
  [0, 'file_empty'],
  ['many', 'bad_upload_request'],
])('a length of %s is refused before any byte is sent', async (length, code) => {
  expect((await create(length)).body.code).toBe(code);
});

test('an upload that is refused, given up or left for a week is removed', async () => {
  const text = Buffer.from('Not a document');
  const [refused, givenUp, left] = [await open(text), await open(), await open()];
  await patient.patch(refused, text, from(0));
  expect((await patient.post(`${refused}/document`, DETAILS)).body.code).toBe('wrong_file_type');
  await patient.delete(givenUp, undefined, TUS);

  const statuses = () =>
    Promise.all([refused, givenUp, left].map(async address => (await head(address)).status));
  expect(await statuses()).toEqual([404, 404, 200]);
  await world.advance(7 * DAY);
  expect(await statuses()).toEqual([404, 404, 404]);
});

test('an upload for a dependant who was removed can go to another person, with no byte sent again', async () => {
  const { id: dependantId } = await addChild(patient);
  const address = await open();
  await patient.patch(address, PDF, from(0));
  await patient.delete(`/dependants/${dependantId}`);
  const finish = async whose =>
    (await patient.post(`${address}/document`, { ...DETAILS, ...whose })).body;

  expect((await finish({ dependantId })).code).toBe('person_gone');
  expect(await finish()).toMatchObject({ dependantId: null, sizeBytes: PDF.length });
});

test('pages sent end to end become one document, if their sizes add up', async () => {
  const pages = [await makeJpeg(), await makeJpeg({ width: 800 })];
  const bytes = Buffer.concat(pages);
  const address = await open(bytes);
  await patient.patch(address, bytes, from(0));
  const finish = async pageSizes =>
    (await patient.post(`${address}/document`, { ...DETAILS, pageSizes })).body;

  expect((await finish([pages[0].length])).code).toBe('wrong_page_sizes');
  expect((await finish(Array(21).fill(1))).code).toBe('too_many_pages');
  expect(await finish(pages.map(page => page.length))).toMatchObject({
    mimeType: 'application/pdf',
    pageCount: 2,
  });
});
