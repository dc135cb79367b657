import { PAGE_SIZE, readSearchTerms, RECORD_KINDS, SEARCH_PUNCTUATION } from '@nogoya/rules';
import { sql } from 'kysely';
import { answerList, jsonOf } from '../platform/json.js';
import { pagedStatement } from '../platform/paging.js';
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
} from '../platform/shapes.js';

const DOCTOR = record({ fullName: text, specialty: text });
const ENTRY_FIELDS = {
  kind: oneOf(RECORD_KINDS),
  id: uuid,
  at: instant,
  dependantId: nullable(uuid),
  personName: nullable(text),
  doctor: nullable(DOCTOR),
};

const DOCTOR_NOW = sql`(select ${jsonOf(DOCTOR)} from doctors where doctors.id = doctor_id)`;
const DRUG_NAMES = sql`jsonb_path_query_array(items, '$[*].drugName')`;

/** For each kind: its table, which rows count, its own fields, and the columns that give them. */
const SOURCES = {
  consultation: {
    table: 'appointments',
    counts: sql`status in ('in_progress', 'completed')`,
    fields: { mode: text },
    columns: sql`starts_at as at, null as words, mode, ${DOCTOR_NOW} as doctor`,
  },
  prescription: {
    table: 'prescriptions',
    counts: sql`true`,
    fields: { drugNames: arrayOf(text), revokedAt: nullable(instant) },
    columns: sql`issued_at as at, ${DRUG_NAMES} as words, ${DRUG_NAMES} as drug_names, revoked_at,
      json_build_object('fullName', doctor ->> 'fullName', 'specialty', doctor ->> 'specialty') as doctor`,
  },
  document: {
    table: 'documents',
    counts: sql`true`,
    fields: { title: text, type: text, mimeType: text, sizeBytes: whole },
    columns: sql`entry.created_at as at, title as words, title, type, mime_type, size_bytes,
      (select ${DOCTOR_NOW} from appointments where id = appointment_id and uploaded_by = 'doctor') as doctor`,
  },
};

// The same folding as the rules give a search: no accents, case, spaces or punctuation.
const IGNORED = `${SEARCH_PUNCTUATION.source}|[\u0300-\u036f\u2010-\u2015\u2212 -]`;
const WORDS = sql`regexp_replace(regexp_replace(lower(normalize(
  concat_ws('|', words, doctor ->> 'fullName', doctor ->> 'specialty', person_name), nfd
)), '[œŒ]', 'oe', 'g'), ${IGNORED}, '', 'g')`;

/** One kind's share of a page, read from its own index, so that a long record costs no more. */
function pageOfKind(kind, patientId, conditions) {
  const { table, counts, fields, columns } = SOURCES[kind];
  return sql`(
    select at, id, ${jsonOf(record({ ...ENTRY_FIELDS, ...fields }))}::text as json from (
      select ${sql.lit(kind)} as kind, entry.id, dependant_id, dependants.full_name as person_name, ${columns}
      from ${sql.table(table)} as entry left join dependants on dependants.id = dependant_id
      where entry.patient_id = ${patientId} and dependants.deleted_at is null and ${counts}
    ) as entries
    where ${sql.join([sql`true`, ...conditions], sql` and `)}
    order by at desc, id desc limit ${sql.lit(PAGE_SIZE + 1)}
  )`;
}

const fetchEntries = pagedStatement({ by: ['at', 'id'] }, ({ db, caller }, filters) => {
  const { kinds, after, isSelf, dependantId, terms } = filters;
  const conditions = [
    after && sql`(at, id) < (${sql.join(after)})`,
    isSelf && sql`dependant_id is null`,
    dependantId && sql`dependant_id = ${dependantId}`,
    ...terms.map(term => sql`strpos(${WORDS}, ${term}) > 0`),
  ].filter(Boolean);
  const shares = RECORD_KINDS.filter((kind, index) => kinds[index]).map(kind =>
    pageOfKind(kind, caller.id, conditions),
  );
  return db.selectFrom(sql`(${sql.join(shares, sql` union all `)})`.as('shares')).select('json');
});

export default {
  method: 'GET',
  url: '/record',
  summary: 'The timeline of consultations, prescriptions and documents, newest first',
  description:
    '`person` is "self" or the id of a dependant. An entry has the id of its appointment, prescription or document.',
  access: ['patient'],
  query: pageQuery({
    kind: oneOf(RECORD_KINDS),
    person: { ...text, pattern: '^(self|[0-9a-f-]{36})$' },
    q: { ...text, maxLength: 100 },
  }),
  response: listOf(
    record(Object.assign({}, ENTRY_FIELDS, ...Object.values(SOURCES).map(({ fields }) => fields))),
  ),

  async handle(ctx, { query: { cursor, kind, person, q } }, reply) {
    const page = await fetchEntries(ctx, {
      kinds: RECORD_KINDS.map(each => each === (kind ?? each)),
      cursor,
      isSelf: person === 'self',
      dependantId: person === 'self' ? undefined : person,
      terms: readSearchTerms(q),
    });
    return answerList(reply, page);
  },
};
