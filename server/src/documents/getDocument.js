import { byId } from '../platform/input/shapes.js';
import { DOCUMENT, openDocument } from './document.js';

export default {
  method: 'GET',
  url: '/documents/:id',
  summary: 'One document, without its bytes',
  access: ['patient', 'doctor'],
  params: byId,
  response: DOCUMENT,
  handle: (ctx, { params }) => openDocument(ctx, params.id),
};
