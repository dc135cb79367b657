import { Readable } from 'node:stream';
import { dayOf, HOUR, refusal } from '@nogoya/rules';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { readDocumentBytes } from '../../documents/files.js';
import { limit } from '../../platform/limits.js';
import { toFhirBundle } from './fhir.js';
import { gatherRecord } from './gather.js';
import { summaryPage } from './summaryPage.js';

const exportsPerHour = limit({
  name: 'record exports',
  max: 10,
  windowMs: HOUR,
  refuse: refusal(429, 'too_many_requests', {
    fr: 'Vous avez déjà exporté votre dossier plusieurs fois. Réessayez dans une heure.',
    en: 'You have already exported your record several times. Try again in an hour.',
  }),
});

/** Reads each document only when the client has taken the one before, so memory holds one at a time. */
async function* zipOf(ctx, record) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  function add(file, bytes) {
    zip.add(file);
    file.push(bytes, true);
    return chunks.splice(0);
  }

  yield* add(new ZipDeflate('dossier.html'), Buffer.from(summaryPage(record)));
  yield* add(new ZipDeflate('fhir-r4.json'), Buffer.from(toFhirBundle(ctx, record)));
  for (const document of record.documents)
    yield* add(new ZipPassThrough(document.path), await readDocumentBytes(ctx, document));
  zip.end();
  yield* chunks;
}

export default {
  method: 'GET',
  url: '/me/export',
  summary: 'The whole record as a zip: a page to read, a FHIR R4 bundle and the documents',
  access: ['patient'],

  async handle(ctx, request, reply) {
    await exportsPerHour.spend(ctx, ctx.caller.id);
    const record = await gatherRecord(ctx);
    reply
      .type('application/zip')
      .header('Content-Disposition', `attachment; filename="nogoya-${dayOf(ctx.now)}.zip"`);
    return Readable.from(zipOf(ctx, record), { objectMode: false });
  },
};
