import { MODES, STATUSES } from '@nogoya/rules';
import { sql } from 'kysely';
import { fetchPage } from '../platform/paging.js';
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
import { readSeqOf } from './thread.js';

const PREVIEW_LENGTH = 100;

const THREAD = record({
  id: uuid,
  mode: oneOf(MODES),
  status: oneOf(STATUSES),
  startsAt: instant,
  confirmedAt: instant,
  completedAt: nullable(instant),
  doctorId: uuid,
  doctor: record({ fullName: text }),
  dependantId: nullable(uuid),
  personName: { ...nullable(text), description: 'The dependant’s name, when there is one' },
  activeAt: instant,
  prescribedAt: nullable(instant),
  unreadCount: whole,
  readSeq: whole,
  lastMessage: nullable(
    record({
      seq: whole,
      senderRole: text,
      body: nullable(text),
      attachment: record({ mimeType: text, title: text }),
      sentAt: instant,
    }),
  ),
});

const isUnread = eb => eb.and({ senderRole: 'doctor', readAt: null });

const selectThreads = ctx =>
  ctx
    .own('appointments')
    .innerJoin('doctors', 'doctors.id', 'appointments.doctorId')
    .leftJoin('dependants', 'dependants.id', 'appointments.dependantId')
    .leftJoinLateral(
      eb =>
        eb
          .selectFrom('messages')
          .select(['seq', 'senderRole', 'attachmentId', 'sentAt'])
          .select(sql`left(body, ${sql.lit(PREVIEW_LENGTH)})`.as('body'))
          .whereRef('appointmentId', '=', 'appointments.id')
          .orderBy('seq', 'desc')
          .limit(1)
          .as('last'),
      join => join.onTrue(),
    )
    .leftJoinLateral(
      eb =>
        eb
          .selectFrom('prescriptions')
          .select(sql`max(issued_at)`.as('prescribedAt'))
          .whereRef('prescriptions.patientId', '=', 'appointments.patientId')
          .whereRef('prescriptions.appointmentId', '=', 'appointments.id')
          .as('prescribed'),
      join => join.onTrue(),
    )
    .leftJoin('documents', 'documents.id', 'last.attachmentId')
    .select(['appointments.id', 'mode', 'status', 'startsAt', 'confirmedAt', 'completedAt'])
    .select([
      'appointments.doctorId',
      'doctors.fullName',
      'appointments.dependantId',
      'dependants.fullName as personName',
      'prescribedAt',
    ])
    .select(['seq', 'senderRole', 'body', 'sentAt', 'mimeType', 'title'])
    .select(sql`coalesce(greatest(sent_at, prescribed_at), confirmed_at)`.as('activeAt'))
    .where('confirmedAt', 'is not', null)
    .where('dependants.deletedAt', 'is', null);

const toThread = ({ fullName, seq, senderRole, body, sentAt, mimeType, title, ...thread }) => ({
  ...thread,
  doctor: { fullName },
  lastMessage: seq && {
    seq,
    senderRole,
    body,
    sentAt,
    attachment: mimeType ? { mimeType, title } : undefined,
  },
});

export default {
  method: 'GET',
  url: '/threads',
  summary: 'The inbox: each appointment’s thread, latest activity first, and the unread total',
  access: ['patient'],
  query: pageQuery(),
  response: listOf(THREAD, { unreadCount: whole }),

  async handle(ctx, { query: { cursor } }) {
    const threads = ctx.db
      .selectFrom(selectThreads(ctx).as('threads'))
      .selectAll()
      .select(eb => [
        readSeqOf(sql.ref('threads.id'), 'patient').as('readSeq'),
        eb
          .selectFrom('messages')
          .select(sql`count(*)`.as('count'))
          .whereRef('appointmentId', '=', 'threads.id')
          .where(isUnread)
          .as('unreadCount'),
        // In the same statement, so that the total and the rows always agree.
        ctx
          .own('appointments')
          .innerJoin('messages', 'messages.appointmentId', 'appointments.id')
          .select(sql`count(*)`.as('count'))
          .where(isUnread)
          .as('unreadTotal'),
      ]);
    const { items, nextCursor } = await fetchPage(threads, { by: ['activeAt', 'id'], cursor });
    return { items: items.map(toThread), nextCursor, unreadCount: items[0]?.unreadTotal ?? 0 };
  },
};
