import { joinState } from '@nogoya/rules';
import { lockAppointment } from '../appointments/appointment.js';
import { text } from '../platform/input/shapes.js';
import { doctorChannel, patientChannel } from '../platform/socket/channels.js';
import { endWaiting, setWaiting } from './waiting.js';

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

export const isInCall = seat => Boolean(seat) && !seat.standby;

export const presenceFrame = (appointment, event, seat) => ({
  type: 'call.peer',
  appointmentId: appointment.id,
  event,
  peerId: isInCall(seat) ? seat.peerId : null,
  standby: seat?.standby,
  adapts: seat?.adapts,
});

/** Tells every device of the other person what `role` did. */
export function announce(ctx, appointment, role, event, seat) {
  const { doctorId, patientId } = appointment;
  const channel = role === 'patient' ? doctorChannel(doctorId) : patientChannel(patientId);
  ctx.publish(channel, presenceFrame(appointment, event, seat));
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
    if (role === 'doctor') await endWaiting(tx, appointment);
    if (joinState(appointment, tx.now) !== 'open') return;
    announce(tx, appointment, role, event);
    // When her app was killed, Home says that the doctor is still there.
    if (
      role === 'patient' &&
      event === 'dropped' &&
      (await seatsOf(tx, appointmentId, role)).theirs
    )
      await setWaiting(tx, appointment, { isDoctorWaiting: true });
  });
