import { byId } from '../platform/input/shapes.js';
import { lockChangeable } from './document.js';
import { removeDocuments } from './files.js';

export default {
  method: 'DELETE',
  url: '/documents/:id',
  summary: 'Deletes an upload of the patient’s that was never sent to a doctor',
  access: ['patient'],
  params: byId,

  handle: (ctx, { params: { id } }) =>
    ctx.transaction(async tx => {
      await lockChangeable(tx, id);
      await removeDocuments(tx, [id]);
    }),
};
