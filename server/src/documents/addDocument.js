import { randomUUID } from 'node:crypto';
import { notFound } from '../platform/refusals.js';
import { unscheduleRemoval, storeFiles } from './files.js';
import { prepareFile } from './intake/prepare.js';

/** Holds off a deletion of the person until this transaction ends, or refuses after one. */
const holdPerson = ({ db }, table, id) =>
  db
    .selectFrom(table)
    .select('id')
    .where(eb => eb.and({ id, deletedAt: null }))
    .forShare()
    .executeTakeFirstOrThrow(() => notFound());

export const findByUploadKey = ({ db }, uploadKey) =>
  db.selectFrom('documents').selectAll().where('uploadKey', '=', uploadKey).executeTakeFirst();

/**
 * The one way in for a file. Beside `bytes` it takes columns of `documents`: `patientId`, `title`,
 * `type`, `uploadedBy`, and maybe `dependantId`, `appointmentId`, `uploadKey` and `createdAt`.
 * It writes to storage, so it is never called inside a transaction.
 */
export async function addDocument(ctx, { bytes: sent, ...columns }) {
  const { bytes, thumbnail, ...described } = await prepareFile(sent);
  const id = randomUUID();
  const storagePath = `documents/${id.slice(0, 2)}/${id}`;
  const thumbnailPath = thumbnail && `${storagePath}.thumbnail`;
  const files = { [storagePath]: bytes, ...(thumbnail && { [thumbnailPath]: thumbnail }) };
  await storeFiles(ctx, files);

  return ctx.transaction(async tx => {
    await holdPerson(tx, 'patients', columns.patientId);
    if (columns.dependantId) await holdPerson(tx, 'dependants', columns.dependantId);
    const added = await tx.db
      .insertInto('documents')
      .values({
        id,
        storagePath,
        thumbnailPath,
        sizeBytes: bytes.length,
        createdAt: tx.now,
        ...described,
        ...columns,
      })
      .onConflict(conflict => conflict.column('uploadKey').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!added) return findByUploadKey(tx, columns.uploadKey);
    await unscheduleRemoval(tx, Object.keys(files));
    return added;
  });
}
