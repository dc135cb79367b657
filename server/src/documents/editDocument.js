import { canMoveDocument, DOCUMENT_TYPES, readDocumentTitle } from '@nogoya/rules';
import { announceFamily } from '../accounts/person.js';
import { byId, fields, nullable, oneOf, text, uuid } from '../platform/input/shapes.js';
import { reopenTask } from '../tasks/task.js';
import { holdDependant } from './addDocument.js';
import { DOCUMENT, lockDocument } from './document.js';
import { documentIsShared } from './refusals.js';

/** It leaves behind the visit and the task of the person that it was filed under. */
async function move(ctx, { patientId, taskId }, dependantId) {
  if (dependantId) await holdDependant(ctx, { patientId, dependantId });
  if (taskId) await reopenTask(ctx, { id: taskId, patientId });
  return { dependantId, appointmentId: null, taskId: null };
}

export default {
  method: 'PATCH',
  url: '/documents/:id',
  summary: 'Renames an upload that was never sent to a doctor, or moves one to another person',
  description:
    'A null `dependantId` is the account holder. A file that was uploaded in a thread and sent there stays with the person seen.',
  access: ['patient'],
  params: byId,
  body: fields({}, { title: text, type: oneOf(DOCUMENT_TYPES), dependantId: nullable(uuid) }),
  response: DOCUMENT,

  handle: (ctx, { params: { id }, body }) =>
    ctx.transaction(async tx => {
      const document = await lockDocument(tx, id);
      const { title, type, dependantId } = { ...document, ...body };
      const isRenamed = 'title' in body || 'type' in body;
      if (!(isRenamed ? document.canChange : canMoveDocument(document))) throw documentIsShared();
      const changes = {
        title: readDocumentTitle(title),
        type,
        ...(dependantId !== document.dependantId && (await move(tx, document, dependantId))),
      };
      await tx.db.updateTable('documents').set(changes).where('id', '=', id).execute();
      announceFamily(tx, document.patientId);
      return { ...document, ...changes };
    }),
};
