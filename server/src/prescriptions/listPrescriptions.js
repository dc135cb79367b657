import { ofPresentPeople } from '../accounts/dependant.js';
import { fetchPage } from '../platform/paging.js';
import { listOf, pageQuery, whole } from '../platform/shapes.js';
import { PRESCRIPTION, toPrescription } from './prescription.js';

export default {
  method: 'GET',
  url: '/prescriptions',
  summary: 'The prescriptions of the patient and their dependants, newest first',
  description: 'The two totals tell a client that holds a copy whether it needs the later pages.',
  access: ['patient'],
  query: pageQuery(),
  response: listOf(PRESCRIPTION, { total: whole, revokedTotal: whole }),

  async handle(ctx, { query }) {
    const own = ctx.own('prescriptions').where(ofPresentPeople('prescriptions'));
    const [page, totals] = await Promise.all([
      fetchPage(own.selectAll(), { by: ['issuedAt', 'id'], cursor: query.cursor }),
      own
        .select(({ fn }) => [fn.countAll().as('total'), fn.count('revokedAt').as('revokedTotal')])
        .executeTakeFirst(),
    ]);
    return { ...page, ...totals, items: page.items.map(row => toPrescription(ctx, row)) };
  },
};
