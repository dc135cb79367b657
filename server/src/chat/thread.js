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

export const lastSeqOf = appointmentId =>
  sql`(select coalesce(max(seq), 0) from messages where appointment_id = ${appointmentId})`;

/** The number up to which `readerRole` has read all that the other side wrote. */
export const readSeqOf = (appointmentId, readerRole) => sql`coalesce(
  (select min(seq) - 1 from messages where appointment_id = ${appointmentId}
    and sender_role = ${OTHER_ROLE[readerRole]} and read_at is null),
  ${lastSeqOf(appointmentId)})`;
