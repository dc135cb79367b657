import { byId } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { openDocument } from './document.js';
import { readStoredFile } from './files.js';

export default {
  method: 'GET',
  url: '/documents/:id/thumbnail',
  summary: 'A small JPEG of a photo. A PDF has none',
  access: ['patient', 'doctor'],
  params: byId,

  async handle(ctx, { params }, reply) {
    const { thumbnailPath } = await openDocument(ctx, params.id);
    if (!thumbnailPath) throw notFound();
    reply.type('image/jpeg');
    return readStoredFile(ctx, thumbnailPath);
  },
};
