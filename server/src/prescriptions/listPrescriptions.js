import { ofPresentPeople } from '../accounts/dependant.js';
import { pagedList } from '../platform/database/paging.js';
import { instant, listOf, pageQuery, uuid, whole } from '../platform/input/shapes.js';
import { PRESCRIPTION, toPrescription } from './prescription.js';

const selectOwn = ctx => ctx.own('prescriptions').where(ofPresentPeople('prescriptions'));

const fetchPage = pagedList({ by: { issuedAt: instant, id: uuid } }, ctx =>
  selectOwn(ctx).selectAll(),
);

export default {
  method: 'GET',
  url: '/prescriptions',
  summary: 'The prescriptions of the patient and their dependants, newest first',
  description: 'The two totals tell a client that holds a copy whether it needs the later pages.',
  isForAnyApp: true,
  access: ['patient'],
  query: pageQuery(),
  response: listOf(PRESCRIPTION, { total: whole, revokedTotal: whole }),

  async handle(ctx, { query }) {
    const [page, totals] = await Promise.all([
      fetchPage(ctx, query),
      selectOwn(ctx)
        .select(({ fn }) => [fn.countAll().as('total'), fn.count('revokedAt').as('revokedTotal')])
        .executeTakeFirst(),
    ]);
    return { ...page, ...totals, items: page.items.map(row => toPrescription(ctx, row)) };
  },
};
