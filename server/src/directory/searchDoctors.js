import { PAGE_SIZE, readSearchTerms, searchKey, specialtyKey } from '@nogoya/rules';
import { sql } from 'kysely';
import { readCursor, toPage } from '../platform/paging.js';
import { listOf, pageQuery, text, uuid } from '../platform/shapes.js';
import { DOCTOR, isListed, selectDoctors } from './doctor.js';

/** Where the doctors table sorts those with no free slot. */
const NEVER = '9999-01-01T00:00:00Z';

const filter = { ...text, maxLength: 200 };
const anywhere = term => `%${term.replace(/[\\%_]/g, '\\$&')}%`;

export default {
  method: 'GET',
  url: '/doctors',
  summary: 'Searches the doctors, soonest free slot first',
  access: ['patient', 'doctor', 'staff'],
  query: pageQuery({
    q: filter,
    specialty: filter,
    city: filter,
    hospitalId: { anyOf: [uuid, { const: '' }] },
  }),
  response: listOf(DOCTOR),

  async handle(ctx, { query: { q, specialty, city, hospitalId, cursor } }) {
    let found = selectDoctors(ctx).where(isListed);
    if (specialtyKey(specialty)) found = found.where('specialtyKey', '=', specialtyKey(specialty));
    if (searchKey(city)) found = found.where('cityKey', '=', searchKey(city));
    if (hospitalId) found = found.where('hospitalId', '=', hospitalId);
    for (const term of readSearchTerms(q))
      found = found.where('searchText', 'like', anywhere(term));
    if (cursor)
      found = found.where(sql`(soonest_at, doctors.id) > (${sql.join(readCursor(cursor, 2))})`);

    const rows = await found
      .orderBy('soonestAt')
      .orderBy('doctors.id')
      .limit(PAGE_SIZE + 1)
      .execute();
    return toPage(rows, ({ nextSlotAt, id }) => [nextSlotAt ?? NEVER, id]);
  },
};
