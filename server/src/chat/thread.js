import { sql } from 'kysely';
import { statement } from '../platform/database/statement.js';
import { doctorChannel, patientChannel } from '../platform/socket/channels.js';

export const OTHER_ROLE = { patient: 'doctor', doctor: 'patient' };

/** Sends a frame to every socket of the two people. */
export function tellThread(ctx, { patientId, doctorId }, frame) {
  for (const channel of [patientChannel(patientId), doctorChannel(doctorId)]) {
    ctx.publish(channel, frame);
  }
}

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
    and sender_role = ${OTHER_ROLE[readerRole]} and read_at is null),
  ${lastSeqOf(appointmentId)})`;
