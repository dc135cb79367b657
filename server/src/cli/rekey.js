import { resealPins } from '../accounts/pin/pin.js';
import { resealFile } from '../documents/files.js';
import { pagedList } from '../platform/database/paging.js';
import { uuid } from '../platform/input/shapes.js';
import { withContext } from './parts.js';

const fetchPage = pagedList({ by: { id: uuid } }, ({ db }) =>
  db.selectFrom('documents').selectAll(),
);

async function reseal(ctx, { id, storagePath, thumbnailPath }) {
  const paths = [storagePath, thumbnailPath].filter(Boolean);
  const outcomes = await Promise.allSettled(paths.map(path => resealFile(ctx, path)));
  // A document deleted meanwhile must not have its files written back.
  const isKept = await ctx.db
    .selectFrom('documents')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!isKept) return Promise.all(paths.map(path => ctx.storage.remove(path)));
  const failure = outcomes.find(({ reason }) => reason);
  if (failure) throw new Error(`Document ${id}: ${failure.reason.message}`);
}

export default {
  usage: { rekey: 'Encrypts every stored file and PIN key again with the first secret of SECRETS' },

  run: settings =>
    withContext(settings, async ctx => {
      let count = 0;
      let cursor;
      do {
        const page = await fetchPage(ctx, { cursor });
        await Promise.all(page.items.map(document => reseal(ctx, document)));
        count += page.items.length;
        cursor = page.nextCursor;
      } while (cursor);
      console.log(`Documents under the first secret: ${count}`);
      console.log(`PINs under the first secret: ${await resealPins(ctx)}`);
    }),
};
