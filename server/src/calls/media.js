import { MINUTE, shift } from '@nogoya/rules';
import { fields, flag, uuid, whole } from '../platform/input/shapes.js';
import { limit } from '../platform/limits.js';
import { notInCall } from './refusals.js';
import { endSound, seatsOf } from './seats.js';

// Far more than a failing link needs. It bounds the rows that a broken client can add.
const SOUNDS = limit({ name: 'call sounds', max: 400, windowMs: 10 * MINUTE });

async function noteSound(tx, { stayId }, forMs) {
  const lapsesAt = forMs === undefined ? null : shift(tx.now, forMs);
  const goesOn = await tx.db
    .updateTable('callSounds')
    .set({ lapsesAt })
    .where(eb => eb.and({ stayId, endedAt: null }))
    .where(eb => eb('lapsesAt', 'is', null).or('lapsesAt', '>=', tx.now))
    .returning('stayId')
    .executeTakeFirst();
  if (goesOn) return;
  await SOUNDS.spend(tx, stayId);
  await endSound(tx, { stayId }, tx.now);
  await tx.db.insertInto('callSounds').values({ stayId, startedAt: tx.now, lapsesAt }).execute();
}

/** With `forMs`, sound counts only that long unless it is reported again: a dead link cannot say that it stopped. */
export default {
  type: 'call.media',
  access: ['patient'],
  shape: fields({ appointmentId: uuid, flowing: flag }, { forMs: whole }),

  handle: (ctx, { appointmentId, flowing, forMs }) =>
    ctx.transaction(async tx => {
      await tx.findOwn('appointments', appointmentId, { lock: true });
      const { mine } = await seatsOf(tx, appointmentId, 'patient');
      if (mine?.socketId !== tx.socket.id || mine.standby) throw notInCall();
      await (flowing ? noteSound(tx, mine, forMs) : endSound(tx, mine, tx.now));
    }),
};
