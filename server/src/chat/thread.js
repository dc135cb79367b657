import { threadState } from '@nogoya/rules';
import { sql } from 'kysely';
import { doctorChannel, patientChannel } from '../platform/channels.js';
import { threadClosed, threadNotOpen } from './refusals.js';

export const OTHER_ROLE = { patient: 'doctor', doctor: 'patient' };

export async function checkThreadIsOpen({ db, now }, appointment) {
  const { status, patientId, dependantId } = appointment;
  const state = threadState(appointment, now);
  if (state !== 'open') throw state === 'none' ? threadNotOpen() : threadClosed();
  if (status !== 'completed') return;

  // Deleting a person ends their other appointments, but may fall in a follow-up week.
  const { deletedAt } = await db
    .selectFrom(dependantId ? 'dependants' : 'patients')
    .select('deletedAt')
    .where('id', '=', dependantId ?? patientId)
    .executeTakeFirstOrThrow();
  if (deletedAt) throw threadClosed();
}

/** Sends a frame to every socket of the two people. */
export function tellThread(ctx, { patientId, doctorId }, frame) {
  for (const channel of [patientChannel(patientId), doctorChannel(doctorId)]) {
    ctx.publish(channel, frame);
  }
}

/** Passes a stored message on to every socket of the thread but the one that sent it. */
export function announceMessage(ctx, appointment, message) {
  tellThread(ctx, appointment, { type: 'message', message, notToSocket: ctx.socket.id });
  return message;
}

const lastSeqOf = appointmentId =>
  sql`(select coalesce(max(seq), 0) from messages where appointment_id = ${appointmentId})`;

/** Gives no row for a repeat. The appointment's lock gives the thread one order on every process. */
export const insertMessage = (
  { caller },
  { appointmentId, clientTempId, body, attachmentId = null, sentAt },
  isAllowed = sql`true`,
) => sql`
  insert into messages (appointment_id, sender_role, client_temp_id, seq, body, attachment_id, sent_at)
  select ${appointmentId}, ${caller.role}, ${clientTempId}, ${lastSeqOf(appointmentId)} + 1,
    ${body}, ${attachmentId}, ${sentAt}
  where ${isAllowed} on conflict do nothing returning *`;

/** The number up to which `readerRole` has read all that the other side wrote. */
export const readSeqOf = (appointmentId, readerRole) => sql`coalesce(
  (select min(seq) - 1 from messages where appointment_id = ${appointmentId}
    and sender_role = ${OTHER_ROLE[readerRole]} and read_at is null),
  ${lastSeqOf(appointmentId)})`;
