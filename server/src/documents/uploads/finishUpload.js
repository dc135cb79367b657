import { MAX_PAGES, Refusal, tooManyPages } from '@nogoya/rules';
import { arrayOf, byId, whole } from '../../platform/input/shapes.js';
import { DOCUMENT } from '../document.js';
import { DETAILS, receiveDocument } from '../receive.js';
import { wrongPageSizes } from '../refusals.js';
import { readUpload, removeUpload } from './store.js';

function splitPages(bytes, sizes) {
  if (sizes.length > MAX_PAGES) throw tooManyPages();
  let end = 0;
  const pages = sizes.map(size => bytes.subarray(end, (end += size)));
  if (end !== bytes.length) throw wrongPageSizes();
  return pages;
}

export default {
  method: 'POST',
  url: '/uploads/:id/document',
  summary: 'Makes a document of a whole upload. A repeat gives the same document',
  description:
    'An upload may hold photographed pages end to end. `pageSizes` then gives the bytes of each, and they become one PDF.',
  access: ['patient', 'doctor'],
  params: byId,
  body: {
    ...DETAILS,
    properties: { ...DETAILS.properties, pageSizes: arrayOf(whole, { minItems: 1 }) },
  },
  response: DOCUMENT,

  async handle(ctx, { params: { id }, body }) {
    let bytes;
    async function read() {
      const sent = await readUpload(ctx, id);
      return (bytes = body.pageSizes ? splitPages(sent, body.pageSizes) : sent);
    }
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
