import { MODES, STATUSES } from '@nogoya/rules';
import { sql } from 'kysely';
import { answerList, jsonOf, selectJson } from '../platform/json.js';
import { pagedStatement } from '../platform/paging.js';
import {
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

const PREVIEW_LENGTH = 100;

const DOCTOR = record({ fullName: text });
const ATTACHMENT = record({ mimeType: text, title: text });
const LAST_TEXT = record({ seq: whole, senderRole: text, body: nullable(text), sentAt: instant });
const LAST_MESSAGE = record({ ...LAST_TEXT.properties, attachment: ATTACHMENT });

const THREAD = record({
  id: uuid,
  mode: oneOf(MODES),
  status: oneOf(STATUSES),
  startsAt: instant,
  confirmedAt: instant,
  completedAt: nullable(instant),
  doctorId: uuid,
  doctor: DOCTOR,
  dependantId: nullable(uuid),
  personName: { ...nullable(text), description: 'The dependant’s name, when there is one' },
  activeAt: instant,
  prescribedAt: nullable(instant),
  unreadCount: whole,
  readSeq: whole,
  lastMessage: nullable(LAST_MESSAGE),
});

// The total is counted in the same statement, so that it and the rows always agree.
const threadsOf = patientId => sql`(
  select appointments.*, dependants.full_name as person_name, prescribed_at, last_message,
    (select ${jsonOf(DOCTOR)} from doctors where id = doctor_id) as doctor,
    coalesce(greatest(sent_at, prescribed_at), confirmed_at) as active_at,
    coalesce(first_unread - 1, seq, 0) as read_seq,
    unread_count, sum(unread_count) over () as unread_total
  from appointments
  left join dependants on dependants.id = dependant_id
  left join lateral (
    select seq, sent_at, case when attachment is null
      then ${jsonOf(LAST_TEXT)} else ${jsonOf(LAST_MESSAGE)} end as last_message
    from (
      select seq, sender_role, sent_at, left(body, ${sql.lit(PREVIEW_LENGTH)}) as body,
        (select ${jsonOf(ATTACHMENT)} from documents where id = attachment_id) as attachment
      from messages where appointment_id = appointments.id order by seq desc limit 1
    ) as message
  ) as last on true
  cross join lateral (
    select count(*)::integer as unread_count, min(seq) as first_unread from messages
    where appointment_id = appointments.id and sender_role = 'doctor' and read_at is null
  ) as unread
  cross join lateral (
    select max(issued_at) as prescribed_at from prescriptions where appointment_id = appointments.id
  ) as prescribed
  where appointments.patient_id = ${patientId} and confirmed_at is not null
    and dependants.deleted_at is null
)`;

const fetchThreads = pagedStatement({ by: ['activeAt', 'id'] }, ({ db, caller }) =>
  db.selectFrom(threadsOf(caller.id).as('threads')).select([selectJson(THREAD), 'unreadTotal']),
);

export default {
  method: 'GET',
  url: '/threads',
  summary: 'The inbox: each appointment’s thread, latest activity first, and the unread total',
  access: ['patient'],
  query: pageQuery(),
  response: listOf(THREAD, { unreadCount: whole }),

  async handle(ctx, { query: { cursor } }, reply) {
    const page = await fetchThreads(ctx, { cursor });
    return answerList(reply, { ...page, unreadCount: page.items[0]?.unreadTotal ?? 0 });
  },
};
