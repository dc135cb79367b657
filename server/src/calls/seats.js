import { joinState } from '@nogoya/rules';
import { lockAppointment } from '../appointments/appointment.js';
import { notifyPatient } from '../appointments/transition.js';
import { findNotice, withdrawNotices } from '../notices/queue.js';
import { text } from '../platform/input/shapes.js';
import { doctorChannel, patientChannel } from '../platform/socket/channels.js';

export const PEER_ID = { ...text, pattern: '^[\\w.-]{1,64}$' };

const seatedByServer = new WeakMap();

/** The ids of this server's sockets that have entered a call. */
export function seatedSockets({ bus }) {
  if (!seatedByServer.has(bus)) seatedByServer.set(bus, new Set());
  return seatedByServer.get(bus);
}

/** A call's two seats as `role` sees them: `{ mine, theirs }`, each undefined when empty. */
export async function seatsOf({ db }, appointmentId, role) {
  const seats = await db
    .selectFrom('callSeats')
    .selectAll()
    .where('appointmentId', '=', appointmentId)
    .execute();
  return {
    mine: seats.find(seat => seat.role === role),
    theirs: seats.find(seat => seat.role !== role),
  };
}

export const presenceFrame = (appointment, event, seat) => ({
  type: 'call.peer',
  appointmentId: appointment.id,
  event,
  peerId: seat?.peerId ?? null,
  adapts: seat?.adapts,
});

/** Tells every device of the other person what `role` did. */
export function announce(ctx, appointment, role, event, seat) {
  const { doctorId, patientId } = appointment;
  const channel = role === 'patient' ? doctorChannel(doctorId) : patientChannel(patientId);
  ctx.publish(channel, presenceFrame(appointment, event, seat));
}

/** Starts or ends the nudge that tells a patient that the doctor is waiting. */
export async function noteDoctorWaiting(ctx, appointment, isWaiting) {
  if (!isWaiting) await withdrawNotices(ctx, appointment, ['doctor_waiting']);
  else if (!(await findNotice(ctx, appointment, 'doctor_waiting')))
    await notifyPatient(ctx, appointment, 'doctor_waiting');
}

export const endSound = ({ db }, { stayId }, endedAt) =>
  db
    .updateTable('callSounds')
    .set({ endedAt })
    .where(eb => eb.and({ stayId, endedAt: null }))
    .execute();

const endStay = ({ db }, { stayId }, endedAt) =>
  db.updateTable('callStays').set({ endedAt }).where('id', '=', stayId).execute();

/** Frees a seat, unless another socket has taken it since it was read. */
export const vacate = (ctx, { appointmentId, role, socketId }, event, endedAt = ctx.now) =>
  ctx.transaction(async tx => {
    const appointment = await lockAppointment(tx, appointmentId);
    const seat = await tx.db
      .deleteFrom('callSeats')
      .where(eb => eb.and({ appointmentId, role, socketId }))
      .returningAll()
      .executeTakeFirst();
    if (!seat) return;

    await endSound(tx, seat, endedAt);
    await endStay(tx, seat, endedAt);
    if (role === 'doctor') await noteDoctorWaiting(tx, appointment, false);
    if (joinState(appointment, tx.now) === 'open') announce(tx, appointment, role, event);
  });
