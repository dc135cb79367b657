import { HOUR, MINUTE, SECOND, shift } from '@nogoya/rules';
import { onDueRows } from '../platform/jobs/dueRows.js';
import { reopenTask } from '../tasks/task.js';
import { writeStoredFile } from './sealedFiles.js';

export const thumbnailPathOf = storagePath => `${storagePath}.thumbnail`;

const scheduleRemoval = ({ db }, paths, removeAt) =>
  db
    .insertInto('unusedFiles')
    .values(paths.map(path => ({ path, removeAt })))
    .onConflict(conflict => conflict.column('path').doUpdateSet({ removeAt }))
    .execute();

/**
 * Stores `{ path: bytes }` encrypted. Their removal is scheduled first, so that they go again
 * whatever stops the caller before its `unscheduleRemoval` commits.
 */
export async function storeFiles(ctx, files) {
  await scheduleRemoval(ctx, Object.keys(files), shift(ctx.clock.now(), HOUR));
  await Promise.all(
    Object.entries(files).map(([path, bytes]) => writeStoredFile(ctx, path, bytes)),
  );
}

export const unscheduleRemoval = ({ db }, paths) =>
  db.deleteFrom('unusedFiles').where('path', 'in', paths).execute();

/** Deletes documents in the caller's transaction. Their files go within seconds of its commit. */
export const removeDocuments = (ctx, ids) =>
  ctx.transaction(async tx => {
    const removed = await tx.db
      .deleteFrom('documents')
      .where('id', '=', eb => eb.fn.any(eb.val(ids)))
      .returningAll()
      .execute();
    for (const { taskId, patientId } of removed)
      if (taskId) await reopenTask(tx, { id: taskId, patientId });
    const paths = removed.flatMap(one => [one.storagePath, one.thumbnailPath]).filter(Boolean);
    if (paths.length > 0) await scheduleRemoval(tx, paths, tx.now);
  });

export const removeUnusedFiles = {
  name: 'remove unused files',
  everyMs: 5 * SECOND,
  run: onDueRows({
    table: 'unusedFiles',
    key: 'path',
    batchSize: 100,
    due: (files, now) => files.where('removeAt', '<=', now),
    claim: now => ({ removeAt: shift(now, MINUTE) }),
    async deliver(ctx, files) {
      const paths = files.map(({ path }) => path);
      await Promise.all(paths.map(path => ctx.storage.remove(path)));
      await unscheduleRemoval(ctx, paths);
    },
  }),
};
