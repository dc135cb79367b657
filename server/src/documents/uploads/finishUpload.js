import { Refusal } from '@nogoya/rules';
import { byId } from '../../platform/input/shapes.js';
import { DOCUMENT } from '../document.js';
import { DETAILS, receiveDocument } from '../receive.js';
import { readUpload, removeUpload } from './store.js';

export default {
  method: 'POST',
  url: '/uploads/:id/document',
  summary: 'Makes a document of a whole upload. A repeat gives the same document',
  access: ['patient', 'doctor'],
  params: byId,
  body: DETAILS,
  response: DOCUMENT,

  async handle(ctx, { params: { id }, body }) {
    let bytes;
    const read = async () => (bytes = await readUpload(ctx, id));
    const document = await receiveDocument(ctx, { clientTempId: id, ...body }, read).catch(
      async error => {
        // A wrong title can be put right without sending the file again. A wrong file cannot.
        if (bytes && error instanceof Refusal) await removeUpload(ctx, id);
        throw error;
      },
    );
    await removeUpload(ctx, id);
    return document;
  },
};
