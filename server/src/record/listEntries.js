import { PAGE_SIZE, RECORD_KINDS, recordSearch } from '@nogoya/rules';
import { sql } from 'kysely';
import { pagingBy, selectPage } from '../platform/database/paging.js';
import { isoText } from '../platform/database/postgres.js';
import { statement } from '../platform/database/statement.js';
import {
  arrayOf,
  instant,
  listOf,
  nullable,
  oneOf,
  pageQuery,
  record,
  text,
  uuid,
  whole,
} from '../platform/input/shapes.js';

const ORDER = { at: instant, id: uuid };
const SEARCH_STEP = 500;

const ENTRY_FIELDS = {
  kind: oneOf(RECORD_KINDS),
  ...ORDER,
  dependantId: nullable(uuid),
  personName: nullable(text),
  doctor: nullable(record({ fullName: text, specialty: text })),
};

const DOCTOR_NOW = sql`(
  select jsonb_build_object('fullName', full_name, 'specialty', specialty)
  from doctors where doctors.id = doctor_id
)`;

/** For each kind: its table, which rows count, its own fields, and the columns that give them. */
const SOURCES = {
  consultation: {
    table: 'appointments',
    counts: sql`status in ('in_progress', 'completed')`,
    fields: {
      mode: text,
      advice: { ...nullable(text), description: 'The start of its conclusion' },
    },
    columns: sql`starts_at as at, ${DOCTOR_NOW} as doctor, json_build_object('mode', mode, 'advice', (
      select left(advice, 160) from conclusions where appointment_id = entry.id order by version desc limit 1
    )) as own`,
  },
  prescription: {
    table: 'prescriptions',
    counts: sql`true`,
    fields: { drugNames: arrayOf(text), revokedAt: nullable(instant) },
    columns: sql`issued_at as at, doctor, json_build_object(
      'drugNames', jsonb_path_query_array(items, '$[*].drugName'), 'revokedAt', ${isoText('revokedAt')}
    ) as own`,
  },
  document: {
    table: 'documents',
    counts: sql`true`,
    fields: {
      title: text,
      type: text,
      mimeType: text,
      sizeBytes: whole,
      pageCount: nullable(whole),
    },
    columns: sql`entry.created_at as at,
      (select ${DOCTOR_NOW} from appointments where id = appointment_id and uploaded_by = 'doctor') as doctor,
      json_build_object('title', title, 'type', type, 'mimeType', mime_type, 'sizeBytes', size_bytes,
        'pageCount', page_count) as own`,
  },
};

function selectKind({ db, caller }, kind, { isSelf, dependantId }) {
  const { table, counts, columns } = SOURCES[kind];
  const entries = sql`(
    select ${sql.lit(kind)} as kind, entry.id, dependant_id, dependants.full_name as person_name, ${columns}
    from ${sql.table(table)} as entry left join dependants on dependants.id = dependant_id
    where entry.patient_id = ${caller.id} and dependants.deleted_at is null and ${counts}
  )`;
  return db
    .selectFrom(entries.as('entries'))
    .selectAll()
    .$if(isSelf, all => all.where('dependantId', 'is', null))
    .$if(Boolean(dependantId), all => all.where('dependantId', '=', dependantId));
}

/** Each kind's share is read from its own index, so that a long record costs no more. */
const readerOf = size =>
  statement((ctx, { kinds, after, ...person }) => {
    const inPage = query => selectPage(query, { by: ORDER, size, after });
    const shares = RECORD_KINDS.filter(kind => kinds[kind]).map(kind =>
      inPage(selectKind(ctx, kind, person)),
    );
    return inPage(
      ctx.db.selectFrom(sql`(${sql.join(shares, sql` union all `)})`.as('shares')).selectAll(),
    );
  });
const READERS = new Map([PAGE_SIZE, SEARCH_STEP].map(size => [size, readerOf(size)]));

const { readCursor, toPage } = pagingBy(ORDER);

/** Gives more than a page, when there is more. The rules judge the search, as they do on the phone. */
async function findEntries(ctx, { q, ...filters }, found = []) {
  const size = q ? SEARCH_STEP : PAGE_SIZE;
  const rows = await READERS.get(size)(ctx, filters);
  found.push(...rows.map(row => Object.assign(row, row.own)).filter(recordSearch(q)));
  if (found.length > PAGE_SIZE || rows.length <= size) return found;
  const { at, id } = rows.at(-1);
  return findEntries(ctx, { q, ...filters, after: { at, id } }, found);
}

export default {
  method: 'GET',
  url: '/record',
  summary: 'The timeline of consultations, prescriptions and documents, newest first',
  description:
    '`person` is "self" or the id of a dependant. An entry has the id of its appointment, prescription or document.',
  access: ['patient'],
  query: pageQuery({
    kind: oneOf(RECORD_KINDS),
    person: { anyOf: [uuid, { const: 'self' }] },
    q: { ...text, maxLength: 100 },
  }),
  response: listOf(
    record(Object.assign({}, ENTRY_FIELDS, ...Object.values(SOURCES).map(({ fields }) => fields))),
  ),

  async handle(ctx, { query: { cursor, kind, person, q } }) {
    const entries = await findEntries(ctx, {
      q,
      kinds: Object.fromEntries(RECORD_KINDS.map(each => [each, each === (kind ?? each)])),
      after: readCursor(cursor),
      isSelf: person === 'self',
      dependantId: person === 'self' ? undefined : person,
    });
    return toPage(entries);
  },
};
