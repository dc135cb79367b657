import { DOCUMENT_TYPES, HOUR, readDocumentTitle } from '@nogoya/rules';
import { checkThreadIsOpen } from '../appointments/openThread.js';
import { fields, nullable, oneOf, text, uuid, verbatim } from '../platform/input/shapes.js';
import { limit } from '../platform/limits.js';
import { addDocument, findByUploadKey } from './addDocument.js';
import { whenRoomFor } from './capacity.js';
import { personGone, threadMissing } from './refusals.js';
import { checkStorageIsUp } from './sealedFiles.js';

export const uploadLimit = limit({ name: 'upload', max: 300, windowMs: HOUR });

/** What a caller says about a file, by either route. A repeated `clientTempId` adds nothing. */
export const DETAILS = fields(
  { title: text, type: oneOf(DOCUMENT_TYPES) },
  {
    appointmentId: nullable(uuid),
    dependantId: nullable(uuid),
    taskId: { ...nullable(uuid), description: 'The task that asked for this result' },
    clientTempId: { ...verbatim, maxLength: 64 },
  },
);

/** A file sent in a thread goes to the record of the person seen. */
async function findRecord(ctx, { appointmentId, dependantId }) {
  if (appointmentId) {
    const appointment = await ctx.findOwn('appointments', appointmentId);
    await checkThreadIsOpen(ctx, appointment);
    return {
      appointmentId,
      patientId: appointment.patientId,
      dependantId: appointment.dependantId,
    };
  }
  if (ctx.caller.role === 'doctor') throw threadMissing();
  if (dependantId && (await ctx.findOwn('dependants', dependantId)).deletedAt) throw personGone();
  return { patientId: ctx.caller.id, dependantId };
}

/**
 * Adds the caller's file to the right record. `findFile` gives `{ sizeBytes, read }`, and is not
 * called for a repeat.
 */
export async function receiveDocument(ctx, details, findFile) {
  const uploadKey = details.clientTempId ? `${ctx.caller.id} ${details.clientTempId}` : null;
  const earlier = uploadKey && (await findByUploadKey(ctx, uploadKey));
  if (earlier) return earlier;

  const columns = {
    title: readDocumentTitle(details.title),
    type: details.type,
    uploadedBy: ctx.caller.role,
    taskId: ctx.caller.role === 'patient' ? details.taskId : null,
    uploadKey,
    ...(await findRecord(ctx, details)),
  };
  const file = await findFile();
  return whenRoomFor(file.sizeBytes, async () => {
    checkStorageIsUp(ctx);
    return addDocument(ctx, { ...columns, bytes: await file.read() });
  });
}
