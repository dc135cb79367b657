import { HOUR, SECOND, shift } from '@nogoya/rules';
import { onDueRows } from '../platform/jobs/dueRows.js';
import { storeFiles, thumbnailPathOf, unscheduleRemoval } from './files.js';
import { previewPdf } from './intake/pdf.js';
import { isLost, readStoredFile } from './sealedFiles.js';

/** For the PDFs that 1.0.0 stored, and those that came while too many others were waiting. */
export default {
  name: 'draw the first page of PDFs',
  everyMs: 5 * SECOND,
  run: onDueRows({
    table: 'documents',
    batchSize: 3,
    due: (documents, now) => documents.where('previewAt', '<=', now).orderBy('previewAt', 'desc'),
    claim: now => ({ previewAt: shift(now, HOUR) }),
    async deliver(ctx, documents) {
      await Promise.all(documents.map(document => addPreview(ctx, document)));
      // A whole archive in one run would take a core for hours, and hold up a shutdown.
      return false;
    },
  }),
};

async function addPreview(ctx, document) {
  const { pageCount, thumbnail } = await readStoredFile(ctx, document.storagePath).then(
    previewPdf,
    error => (isLost(error) ? {} : Promise.reject(error)),
  );
  const thumbnailPath = thumbnail && thumbnailPathOf(document.storagePath);
  if (thumbnail) await storeFiles(ctx, { [thumbnailPath]: thumbnail });

  await ctx.transaction(async tx => {
    const isStillThere = await tx.db
      .updateTable('documents')
      .set({ pageCount, thumbnailPath, previewAt: null })
      .where('id', '=', document.id)
      .returning('id')
      .executeTakeFirst();
    if (isStillThere && thumbnail) await unscheduleRemoval(tx, [thumbnailPath]);
  });
}
