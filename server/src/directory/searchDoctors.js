import { PAGE_SIZE, readSearchTerms, searchKey, specialtyKey } from '@nogoya/rules';
import { answerList } from '../platform/json.js';
import { readCursor, toPage } from '../platform/paging.js';
import { badCursor } from '../platform/refusals.js';
import { listOf, pageQuery, text, uuid } from '../platform/shapes.js';
import { DOCTOR } from './doctor.js';
import { bySoonest, listedDoctors } from './listing.js';
import { shortlistFor } from './shortlist.js';

const filter = { ...text, maxLength: 200 };

function lastSeenIn(cursor) {
  const [soonestMs, id] = readCursor(cursor, 2);
  if (typeof soonestMs !== 'number' || typeof id !== 'string') throw badCursor();
  return { soonestMs, id };
}

const readSearch = ({ q, specialty, city, hospitalId, cursor }) => ({
  specialtyKey: specialty && specialtyKey(specialty),
  cityKey: city && searchKey(city),
  hospitalId: hospitalId?.toLowerCase(),
  terms: q ? readSearchTerms(q) : [],
  lastSeen: cursor && lastSeenIn(cursor),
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

  async handle(ctx, { query }, reply) {
    const search = readSearch(query);
    const found = findAmong(await listedDoctors(ctx), search);
    return answerList(
      reply,
      toPage(found, ({ soonestMs, id }) => [soonestMs, id]),
    );
  },
};
