import { PAGE_SIZE, readSearchTerms, RECORD_KINDS } from '@nogoya/rules';
import { sql } from 'kysely';
import { readCursor, toPage } from '../platform/paging.js';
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
import { statement } from '../platform/statement.js';

const DOCTOR = sql`(select jsonb_build_object('fullName', full_name, 'specialty', specialty) from doctors where doctors.id = doctor_id)`;

/** For each kind: its table, the column that dates it, which rows count, and what is said of one. */
const SOURCES = {
  consultation: {
    table: 'appointments',
    at: 'startsAt',
    counts: sql`status in ('in_progress', 'completed')`,
    details: sql`jsonb_build_object('mode', mode, 'doctor', ${DOCTOR})`,
  },
  prescription: {
    table: 'prescriptions',
    at: 'issuedAt',
    counts: sql`true`,
    details: sql`jsonb_build_object('doctor', doctor, 'revokedAt', revoked_at, 'drugNames', jsonb_path_query_array(items, '$[*].drugName'))`,
  },
  document: {
    table: 'documents',
    at: 'createdAt',
    counts: sql`true`,
    details: sql`jsonb_build_object('title', title, 'type', type, 'mimeType', mime_type, 'sizeBytes', size_bytes,
      'doctor', (select ${DOCTOR} from appointments where appointments.id = appointment_id and uploaded_by = 'doctor'))`,
  },
};

// The same folding as the rules give a search: no accents, case, spaces or punctuation.
const WORDS = sql`regexp_replace(lower(normalize(concat_ws('|',
  details ->> 'title', details ->> 'drugNames', details #>> '{doctor,fullName}', details #>> '{doctor,specialty}', person_name
), nfd)), '[^a-z0-9|]', '', 'g')`;

/** One kind's share of a page, read from its own index, so that a long record costs no more. */
function pageOfKind(kind, patientId, conditions) {
  const { table, at, counts, details } = SOURCES[kind];
  return sql`(
    select * from (
      select ${sql.lit(kind)} as kind, entry.id, ${sql.ref(`entry.${at}`)} as at, dependant_id,
        dependants.full_name as person_name, ${details} as details
      from ${sql.table(table)} as entry left join dependants on dependants.id = dependant_id
      where entry.patient_id = ${patientId} and dependants.deleted_at is null and ${counts}
    ) as entries
    where ${sql.join([sql`true`, ...conditions], sql` and `)}
    order by at desc, id desc limit ${sql.lit(PAGE_SIZE + 1)}
  )`;
}

const readEntries = statement(({ caller }, { kinds, after, isSelf, dependantId, terms }) => {
  const conditions = [
    after && sql`(at, id) < (${sql.join(after)})`,
    isSelf && sql`dependant_id is null`,
    dependantId && sql`dependant_id = ${dependantId}`,
    ...terms.map(term => sql`strpos(${WORDS}, ${term}) > 0`),
  ].filter(Boolean);
  const shares = RECORD_KINDS.filter((kind, index) => kinds[index]).map(kind =>
    pageOfKind(kind, caller.id, conditions),
  );
  return sql`select * from (${sql.join(shares, sql` union all `)}) as shares
    order by at desc, id desc limit ${sql.lit(PAGE_SIZE + 1)}`;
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
    record({
      kind: oneOf(RECORD_KINDS),
      id: uuid,
      at: instant,
      dependantId: nullable(uuid),
      personName: nullable(text),
      doctor: nullable(record({ fullName: text, specialty: text })),
      mode: text,
      drugNames: arrayOf(text),
      revokedAt: nullable(instant),
      title: text,
      type: text,
      mimeType: text,
      sizeBytes: whole,
    }),
  ),

  async handle(ctx, { query: { cursor, kind, person, q } }) {
    const rows = await readEntries(ctx, {
      kinds: RECORD_KINDS.map(each => each === (kind ?? each)),
      after: cursor ? readCursor(cursor, 2) : undefined,
      isSelf: person === 'self',
      dependantId: person === 'self' ? undefined : person,
      terms: readSearchTerms(q),
    });
    const entries = rows.map(({ details, ...row }) => ({
      ...row,
      ...details,
      revokedAt: details.revokedAt && new Date(details.revokedAt),
    }));
    return toPage(entries, ({ at, id }) => [at, id]);
  },
};
