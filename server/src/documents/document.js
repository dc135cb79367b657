import { DOCUMENT_TYPES, FOLLOW_UP_MS, shift } from '@nogoya/rules';
import { logAccess } from '../accounts/accessLog.js';
import { notFound } from '../platform/refusals.js';
import { flag, instant, nullable, oneOf, record, text, uuid, whole } from '../platform/shapes.js';
import { documentIsShared } from './refusals.js';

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

/** A doctor keeps what they uploaded, and sees what was shared in a thread until it closes. */
function selectSharedIds(ctx) {
  const isOpen = eb =>
    eb.or([
      eb('status', 'in', ['confirmed', 'in_progress']),
      eb('status', '=', 'completed').and('completedAt', '>', shift(ctx.now, -FOLLOW_UP_MS)),
    ]);
  const uploaded = ctx
    .own('appointments')
    .innerJoin('documents', 'documents.appointmentId', 'appointments.id')
    .select('documents.id')
    .where('uploadedBy', '=', 'doctor');
  const attached = ctx
    .own('appointments')
    .innerJoin('messages', 'messages.appointmentId', 'appointments.id')
    .select('attachmentId')
    .where('attachmentId', 'is not', null)
    .where(isOpen);
  return uploaded.unionAll(attached);
}

/** The documents that the caller may read. */
export function selectDocuments(ctx) {
  const documents =
    ctx.caller.role === 'patient'
      ? ctx.own('documents')
      : ctx.db.selectFrom('documents').where('id', 'in', selectSharedIds(ctx));
  return documents.selectAll().select(selectCanChange);
}

/** With `hold`, it can be neither renamed nor deleted until the transaction ends. */
export const findDocument = (ctx, id, { hold = false } = {}) =>
  selectDocuments(ctx)
    .where('id', '=', id)
    .$if(hold, query => query.forKeyShare('documents'))
    .executeTakeFirstOrThrow(() => notFound());

/** Finds a document in order to show it, which for a doctor is logged. */
export async function openDocument(ctx, id) {
  const document = await findDocument(ctx, id);
  await logAccess(ctx, { action: 'document', patientId: document.patientId, subjectId: id });
  return document;
}

/** Locks a document that the patient may rename or delete, against being attached meanwhile. */
export async function lockChangeable(tx, id) {
  await tx.own('documents').select('id').where('id', '=', id).forUpdate().execute();
  const document = await findDocument(tx, id);
  if (!document.canChange) throw documentIsShared();
  return document;
}
