import { DOCUMENT_TYPES, readDocumentTitle } from '@nogoya/rules';
import { byId, fields, oneOf, text } from '../platform/input/shapes.js';
import { DOCUMENT, lockChangeable } from './document.js';

export default {
  method: 'PATCH',
  url: '/documents/:id',
  summary: 'Renames an upload of the patient’s that was never sent to a doctor',
  access: ['patient'],
  params: byId,
  body: fields({ title: text }, { type: oneOf(DOCUMENT_TYPES) }),
  response: DOCUMENT,

  handle: (ctx, { params: { id }, body }) =>
    ctx.transaction(async tx => {
      const document = await lockChangeable(tx, id);
      const changes = { title: readDocumentTitle(body.title), type: body.type ?? document.type };
      await tx.db.updateTable('documents').set(changes).where('id', '=', id).execute();
      return { ...document, ...changes };
    }),
};
