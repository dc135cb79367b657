import { RECORD_KINDS } from '@nogoya/rules';
import { sql } from 'kysely';
import { BRIEF_PAIRS, DOCTOR_IN_BRIEF } from '../directory/doctor.js';
import { selectPage } from '../platform/database/paging.js';
import { isoText } from '../platform/database/postgres.js';
import {
  arrayOf,
  instant,
  nullable,
  oneOf,
  record,
  text,
  uuid,
  whole,
} from '../platform/input/shapes.js';

export const ORDER = { at: instant, id: uuid };

export const IS_CONSULTATION = sql`status in ('in_progress', 'completed')`;

const DOCTOR_NOW = sql`(
  select jsonb_build_object(${BRIEF_PAIRS})
  from doctors where doctors.id = doctor_id
)`;

/** For each kind: its table, which rows count, and its own fields with the columns that give them. */
const SOURCES = {
  consultation: {
    table: 'appointments',
    counts: IS_CONSULTATION,
    at: 'startsAt',
    doctor: DOCTOR_NOW,
    fields: {
      mode: text,
      reason: nullable(text),
      advice: { ...nullable(text), description: 'The start of its conclusion' },
    },
    columns: sql`'mode', mode, 'reason', reason, 'advice', (
      select left(advice, 160) from conclusions where appointment_id = entry.id order by version desc limit 1
    )`,
  },
  prescription: {
    table: 'prescriptions',
    counts: sql`true`,
    at: 'issuedAt',
    doctor: sql`doctor`,
    fields: { drugNames: arrayOf(text), drugDays: arrayOf(whole), revokedAt: nullable(instant) },
    columns: sql`'drugNames', jsonb_path_query_array(items, '$[*].drugName'),
      'drugDays', jsonb_path_query_array(items, '$[*].durationDays'), 'revokedAt', ${isoText('revokedAt')}`,
  },
  document: {
    table: 'documents',
    counts: sql`true`,
    at: 'entry.createdAt',
    doctor: sql`(select ${DOCTOR_NOW} from appointments where id = appointment_id and uploaded_by = 'doctor')`,
    fields: {
      title: text,
      type: text,
      mimeType: text,
      sizeBytes: whole,
      pageCount: nullable(whole),
      width: nullable(whole),
      height: nullable(whole),
    },
    columns: sql`'title', title, 'type', type, 'mimeType', mime_type, 'sizeBytes', size_bytes,
      'pageCount', page_count, 'width', width, 'height', height`,
  },
};

const PART_FIELDS = {
  kind: oneOf(RECORD_KINDS),
  ...ORDER,
  ...SOURCES.prescription.fields,
  ...SOURCES.document.fields,
};

export const ENTRY = record({
  ...PART_FIELDS,
  ...SOURCES.consultation.fields,
  dependantId: nullable(uuid),
  personName: nullable(text),
  doctor: nullable(record(DOCTOR_IN_BRIEF)),
  parts: arrayOf(record(PART_FIELDS)),
});

const IS_LONE = sql`(select ${IS_CONSULTATION} from appointments where id = appointment_id) is not true`;

function selectKind({ db, caller }, kind, { isSelf, dependantId, type, isGrouped }) {
  const { table, counts, at, doctor, columns } = SOURCES[kind];
  const conditions = [
    counts,
    isSelf && sql`dependant_id is null`,
    dependantId && sql`dependant_id = ${dependantId}`,
    type && sql`type = ${type}`,
    isGrouped && kind !== 'consultation' && IS_LONE,
  ];
  const entries = sql`(
    select ${sql.lit(kind)} as kind, entry.id, dependant_id, dependants.full_name as person_name,
      ${sql.ref(at)} as at, ${doctor} as doctor, json_build_object(${columns}) as own
    from ${sql.table(table)} as entry left join dependants on dependants.id = dependant_id
    where entry.patient_id = ${caller.id} and dependants.deleted_at is null
      and ${sql.join(conditions.filter(Boolean), sql` and `)}
  )`;
  return db.selectFrom(entries.as('entries')).selectAll();
}

function selectParts(kind) {
  const { table, at, columns } = SOURCES[kind];
  return sql`array(
    select json_build_object('kind', ${sql.lit(kind)}, 'id', id, 'at', ${isoText(at)}, ${columns})
    from ${sql.table(table)} as entry where appointment_id = page.id order by ${sql.ref(at)}, id
  )`;
}

const PARTS = sql`case when kind = 'consultation'
  then to_json(${selectParts('prescription')} || ${selectParts('document')}) end`;

/** Each kind's share is read from its own index, so that a long record costs no more. */
export function selectEntries(ctx, size, { kinds, after, ...filters }) {
  const inPage = query => selectPage(query, { by: ORDER, size, after });
  const shareOf = kind => inPage(selectKind(ctx, kind, filters));
  // Lone entries may be rare, so they are looked for no further back than the page can reach.
  const times = shareOf('consultation').clearSelect().select('at');
  const reach = sql`coalesce((array${times})[${sql.lit(size + 1)}], '-infinity')`;
  const shares = RECORD_KINDS.filter(kind => kinds[kind]).map(kind =>
    shareOf(kind).$if(filters.isGrouped && kind !== 'consultation', lone =>
      lone.where('at', '>=', reach),
    ),
  );
  const page = inPage(
    ctx.db.selectFrom(sql`(${sql.join(shares, sql` union all `)})`.as('shares')).selectAll(),
  );
  return ctx.db
    .selectFrom(page.as('page'))
    .selectAll()
    .$if(filters.isGrouped, entries => entries.select(PARTS.as('parts')))
    .orderBy('at', 'desc')
    .orderBy('id', 'desc');
}
