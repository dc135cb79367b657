import { sql } from 'kysely';
import { isoText } from '../platform/database/postgres.js';
import { statement } from '../platform/database/statement.js';
import { doctorChannel, patientChannel } from '../platform/socket/channels.js';

export const OTHER_ROLE = { patient: 'doctor', doctor: 'patient' };

/** A message that was withdrawn before it was seen is never read, and waits for nobody. */
export const IS_UNREAD = sql`read_at is null and withdrawn_at is null`;

/** Sends a frame to every socket of the two people. */
export function tellThread(ctx, { patientId, doctorId }, frame) {
  for (const channel of [patientChannel(patientId), doctorChannel(doctorId)]) {
    ctx.publish(channel, frame);
  }
}

export const findMessage = ({ db }, which) =>
  db
    .selectFrom('messages')
    .selectAll()
    .where(eb => eb.and(which))
    .executeTakeFirst();

const lastSeqOf = appointmentId =>
  sql`(select coalesce(max(seq), 0) from messages where appointment_id = ${appointmentId})`;

/** Gives no row for a repeat. The appointment's lock gives the thread one order on every process. */
export const insertMessage = statement(({ db }, message) =>
  db
    .insertInto('messages')
    .values({ ...message, seq: sql`${lastSeqOf(message.appointmentId)} + 1` })
    .onConflict(repeat => repeat.doNothing())
    .returningAll(),
);

/** The number up to which `readerRole` has read all that the other side wrote. */
export const readSeqOf = (appointmentId, readerRole) => sql`coalesce(
  (select min(seq) - 1 from messages where appointment_id = ${appointmentId}
    and sender_role = ${OTHER_ROLE[readerRole]} and ${IS_UNREAD}),
  ${lastSeqOf(appointmentId)})`;

/** A withdrawal changes a message that a client already holds, so catching up by number misses it. */
export const withdrawalsOf = appointmentId => sql`(
  select coalesce(json_agg(json_build_object(
    'seq', seq, 'readAt', ${isoText('readAt')}, 'withdrawnAt', ${isoText('withdrawnAt')},
    'withdrawnKind', withdrawn_kind, 'deletedDocumentId', deleted_document_id
  ) order by seq), '[]')
  from messages where appointment_id = ${appointmentId} and withdrawn_at is not null)`;
