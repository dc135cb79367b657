import { MINUTE } from '@nogoya/rules';
import { applyEvent } from '../appointments/transition.js';
import { fields, flag, uuid } from '../platform/input/shapes.js';
import { limit } from '../platform/limits.js';
import { socketChannel } from '../platform/socket/channels.js';
import { admit } from './admission.js';
import {
  announce,
  endSound,
  noteDoctorWaiting,
  PEER_ID,
  presenceFrame,
  seatedSockets,
  seatsOf,
} from './seats.js';

// Far more than a failing link needs. It bounds the rows that a broken client can add.
const STAYS = limit({ name: 'call stays', max: 200, windowMs: 10 * MINUTE });

async function startStay(ctx, appointmentId) {
  const { db, caller, now } = ctx;
  await STAYS.spend(ctx, `${appointmentId} ${caller.role}`);
  const { id } = await db
    .insertInto('callStays')
    .values({ appointmentId, role: caller.role, startedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export default {
  type: 'call.enter',
  access: ['patient', 'doctor'],
  shape: fields({ appointmentId: uuid, peerId: PEER_ID }, { adapts: flag, resume: flag }),

  handle: (ctx, { appointmentId, peerId, adapts = false, resume }) =>
    ctx.transaction(async tx => {
      const { role } = tx.caller;
      const socketId = tx.socket.id;
      const appointment = await tx.findOwn('appointments', appointmentId, { lock: true });
      await admit(tx, appointment);

      const { mine, theirs } = await seatsOf(tx, appointmentId, role);
      if (mine && mine.socketId !== socketId && mine.peerId !== peerId) {
        // A device that was replaced while it had no network must not take the seat back.
        const loser = resume ? socketId : mine.socketId;
        tx.publish(socketChannel(loser), { type: 'call.replaced', appointmentId });
        if (resume) return;
      }

      if (mine && mine.peerId !== peerId) await endSound(tx, mine, tx.now);
      const stayId = mine?.stayId ?? (await startStay(tx, appointmentId));
      const seat = { stayId, socketId, peerId, adapts, aliveAt: tx.now };
      seatedSockets(tx).add(socketId);
      await tx.db
        .insertInto('callSeats')
        .values({ appointmentId, role, ...seat })
        .onConflict(conflict => conflict.columns(['appointmentId', 'role']).doUpdateSet(seat))
        .execute();

      const found = presenceFrame(appointment, theirs ? 'present' : 'absent', theirs);
      tx.publish(socketChannel(socketId), found);
      announce(tx, appointment, role, 'entered', seat);
      await noteDoctorWaiting(tx, appointment, role === 'doctor' && !theirs);
      if (theirs && appointment.status === 'confirmed') {
        await applyEvent(tx, appointment, 'started');
      }
    }),
};
