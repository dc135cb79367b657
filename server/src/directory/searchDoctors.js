import { PAGE_SIZE, readSearchTerms, searchKey, specialtyKey } from '@nogoya/rules';
import { pagingBy } from '../platform/database/paging.js';
import { listOf, pageQuery, serial, text, uuid } from '../platform/input/shapes.js';
import { DOCTOR } from './doctor.js';
import { bySoonest, listedDoctors } from './listing.js';
import { shortlistFor } from './shortlist.js';

const filter = { ...text, maxLength: 200 };

const { readCursor, toPage } = pagingBy({ soonestMs: serial, id: uuid });

const readSearch = ({ q, specialty, city, hospitalId, cursor }) => ({
  specialtyKey: specialty && specialtyKey(specialty),
  cityKey: city && searchKey(city),
  hospitalId: hospitalId?.toLowerCase(),
  terms: q ? readSearchTerms(q) : [],
  lastSeen: readCursor(cursor),
});

const matches = (doctor, search) =>
  (!search.specialtyKey || doctor.specialtyKey === search.specialtyKey) &&
  (!search.cityKey || doctor.cityKey === search.cityKey) &&
  (!search.hospitalId || doctor.hospitalId === search.hospitalId) &&
  (!search.lastSeen || bySoonest(doctor, search.lastSeen) > 0) &&
  search.terms.every(term => doctor.searchText.includes(term));

/** Gives more than a page, when there is more. */
function findAmong(doctors, search) {
  const shortlist = shortlistFor(doctors, search);
  if (shortlist) return shortlist.filter(doctor => matches(doctor, search)).sort(bySoonest);
  const found = [];
  for (const doctor of doctors) {
    if (matches(doctor, search)) found.push(doctor);
    if (found.length > PAGE_SIZE) break;
  }
  return found;
}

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

  async handle(ctx, { query }) {
    const search = readSearch(query);
    const { items, nextCursor } = toPage(findAmong(await listedDoctors(ctx), search));
    return { items: items.map(({ row }) => row), nextCursor };
  },
};
