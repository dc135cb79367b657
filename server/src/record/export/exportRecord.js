import { Readable } from 'node:stream';
import { dayOf, HOUR, refusal } from '@nogoya/rules';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { asDownload } from '../../documents/capacity.js';
import { checkStorageIsUp, isLost, openStoredFile } from '../../documents/sealedFiles.js';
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

/** Reads no further than the client has taken. The page comes last, so that it can name what is lost. */
async function* zipOf(ctx, record) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  async function* add(file, pieces) {
    zip.add(file);
    for await (const piece of pieces) {
      file.push(piece);
      yield* chunks.splice(0);
    }
    file.push(Buffer.alloc(0), true);
  }

  for (const document of record.documents) {
    const read = await openStoredFile(ctx, document.storagePath).catch(error => {
      if (!isLost(error)) throw error;
    });
    if (read) yield* add(new ZipPassThrough(document.path), read());
    else document.path = null;
  }
  yield* add(new ZipDeflate('dossier.html'), [Buffer.from(summaryPage(record))]);
  yield* add(new ZipDeflate('fhir-r4.json'), [Buffer.from(toFhirBundle(ctx, record))]);
  zip.end();
  yield* chunks;
}

export default {
  method: 'GET',
  url: '/me/export',
  summary: 'The whole record as a zip: a page to read, a FHIR R4 bundle and the documents',
  answers: 'application/zip',
  access: ['patient'],

  async handle(ctx, request, reply) {
    checkStorageIsUp(ctx);
    const record = await asDownload(ctx, { personId: ctx.caller.id, reply }, async () => {
      await exportsPerHour.spend(ctx, ctx.caller.id);
      return gatherRecord(ctx);
    });
    reply
      .type('application/zip')
      .header('Content-Disposition', `attachment; filename="nogoya-${dayOf(ctx.now)}.zip"`);
    return Readable.from(zipOf(ctx, record), { objectMode: false });
  },
};
