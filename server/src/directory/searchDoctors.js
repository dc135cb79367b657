import { PAGE_SIZE, readSearchTerms, searchKey, specialtyKey } from '@nogoya/rules';
import { sql } from 'kysely';
import { readCursor, toPage } from '../platform/paging.js';
import { listOf, pageQuery, text, uuid } from '../platform/shapes.js';
import { statement } from '../platform/statement.js';
import { DOCTOR, isListed, selectDoctors } from './doctor.js';

/** Where the doctors table sorts those with no free slot. */
const NEVER = '9999-01-01T00:00:00Z';
const SOONEST_TRIED = 200;

const filter = { ...text, maxLength: 200 };
const anywhere = term => `%${term.replace(/[\\%_]/g, '\\$&')}%`;

const PAGE_AND_ONE = sql.lit(PAGE_SIZE + 1);
const soonestFirst = doctors => doctors.orderBy('soonestAt').orderBy('doctors.id');

/**
 * Common words fill a page from among the soonest doctors, and rare ones are found by the index of
 * trigrams. Either way is slow for the other kind of word, so the first is tried, then the second.
 */
function idsWithWords({ db }, isCandidate, patterns) {
  const candidates = db
    .selectFrom('doctors')
    .select(['id', 'hospitalId', 'searchText', 'soonestAt'])
    .where(isCandidate);
  const pageAmong = doctors =>
    soonestFirst(db.selectFrom(doctors.as('doctors')))
      .select('doctors.id')
      .where(eb => eb.and(patterns.map(pattern => eb('searchText', 'like', pattern))))
      .where(sql`hospital_id not in (select id from hospitals where not accredited)`)
      .limit(PAGE_AND_ONE);
  const soonest = soonestFirst(candidates).limit(sql.lit(SOONEST_TRIED));
  return sql`coalesce(
    (select array_agg(id) from ${pageAmong(soonest)} as page having count(*) = ${PAGE_AND_ONE}),
    array${pageAmong(candidates)})`;
}

const findDoctors = statement((ctx, { patterns, after, ...equalities }) => {
  const isCandidate = eb =>
    eb.and([
      eb.ref('active'),
      eb.and(equalities),
      after ? sql`(soonest_at, doctors.id) > (${sql.join(after)})` : eb.lit(true),
    ]);
  const isFound =
    patterns.length > 0
      ? sql`doctors.id = any(${idsWithWords(ctx, isCandidate, patterns)})`
      : isCandidate;
  return soonestFirst(selectDoctors(ctx)).where(isListed).where(isFound).limit(PAGE_AND_ONE);
});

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
    const rows = await findDoctors(ctx, {
      specialtyKey: specialtyKey(specialty) || undefined,
      cityKey: searchKey(city) || undefined,
      hospitalId: hospitalId || undefined,
      patterns: readSearchTerms(q).map(anywhere),
      after: cursor ? readCursor(cursor, 2) : undefined,
    });
    return toPage(rows, ({ nextSlotAt, id }) => [nextSlotAt ?? NEVER, id]);
  },
};
