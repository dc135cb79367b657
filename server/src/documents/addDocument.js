import { randomUUID } from 'node:crypto';
import { announceFamily } from '../accounts/person.js';
import { notFound } from '../platform/refusals.js';
import { closeTask } from '../tasks/task.js';
import { storeFiles, thumbnailPathOf, unscheduleRemoval } from './files.js';
import { prepareFile } from './intake/prepare.js';
import { personGone } from './refusals.js';

/** Holds off a deletion of the person until this transaction ends, or refuses after one. */
const holdPerson = ({ db }, table, which, refuse) =>
  db
    .selectFrom(table)
    .select('id')
    .where(eb => eb.and({ ...which, deletedAt: null }))
    .forShare()
    .executeTakeFirstOrThrow(() => refuse());

export const holdDependant = (ctx, { patientId, dependantId }) =>
  holdPerson(ctx, 'dependants', { id: dependantId, patientId }, personGone);

export const findByUploadKey = ({ db }, uploadKey) =>
  db.selectFrom('documents').selectAll().where('uploadKey', '=', uploadKey).executeTakeFirst();

/**
 * The one way in for a file. Beside `bytes`, or a list of them for photographed pages, it takes
 * columns of `documents`: at least `patientId`, `title`, `type` and `uploadedBy`.
 * It writes to storage, so it is never called inside a transaction.
 */
export async function addDocument(ctx, { bytes: sent, ...columns }) {
  const { bytes, thumbnail, awaitsPreview, ...described } = await prepareFile(sent);
  const id = randomUUID();
  const storagePath = `documents/${id.slice(0, 2)}/${id}`;
  const thumbnailPath = thumbnail && thumbnailPathOf(storagePath);
  const files = { [storagePath]: bytes, ...(thumbnail && { [thumbnailPath]: thumbnail }) };
  await storeFiles(ctx, files);

  return ctx.transaction(async tx => {
    await holdPerson(tx, 'patients', { id: columns.patientId }, notFound);
    if (columns.dependantId) await holdDependant(tx, columns);
    const added = await tx.db
      .insertInto('documents')
      .values({
        id,
        storagePath,
        thumbnailPath,
        sizeBytes: bytes.length,
        createdAt: tx.now,
        previewAt: awaitsPreview ? tx.now : null,
        ...described,
        ...columns,
      })
      .onConflict(conflict => conflict.column('uploadKey').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!added) return findByUploadKey(tx, columns.uploadKey);
    await unscheduleRemoval(tx, Object.keys(files));
    const { taskId, patientId } = added;
    if (taskId) await closeTask(tx, { id: taskId, patientId, kind: 'result' }, 'done');
    if (!added.appointmentId) announceFamily(tx, patientId);
    return added;
  });
}
