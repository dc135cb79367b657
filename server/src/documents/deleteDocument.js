import { announceFamily } from '../accounts/person.js';
import { byId } from '../platform/input/shapes.js';
import { lockDocument } from './document.js';
import { removeDocuments } from './files.js';
import { documentIsShared } from './refusals.js';

export default {
  method: 'DELETE',
  url: '/documents/:id',
  summary: 'Deletes an upload of the patient’s that was never sent to a doctor',
  access: ['patient'],
  params: byId,

  handle: (ctx, { params: { id } }) =>
    ctx.transaction(async tx => {
      if (!(await lockDocument(tx, id)).canChange) throw documentIsShared();
      await removeDocuments(tx, [id]);
      announceFamily(tx, tx.caller.id);
    }),
};
