import { startS3 } from '@nogoya/dev/stand-ins/s3.js';
import { ok } from '@nogoya/dev/testing/bookings.js';
import { fetchBytes, makePdf, postDocument } from '@nogoya/dev/testing/files.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { sendInSlices } from '@nogoya/dev/testing/uploads.js';
import { MAX_FILE_BYTES, SECOND } from '@nogoya/rules';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { createLog } from '../platform/log.js';
import { openStoredFile, writeStoredFile } from './sealedFiles.js';

const s3 = await startS3();
const world = serverUnderTest({
  env: { ...s3.env, S3_TIMEOUT_SECONDS: '2' },
  log: createLog('silent'),
});
let patient;
beforeEach(async () => void (patient = await world.patient()));
afterAll(s3.close);

const keyOf = name => [...s3.files.keys()].find(key => key.endsWith(name));
const download = async ({ id }) =>
  patient.get((await ok(patient.post(`/documents/${id}/link`))).url);

async function stored(name, bytes) {
  await writeStoredFile(world.newContext(), name, bytes);
  return openStoredFile(world.newContext(), name);
}

async function join(pieces, got = []) {
  for await (const piece of pieces) got.push(piece);
  return Buffer.concat(got);
}

it('refuses with a time to retry while the bucket hangs, and keeps the upload for then', async () => {
  const pdf = makePdf();
  const earlier = await ok(postDocument(patient, pdf));
  const finish = await sendInSlices(patient, pdf);
  s3.outage = 'hang';
  const first = await finish();
  const { calls } = s3;
  const others = [
    finish(),
    postDocument(patient, pdf),
    download(earlier),
    patient.get('/me/export'),
  ];

  for (const { status, body, headers } of [first, ...(await Promise.all(others))]) {
    expect([status, body.code]).toEqual([503, 'files_unavailable']);
    const seconds = Math.ceil((new Date(body.retryAt) - world.now()) / SECOND);
    expect([seconds >= 15, headers.get('retry-after')]).toEqual([true, String(seconds)]);
  }
  expect(s3.calls).toBe(calls);

  s3.outage = null;
  await world.advance(new Date(first.body.retryAt) - world.now());
  expect(await fetchBytes(patient, await ok(finish()))).toEqual(pdf);
});

it('asks again after a passing error of the bucket’s', async () => {
  s3.outage = 'refuse once';
  expect((await postDocument(patient, makePdf())).status).toBe(200);
});

it('gives any range of a file, whatever its pieces', async () => {
  const bytes = makePdf(3 * 65_536 - 32);
  const read = await stored('ranges', bytes);
  const edge = fc.oneof(fc.nat(bytes.length - 1), fc.constantFrom(0, 65_503, 65_504, 196_575));
  await fc.assert(
    fc.asyncProperty(edge, edge, async (...edges) => {
      const [start, end] = [Math.min(...edges), Math.max(...edges)];
      return (await join(read({ start, end }))).equals(bytes.subarray(start, end + 1));
    }),
    { seed: 1, numRuns: 40 },
  );
});

it('goes on when the bucket drops a reader who has paused', async () => {
  const bytes = makePdf(MAX_FILE_BYTES);
  const pieces = (await stored('paused', bytes))();
  const { value: first } = await pieces.next();
  const { calls } = s3;
  s3.dropReaders();
  expect((await join(pieces, [first])).equals(bytes)).toBe(true);
  expect(s3.calls).toBeGreaterThan(calls);
});

it('lets out no byte that was changed in storage, even during the download', async () => {
  const read = await stored('changed', makePdf(200_000));
  s3.files.get(keyOf('changed'))[100_000] ^= 1;
  const got = [];
  await expect(join(read(), got)).rejects.toThrow('file_lost');
  expect(Buffer.concat(got).length).toBeLessThan(99_000);
});

it('names a missing or damaged file, and exports all the rest', async () => {
  const pdf = makePdf(200_000);
  const [whole, missing, damaged] = await Promise.all(
    ['Bilan', 'Radio', 'Scanner'].map(title => ok(postDocument(patient, pdf, { title }))),
  );
  s3.files.delete(keyOf(missing.id));
  s3.files.get(keyOf(damaged.id))[150_000] ^= 1;
  for (const lost of [missing, damaged])
    expect(await download(lost)).toMatchObject({ status: 410, body: { code: 'file_lost' } });

  const files = unzipSync(await ok(patient.get('/me/export')));
  const path = `documents/${whole.id}.pdf`;
  expect(Object.keys(files)).toEqual([path, 'dossier.html', 'fhir-r4.json']);
  expect(pdf.equals(files[path])).toBe(true);
  const named = strFromU8(files['dossier.html']).match(/\w+(?= <b>\(fichier introuvable)/g);
  expect(named.sort()).toEqual(['Radio', 'Scanner']);
  expect(strFromU8(files['fhir-r4.json']).match(/documents\/[^"]+/g)).toEqual([path]);
});
