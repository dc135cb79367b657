import { DOCUMENT_TYPES, threadState } from '@nogoya/rules';
import { sql } from 'kysely';
import { logAccess } from '../accounts/accessLog.js';
import { statement } from '../platform/database/statement.js';
import {
  flag,
  instant,
  nullable,
  oneOf,
  record,
  text,
  uuid,
  whole,
} from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';

export const DOCUMENT = record({
  id: uuid,
  patientId: uuid,
  dependantId: nullable(uuid),
  appointmentId: nullable(uuid),
  title: text,
  type: oneOf(DOCUMENT_TYPES),
  mimeType: text,
  sizeBytes: whole,
  width: nullable(whole),
  height: nullable(whole),
  pageCount: { ...nullable(whole), description: 'Null for a PDF that is locked or not yet read' },
  uploadedBy: oneOf(['patient', 'doctor']),
  createdAt: instant,
  canChange: flag,
});

/** Selects `canChange`: a patient's own upload that was never sent to a doctor. */
const selectCanChange = eb =>
  eb
    .and([
      eb('documents.uploadedBy', '=', 'patient'),
      eb.not(
        eb.exists(
          eb.selectFrom('messages').select('seq').whereRef('attachmentId', '=', 'documents.id'),
        ),
      ),
    ])
    .as('canChange');

const readShares = statement((ctx, { documentId = null }) => {
  const through = (table, column) =>
    ctx
      .own('appointments')
      .innerJoin(table, 'appointmentId', 'appointments.id')
      .select([`${column} as id`, 'status', 'confirmedAt', 'completedAt'])
      .select(sql.lit(table === 'documents').as('isOwn'))
      .where(column, documentId ? '=' : 'is not', documentId);
  return through('documents', 'documents.id')
    .where('uploadedBy', '=', 'doctor')
    .unionAll(through('messages', 'attachmentId'));
});

/** A doctor keeps what they uploaded, and sees what was shared in a thread until it closes. */
export async function findSharedIds(ctx, documentId) {
  if (ctx.caller.role === 'patient') return undefined;
  return (await readShares(ctx, { documentId }))
    .filter(share => share.isOwn || threadState(share, ctx.now) === 'open')
    .map(share => share.id);
}

/** The documents that the caller may read: a patient's own, or a doctor's `sharedIds`. */
export function selectDocuments(ctx, { sharedIds }) {
  const documents =
    ctx.caller.role === 'patient'
      ? ctx.own('documents')
      : ctx.db.selectFrom('documents').where('id', '=', sql`any(${sharedIds})`);
  return documents.selectAll().select(selectCanChange);
}

const readDocument = statement((ctx, { id, hold, sharedIds }) =>
  selectDocuments(ctx, { sharedIds })
    .where('id', '=', id)
    .$if(hold, query => query.forKeyShare('documents')),
);

/** With `hold`, it can be neither renamed nor deleted until the transaction ends. */
export async function findDocument(ctx, id, { hold = false } = {}) {
  const [document] = await readDocument(ctx, { id, hold, sharedIds: await findSharedIds(ctx, id) });
  if (!document) throw notFound();
  return document;
}

/** Finds a document in order to show it, which for a doctor is logged. */
export async function openDocument(ctx, id) {
  const document = await findDocument(ctx, id);
  await logAccess(ctx, { action: 'document', patientId: document.patientId, subjectId: id });
  return document;
}

/** Finds one of the patient's documents, and locks it against being attached meanwhile. */
export async function lockDocument(tx, id) {
  await tx.own('documents').select('id').where('id', '=', id).forUpdate().execute();
  return findDocument(tx, id);
}
