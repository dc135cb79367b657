import { logAccess } from '../accounts/accessLog.js';
import { fetchPage } from '../platform/paging.js';
import { listOf, pageQuery } from '../platform/shapes.js';
import { DOCUMENT, selectDocuments } from './document.js';

export default {
  method: 'GET',
  url: '/documents',
  summary: 'A patient’s documents, or those shared with a doctor, newest first',
  access: ['patient', 'doctor'],
  query: pageQuery(),
  response: listOf(DOCUMENT),

  async handle(ctx, { query: { cursor } }) {
    const page = await fetchPage(selectDocuments(ctx), { by: ['createdAt', 'id'], cursor });
    for (const patientId of new Set(page.items.map(document => document.patientId))) {
      await logAccess(ctx, { action: 'document', patientId });
    }
    return page;
  },
};
