import { logAccess } from '../accounts/accessLog.js';
import { pagedList } from '../platform/database/paging.js';
import { instant, listOf, pageQuery, uuid } from '../platform/input/shapes.js';
import { DOCUMENT, findSharedIds, selectDocuments } from './document.js';

const fetchPage = pagedList({ by: { createdAt: instant, id: uuid } }, selectDocuments);

export default {
  method: 'GET',
  url: '/documents',
  summary: 'A patient’s documents, or those shared with a doctor, newest first',
  access: ['patient', 'doctor'],
  query: pageQuery(),
  response: listOf(DOCUMENT),

  async handle(ctx, { query: { cursor } }) {
    const page = await fetchPage(ctx, { cursor, sharedIds: await findSharedIds(ctx) });
    for (const patientId of new Set(page.items.map(document => document.patientId))) {
      await logAccess(ctx, { action: 'document', patientId });
    }
    return page;
  },
};
