import { MAX_PAGES, Refusal, tooManyPages } from '@nogoya/rules';
import { arrayOf, byId, whole } from '../../platform/input/shapes.js';
import { checkLineIsShort } from '../capacity.js';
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
    async function read(upload) {
      const sent = await readUpload(ctx, upload);
      return (bytes = body.pageSizes ? splitPages(sent, body.pageSizes) : sent);
    }
    async function findFile() {
      const upload = await ctx.findOwn('uploads', id);
      checkLineIsShort(ctx, upload.sizeBytes);
      return { ...upload, read: () => read(upload) };
    }
    const document = await receiveDocument(ctx, { clientTempId: id, ...body }, findFile).catch(
      async error => {
        // A wrong title can be put right without sending the file again. A wrong file cannot.
        const isJudged = bytes && error instanceof Refusal && !error.details.retryAt;
        if (isJudged) await removeUpload(ctx, id);
        throw error;
      },
    );
    await removeUpload(ctx, id);
    return document;
  },
};
