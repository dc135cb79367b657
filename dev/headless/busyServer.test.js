import { GatewayError } from '@nogoya/server/gateways/GatewayError.js';
import { createLog } from '@nogoya/server/platform/log.js';
import { SECOND } from '@nogoya/rules';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ok } from '../testing/bookings.js';
import { storedBodies } from '../testing/chat.js';
import { makePdf, postDocument } from '../testing/files.js';
import { serverUnderTest } from '../testing/serverUnderTest.js';
import { waitUntil } from '../testing/waiting.js';
import { phonesUnderTest } from './phonesUnderTest.js';

const world = serverUnderTest({ log: createLog('silent') });
const phoneOf = phonesUnderTest(world);
const PDF = makePdf();
// What the server asks for with `Math.random` as it is set below. No other timer is of this length.
const ASKED_MS = 15 * SECOND + 15;
let appointment, phone, waits;

beforeEach(async () => {
  const { setTimeout } = globalThis;
  waits = [];
  vi.spyOn(globalThis, 'setTimeout').mockImplementation((end, ms, ...rest) =>
    ms === ASKED_MS ? void waits.push(end) : setTimeout(end, ms, ...rest),
  );
  appointment = await world.appointment();
  phone = await phoneOf(appointment.patient);
  vi.spyOn(Math, 'random').mockReturnValue(0.001);
});
afterEach(() => vi.restoreAllMocks());

const failOnce = method =>
  vi.spyOn(world.newContext().storage, method).mockImplementationOnce(() => {
    throw new GatewayError('s3_silent');
  });

it('sends a refused file again at the time that the server gave, and not before', async () => {
  const put = failOnce('put');
  const path = phone.app.pathOfUri(await phone.app.saveInCache('file', PDF));
  const file = { path, title: 'Bilan', mimeType: 'application/pdf', sizeBytes: PDF.length };
  await phone.app.sendFile(appointment.id, file, 'Voici');
  await waitUntil(() => waits.length === 1);

  phone.app.socket.reconnect();
  await phone.settle();
  expect(put).toHaveBeenCalledTimes(2);
  waits[0]();
  await expect.poll(() => storedBodies(world, appointment)).toEqual(['Voici']);
});

it('says why a document cannot be fetched, and holds her next try until that time', async () => {
  const document = await ok(postDocument(appointment.patient, PDF));
  const stream = failOnce('stream');
  await expect(phone.app.fetchDocumentFile(document)).rejects.toMatchObject({
    wording: expect.stringContaining('indisponibles pour le moment'),
  });

  const again = phone.app.fetchDocumentFile(document);
  await phone.settle();
  expect(stream).toHaveBeenCalledOnce();
  waits[0]();
  expect(PDF.equals(await phone.app.fileSystem.read(await again))).toBe(true);
});
