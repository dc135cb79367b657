import { PAGE_SIZE, searchKey, specialtyKey } from '@nogoya/rules';
import { readDoctorSearch } from '@nogoya/rules/doctorSearch';
import { pagingBy } from '../platform/database/paging.js';
import { listOf, oneOf, pageQuery, serial, text, uuid, whole } from '../platform/input/shapes.js';
import { DOCTOR, DOCTOR_SEXES } from './doctor.js';
import { bySoonest, readListing } from './listing.js';

const filter = { ...text, maxLength: 200 };

const { readCursor, toPage } = pagingBy({ soonestMs: serial, id: uuid });

const readSearch = ({ q, specialty, city, hospitalId, language, sex, cursor }, index) => ({
  filters: {
    specialtyKey: specialty && specialtyKey(specialty),
    cityKey: city && searchKey(city),
    hospitalId: hospitalId?.toLowerCase(),
    languageKey: language && searchKey(language),
  },
  sex,
  parts: q ? readDoctorSearch(q, index.hasWord) : [],
  lastSeen: readCursor(cursor),
});

function matcherOf({ filters, sex, parts, lastSeen }) {
  const typed = parts.map(({ term, specialties }) => ({ start: term && ` ${term}`, specialties }));
  return doctor =>
    (!filters.specialtyKey || doctor.specialtyKey === filters.specialtyKey) &&
    (!filters.cityKey || doctor.cityKey === filters.cityKey) &&
    (!filters.hospitalId || doctor.hospitalId === filters.hospitalId) &&
    (!filters.languageKey || doctor.languageKeys.includes(filters.languageKey)) &&
    (!sex || doctor.row.sex === sex) &&
    (!lastSeen || bySoonest(doctor, lastSeen) > 0) &&
    typed.every(
      ({ start, specialties }) =>
        specialties.includes(doctor.specialtyKey) || (start && doctor.words.includes(start)),
    );
}

/** The listing's entries that match, soonest first. Gives more than a page, when there is more. */
export function findDoctors({ doctors, index }, query) {
  const search = readSearch(query, index);
  const matches = matcherOf(search);
  const shortlist = index.shortlistFor(search);
  if (shortlist) return shortlist.filter(matches).sort(bySoonest);
  const found = [];
  for (const doctor of doctors) {
    if (matches(doctor)) found.push(doctor);
    if (found.length > PAGE_SIZE) break;
  }
  return found;
}

export default {
  method: 'GET',
  url: '/doctors',
  summary: 'Searches the doctors, soonest free slot first',
  description: '`q` takes a name, a place, a specialty, or a patient’s own words for her need.',
  access: ['patient', 'doctor', 'staff'],
  query: pageQuery({
    q: filter,
    specialty: filter,
    city: filter,
    hospitalId: { anyOf: [uuid, { const: '' }] },
    language: filter,
    sex: oneOf([...DOCTOR_SEXES, '']),
    limit: { ...whole, minimum: 1, maximum: PAGE_SIZE },
  }),
  response: listOf(DOCTOR),

  async handle(ctx, { query }) {
    const found = findDoctors(await readListing(ctx), query);
    const { items, nextCursor } = toPage(found, query.limit);
    return { items: items.map(({ row }) => row), nextCursor };
  },
};
