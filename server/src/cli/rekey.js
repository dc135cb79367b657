import { resealPins } from '../accounts/pin/pin.js';
import { isLost, readStoredFile, writeStoredFile } from '../documents/sealedFiles.js';
import { pagedList } from '../platform/database/paging.js';
import { uuid } from '../platform/input/shapes.js';
import { withContext } from './parts.js';

const fetchPage = pagedList({ by: { id: uuid } }, ({ db }) =>
  db.selectFrom('documents').selectAll(),
);

const resealFile = async (ctx, path) => writeStoredFile(ctx, path, await readStoredFile(ctx, path));

/** Gives a line for each of the document's files that is lost. */
async function reseal(ctx, { id, storagePath, thumbnailPath }) {
  const paths = [storagePath, thumbnailPath].filter(Boolean);
  const outcomes = await Promise.allSettled(paths.map(path => resealFile(ctx, path)));
  // A document deleted meanwhile must not have its files written back.
  const isKept = await ctx.db
    .selectFrom('documents')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!isKept) {
    await Promise.all(paths.map(path => ctx.storage.remove(path)));
    return [];
  }
  return outcomes.flatMap(({ reason }, index) => {
    if (reason && !isLost(reason)) throw reason;
    return reason ? `document ${id}, ${paths[index]}: ${reason.cause.message}` : [];
  });
}

function reportLoss(what) {
  console.error(`LOST  ${what}`);
  process.exitCode = 1;
}

export default {
  usage: { rekey: 'Encrypts every stored file and PIN key again with the first secret of SECRETS' },

  run: settings =>
    withContext(settings, async ctx => {
      let count = 0;
      let cursor;
      do {
        const page = await fetchPage(ctx, { cursor });
        const losses = await Promise.all(page.items.map(document => reseal(ctx, document)));
        losses.flat().forEach(reportLoss);
        count += losses.filter(lines => lines.length === 0).length;
        cursor = page.nextCursor;
      } while (cursor);
      console.log(`Documents under the first secret: ${count}`);
      const pins = await resealPins(ctx);
      for (const id of pins.lostIds) reportLoss(`PIN of patient ${id}: no secret opens it`);
      console.log(`PINs under the first secret: ${pins.count}`);
    }),
};
