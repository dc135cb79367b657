import { setImmediate as nextTurn } from 'node:timers/promises';
import { HOUR, shift } from '@nogoya/rules';
import { bookingsIn } from './bookings.js';

/** Books and pays for an hour from now, and gives what each side can then do, through the API. */
export async function paidVisit(world, fields) {
  const booked = await bookingsIn(world).paid({ startsInMs: HOUR, ...fields });
  const sockets = {};
  let count = 0;

  /** Gives false for a frame that was refused. */
  async function send(role, type, more) {
    const socket = await (sockets[role] ??= booked[role].socket());
    socket.frames.length = 0;
    socket.send({ type, appointmentId: booked.id, ...more });
    return !(await socket.settled()).some(frame => frame.type === 'error');
  }

  async function drop(role) {
    const socket = await sockets[role];
    delete sockets[role];
    await socket?.close();
    const seat = world.db
      .selectFrom('callSeats')
      .select('role')
      .where(eb => eb.and({ appointmentId: booked.id, role }));
    while (socket && (await seat.executeTakeFirst())) await nextTurn();
  }

  return {
    ...booked,
    drop,
    enter: role => send(role, 'call.enter', { peerId: role }),
    leave: (role, reason) => send(role, 'call.leave', { reason }),
    sound: (flowing, forMs) => send('patient', 'call.media', { flowing, forMs }),
    write: role => send(role, 'message', { clientTempId: `m${count++}`, body: 'Bonjour' }),
    clinic: async action =>
      (await booked.doctor.post(`/clinic/appointments/${booked.id}/${action}`)).status === 200,
    attempt: afterMs => booked.act('attempt', { at: shift(booked.startsAt, afterMs) }),
    /** A socket's token lasts 15 minutes. */
    renew: async () =>
      sockets.patient && send('patient', 'auth', { token: await booked.patient.token() }),
    disconnect: () => Promise.all(['patient', 'doctor'].map(drop)),
  };
}
