import { ofPresentPeople } from '../accounts/dependant.js';
import { fetchPage } from '../platform/paging.js';
import { listOf, pageQuery } from '../platform/shapes.js';
import { PRESCRIPTION, toPrescription } from './prescription.js';

export default {
  method: 'GET',
  url: '/prescriptions',
  summary: 'The prescriptions of the patient and their dependants, newest first',
  access: ['patient'],
  query: pageQuery(),
  response: listOf(PRESCRIPTION),

  async handle(ctx, { query }) {
    const own = ctx.own('prescriptions').selectAll().where(ofPresentPeople('prescriptions'));
    const page = await fetchPage(own, { by: ['issuedAt', 'id'], cursor: query.cursor });
    return { ...page, items: page.items.map(row => toPrescription(ctx, row)) };
  },
};
