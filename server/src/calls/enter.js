import { MINUTE } from '@nogoya/rules';
import { findReturn } from '../appointments/findReturn.js';
import { applyEvent } from '../appointments/transition.js';
import { fields, flag, uuid } from '../platform/input/shapes.js';
import { limit } from '../platform/limits.js';
import { socketChannel } from '../platform/socket/channels.js';
import { admit } from './admission.js';
import { takeRing } from './ring.js';
import {
  announce,
  endSound,
  isInCall,
  PEER_ID,
  presenceFrame,
  seatedSockets,
  seatsOf,
} from './seats.js';
import { endWaiting, startWaiting } from './waiting.js';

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

async function awaitPatient(tx, appointment, { mine, theirs, resume }) {
  const { id, choseChatAt } = appointment;
  const isWriting = choseChatAt && !theirs && !(await findReturn(tx, id, choseChatAt));
  if (isWriting) tx.publish(socketChannel(tx.socket.id), presenceFrame(appointment, 'chat'));
  // A socket that comes back is no new call to a patient who has already answered the first.
  if (resume && isWriting) return;
  const isReturn = mine || (resume && appointment.status === 'in_progress');
  await startWaiting(tx, appointment, { rings: !isReturn });
}

export default {
  type: 'call.enter',
  access: ['patient', 'doctor'],
  shape: fields(
    { appointmentId: uuid, peerId: PEER_ID },
    { adapts: flag, resume: flag, standby: flag },
  ),

  handle: (ctx, { appointmentId, peerId, adapts = false, resume, standby = false }) =>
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
      const seat = {
        stayId,
        socketId,
        peerId,
        adapts,
        standby: standby && role === 'patient',
        aliveAt: tx.now,
      };
      seatedSockets(tx).add(socketId);
      await tx.db
        .insertInto('callSeats')
        .values({ appointmentId, role, ...seat })
        .onConflict(conflict => conflict.columns(['appointmentId', 'role']).doUpdateSet(seat))
        .execute();

      const found = presenceFrame(appointment, theirs ? 'present' : 'absent', theirs);
      tx.publish(socketChannel(socketId), found);
      announce(tx, appointment, role, 'entered', seat);
      if (seat.standby) return;
      takeRing(tx);
      if (role === 'doctor' && !isInCall(theirs))
        return awaitPatient(tx, appointment, { mine, theirs, resume });
      await endWaiting(tx, appointment);
      if (theirs && appointment.status === 'confirmed')
        await applyEvent(tx, appointment, 'started');
    }),
};
