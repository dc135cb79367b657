import { joinState } from '@nogoya/rules';
import { fields, oneOf, uuid } from '../platform/input/shapes.js';
import { announce, PEER_ID, seatedSockets, seatsOf, vacate } from './seats.js';

const noteChatChosen = ({ db, now }, { id, joinAttemptedAt }) =>
  db
    .updateTable('appointments')
    .set({ choseChatAt: now, joinAttemptedAt: joinAttemptedAt ?? now })
    .where('id', '=', id)
    .execute();

export default {
  type: 'call.leave',
  access: ['patient', 'doctor'],
  shape: fields({ appointmentId: uuid }, { peerId: PEER_ID, reason: oneOf(['left', 'chat']) }),

  async handle(ctx, { appointmentId, peerId, reason = 'left' }) {
    const { role } = ctx.caller;
    const appointment = await ctx.findOwn('appointments', appointmentId);
    const { mine } = await seatsOf(ctx, appointmentId, role);
    const isOpen = joinState(appointment, ctx.now) === 'open';

    if (isOpen && role === 'patient' && reason === 'chat') await noteChatChosen(ctx, appointment);
    if (mine) {
      const isThisDevice = mine.socketId === ctx.socket.id || mine.peerId === peerId;
      if (isThisDevice) await vacate(ctx, mine, reason);
    } else if (isOpen) {
      // Someone whose socket dropped, or who never got in, can still say where they went.
      announce(ctx, appointment, role, reason);
    }
  },
};

export async function leaveOnClose(ctx) {
  if (!seatedSockets(ctx).delete(ctx.socket.id)) return;
  const seats = await ctx.db
    .selectFrom('callSeats')
    .selectAll()
    .where('socketId', '=', ctx.socket.id)
    .execute();
  for (const seat of seats) await vacate(ctx, seat, 'dropped');
}
