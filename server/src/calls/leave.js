import { joinState } from '@nogoya/rules';
import { findReturn } from '../appointments/findReturn.js';
import { fields, instant, oneOf, uuid } from '../platform/input/shapes.js';
import { socketChannel } from '../platform/socket/channels.js';
import { announce, PEER_ID, seatedSockets, seatsOf, vacate } from './seats.js';
import { endWaiting } from './waiting.js';

const noteChatChosen = (ctx, id) =>
  ctx.transaction(async tx => {
    const appointment = await tx.db
      .updateTable('appointments')
      .set(eb => ({
        choseChatAt: tx.now,
        joinAttemptedAt: eb.fn.coalesce('joinAttemptedAt', eb.val(tx.now)),
      }))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await endWaiting(tx, appointment);
  });

export default {
  type: 'call.leave',
  access: ['patient', 'doctor'],
  shape: fields(
    { appointmentId: uuid },
    { peerId: PEER_ID, reason: oneOf(['left', 'chat', 'dropped']), at: instant },
  ),

  async handle(ctx, { appointmentId, peerId, reason = 'left', at }) {
    const { role } = ctx.caller;
    const appointment = await ctx.findOwn('appointments', appointmentId);
    if (at && (await findReturn(ctx, appointmentId, at))) return;
    const { mine } = await seatsOf(ctx, appointmentId, role);
    const isOpen = joinState(appointment, ctx.now) === 'open';

    if (isOpen && role === 'patient' && reason === 'chat') await noteChatChosen(ctx, appointmentId);
    if (mine) {
      const isThisDevice = mine.socketId === ctx.socket.id || mine.peerId === peerId;
      // One phone's answer in writing also ends the ring of another's waiting room.
      const isOverruled = !isThisDevice && mine.standby && reason === 'chat';
      if (isOverruled)
        ctx.publish(socketChannel(mine.socketId), { type: 'call.replaced', appointmentId });
      if (isThisDevice || isOverruled) await vacate(ctx, mine, reason);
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
