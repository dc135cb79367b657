import { MODES, STATUSES } from '@nogoya/rules';
import { sql } from 'kysely';
import { showToDoctor } from '../appointments/appointment.js';
import { BRIEF_PAIRS, DOCTOR_IN_BRIEF } from '../directory/doctor.js';
import { pagedList } from '../platform/database/paging.js';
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
import { WITHDRAWAL } from './message.js';
import { IS_UNREAD, OTHER_ROLE, withdrawalsOf } from './thread.js';

const PREVIEW_LENGTH = 100;

const LAST_MESSAGE = record({
  seq: whole,
  senderRole: text,
  body: nullable(text),
  sentAt: instant,
  withdrawnAt: nullable(instant),
  attachment: record({ mimeType: text, title: text }),
});

const THREAD = record({
  id: uuid,
  mode: oneOf(MODES),
  status: oneOf(STATUSES),
  startsAt: instant,
  confirmedAt: instant,
  completedAt: nullable(instant),
  doctorId: uuid,
  doctor: record(DOCTOR_IN_BRIEF),
  dependantId: nullable(uuid),
  personName: { ...nullable(text), description: 'A patient gets only a dependant’s' },
  activeAt: instant,
  prescribedAt: nullable(instant),
  unreadCount: whole,
  readSeq: whole,
  lastMessage: nullable(LAST_MESSAGE),
  withdrawals: arrayOf(WITHDRAWAL),
});

const PERSON_NAMES = {
  patient: sql`dependants.full_name`,
  doctor: sql`coalesce(dependants.full_name,
    (select full_name from patients where id = appointments.patient_id))`,
};

// The total is counted in the same statement, so that it and the rows always agree.
const threadsOf = ({ role, id }) => sql`(
  select appointments.id, mode, status, starts_at, confirmed_at, completed_at, doctor_id, dependant_id,
    started_at, appointments.patient_id, ${PERSON_NAMES[role]} as person_name, prescribed_at, last.*,
    (select json_build_object(${BRIEF_PAIRS}) from doctors where id = doctor_id) as doctor,
    coalesce(greatest(sent_at, prescribed_at), confirmed_at) as active_at,
    coalesce(first_unread - 1, seq, 0) as read_seq,
    unread_count, sum(unread_count) over () as unread_total
  from appointments
  left join dependants on dependants.id = dependant_id
  left join lateral (
    select seq, sender_role, sent_at, withdrawn_at, left(body, ${sql.lit(PREVIEW_LENGTH)}) as body,
      (select json_build_object('mimeType', mime_type, 'title', title)
        from documents where id = attachment_id) as attachment
    from messages where appointment_id = appointments.id order by seq desc limit 1
  ) as last on true
  cross join lateral (
    select count(*)::integer as unread_count, min(seq) as first_unread from messages
    where appointment_id = appointments.id and sender_role = ${sql.lit(OTHER_ROLE[role])}
      and ${IS_UNREAD}
  ) as unread
  cross join lateral (
    select max(issued_at) as prescribed_at from prescriptions where appointment_id = appointments.id
  ) as prescribed
  where ${sql.ref(`appointments.${role}Id`)} = ${id} and confirmed_at is not null
    and dependants.deleted_at is null
)`;

const fetchPage = pagedList({ by: { activeAt: instant, id: uuid } }, ({ db, caller }) =>
  db
    .selectFrom(threadsOf(caller).as('threads'))
    .selectAll()
    .select(withdrawalsOf(sql.ref('threads.id')).as('withdrawals')),
);

function toThread(row) {
  const { seq, senderRole, body, sentAt, withdrawnAt, attachment } = row;
  const lastMessage = seq && {
    seq,
    senderRole,
    body,
    sentAt,
    withdrawnAt,
    attachment: attachment ?? undefined,
  };
  return Object.assign(row, { lastMessage });
}

export default {
  method: 'GET',
  url: '/threads',
  summary: 'The inbox: each appointment’s thread, latest activity first, and the unread total',
  access: ['patient', 'doctor'],
  query: pageQuery(),
  response: listOf(THREAD, { unreadCount: whole }),

  async handle(ctx, { query }) {
    const { items, nextCursor } = await fetchPage(ctx, query);
    const shown =
      ctx.caller.role === 'doctor'
        ? await Promise.all(items.map(row => showToDoctor(ctx, row)))
        : items;
    return { items: shown.map(toThread), nextCursor, unreadCount: items[0]?.unreadTotal ?? 0 };
  },
};
