import { byId, fields, oneOf } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { openDocument } from './document.js';
import { shrinkThumbnail } from './intake/pictures.js';
import { readStoredFile } from './sealedFiles.js';

export default {
  method: 'GET',
  url: '/documents/:id/thumbnail',
  summary: 'A JPEG of a photo or of a PDF’s first page: 400 px, or 240 when small',
  description: 'A PDF that is locked, or too heavy to render, has none.',
  answers: 'image/jpeg',
  access: ['patient', 'doctor'],
  params: byId,
  query: fields({}, { size: oneOf(['small', 'large']) }),

  async handle(ctx, { params, query }, reply) {
    const { thumbnailPath } = await openDocument(ctx, params.id);
    if (!thumbnailPath) throw notFound();
    const thumbnail = await readStoredFile(ctx, thumbnailPath);
    reply.type('image/jpeg');
    return query.size === 'small' ? shrinkThumbnail(thumbnail) : thumbnail;
  },
};
