import { selectOwnConclusions } from '../appointments/conclusion.js';
import { pagedList } from '../platform/database/paging.js';
import { instant, listOf, pageQuery, record, uuid, whole } from '../platform/input/shapes.js';

const fetchPage = pagedList({ by: { writtenAt: instant, appointmentId: uuid } }, ctx =>
  selectOwnConclusions(ctx).select(['appointmentId', 'version', 'writtenAt']),
);

export default {
  method: 'GET',
  url: '/conclusions',
  summary: 'Which appointments have a conclusion, last written first',
  description: 'It tells a client which appointments to read again, to hold them all offline.',
  access: ['patient'],
  query: pageQuery(),
  response: listOf(record({ appointmentId: uuid, version: whole })),
  handle: (ctx, { query }) => fetchPage(ctx, query),
};
