import { fields, uuid, whole } from '../platform/input/shapes.js';
import { settleNudge } from './nudge.js';
import { IS_UNREAD, OTHER_ROLE, tellThread } from './thread.js';

export default {
  type: 'read',
  access: ['patient', 'doctor'],
  shape: fields({ appointmentId: uuid }, { seq: whole }),

  handle: (ctx, { appointmentId, seq = whole.maximum }) =>
    ctx.transaction(async tx => {
      const { db, now: readAt, caller } = tx;
      // Locked, so that a message stored meanwhile does not have its notice settled unseen.
      const appointment = await tx.findOwn('appointments', appointmentId, { lock: true });
      const marked = await db
        .updateTable('messages')
        .set({ readAt })
        .where(eb => eb.and({ appointmentId, senderRole: OTHER_ROLE[caller.role] }))
        .where(IS_UNREAD)
        .where('seq', '<=', seq)
        .returning('seq')
        .execute();
      if (marked.length === 0) return;
      tellThread(tx, appointment, {
        type: 'read',
        appointmentId: appointment.id,
        readerRole: caller.role,
        seq: marked.reduce((highest, message) => Math.max(highest, message.seq), 0),
        readAt,
      });

      if (caller.role === 'patient') await settleNudge(tx, appointment);
    }),
};
