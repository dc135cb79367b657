import { HOUR, MINUTE, SECOND, shift } from '@nogoya/rules';

const PURPOSE = 'document';
const SWEEP_BATCH = 100;

export const readStoredFile = async ({ keys, storage }, path) =>
  keys.open(PURPOSE, await storage.get(path));

const writeStoredFile = ({ keys, storage }, path, bytes) =>
  storage.put(path, keys.seal(PURPOSE, bytes));

export const resealFile = async (ctx, path) =>
  writeStoredFile(ctx, path, await readStoredFile(ctx, path));

/** The decrypted bytes of a row of `documents`. */
export const readDocumentBytes = (ctx, { storagePath }) => readStoredFile(ctx, storagePath);

const loosen = ({ db }, paths, removeAt) =>
  db
    .insertInto('looseFiles')
    .values(paths.map(path => ({ path, removeAt })))
    .execute();

/**
 * Stores `{ path: bytes }` encrypted. They are noted as loose first, so that they go again
 * whatever stops the caller before its `forgetLoose` commits.
 */
export async function storeFiles(ctx, files) {
  await loosen(ctx, Object.keys(files), shift(ctx.clock.now(), HOUR));
  await Promise.all(
    Object.entries(files).map(([path, bytes]) => writeStoredFile(ctx, path, bytes)),
  );
}

export const forgetLoose = ({ db }, paths) =>
  db.deleteFrom('looseFiles').where('path', 'in', paths).execute();

/** Deletes documents in the caller's transaction. Their files go within seconds of its commit. */
export const removeDocuments = (ctx, ids) =>
  ctx.transaction(async tx => {
    const removed = await tx.db
      .deleteFrom('documents')
      .where('id', '=', eb => eb.fn.any(eb.val(ids)))
      .returning(['storagePath', 'thumbnailPath'])
      .execute();
    const paths = removed.flatMap(Object.values).filter(Boolean);
    if (paths.length > 0) await loosen(tx, paths, tx.now);
  });

export const sweepLooseFiles = {
  name: 'sweep loose files',
  everyMs: 5 * SECOND,

  async run(ctx) {
    const { db, now, storage } = ctx;
    const due = db
      .selectFrom('looseFiles')
      .select('path')
      .where('removeAt', '<=', now)
      .limit(SWEEP_BATCH)
      .forUpdate()
      .skipLocked();
    const claimed = await db
      .updateTable('looseFiles')
      .set({ removeAt: shift(now, MINUTE) })
      .where('path', 'in', due)
      .returning('path')
      .execute();
    if (claimed.length === 0) return;

    const paths = claimed.map(({ path }) => path);
    await Promise.all(paths.map(path => storage.remove(path)));
    await forgetLoose(ctx, paths);
    await this.run(ctx);
  },
};
