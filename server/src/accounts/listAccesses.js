import { sql } from 'kysely';
import { pagedList } from '../platform/database/paging.js';
import {
  instant,
  listOf,
  nullable,
  number,
  pageQuery,
  record,
  serial,
  text,
} from '../platform/input/shapes.js';

// A console reads the same page many times in one consultation. The last read stands for them.
const isLastOfItsHour = sql`not exists (
  select from access_log later
  where later.patient_id = access_log.patient_id
    and later.at between access_log.at and access_log.at + interval '1 hour'
    and later.id > access_log.id
    and later.credential_id = access_log.credential_id
    and later.action = access_log.action
    and later.subject_id is not distinct from access_log.subject_id
)`;

const fetchPage = pagedList({ by: { at: instant, 'accessLog.id': serial } }, ctx =>
  ctx
    .own('accessLog')
    .leftJoin('doctors', 'doctors.id', 'accessLog.doctorId')
    .select(['accessLog.id', 'at', 'action', 'doctors.fullName as doctorName'])
    .where(isLastOfItsHour),
);

export default {
  method: 'GET',
  url: '/me/access-log',
  summary: 'Who opened the record, latest first. Repeats within an hour are listed once',
  access: ['patient'],
  query: pageQuery(),
  response: listOf(record({ id: number, at: instant, action: text, doctorName: nullable(text) })),

  handle: (ctx, { query }) => fetchPage(ctx, query),
};
