import { canWithdraw, kindOfMessage, threadState } from '@nogoya/rules';
import { checkThreadIsOpen } from '../appointments/openThread.js';
import { removeDocuments } from '../documents/files.js';
import { fields, nullable, uuid } from '../platform/input/shapes.js';
import { forbidden, notFound } from '../platform/refusals.js';
import { stopAwaiting } from './inTurn.js';
import { CLIENT_TEMP_ID, MESSAGE } from './message.js';
import { settleNudge } from './nudge.js';
import { tooLateToWithdraw } from './refusals.js';
import { findMessage, insertMessage, tellThread } from './thread.js';

/** Locked, so that no message of another thread takes it up while it is judged unused. */
const lockDocument = ({ db }, id) =>
  db.selectFrom('documents').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();

/** Deletes a file that the caller uploaded for this thread, if no other message uses it. */
async function deleteIfUnused(tx, document, { id, appointmentId }) {
  if (document?.appointmentId !== appointmentId || document.uploadedBy !== tx.caller.role)
    return null;
  const otherUse = await tx.db
    .selectFrom('messages')
    .select('id')
    .where('attachmentId', '=', document.id)
    .where('id', '<>', id)
    .executeTakeFirst();
  if (otherUse) return null;
  await removeDocuments(tx, [document.id]);
  return document.id;
}

/** Leaves a marker in the place of one of the caller's messages. The appointment is locked. */
async function withdraw(tx, appointment, message) {
  if (message.withdrawnAt) return message;
  await checkThreadIsOpen(tx, appointment);
  if (!canWithdraw(message, tx.now)) throw tooLateToWithdraw();

  const attachment = message.attachmentId && (await lockDocument(tx, message.attachmentId));
  const marker = await tx.db
    .updateTable('messages')
    .set({
      body: null,
      attachmentId: null,
      replyToId: null,
      withdrawnAt: tx.now,
      withdrawnKind: kindOfMessage({ attachment }),
      deletedDocumentId: await deleteIfUnused(tx, attachment, message),
    })
    .where('id', '=', message.id)
    .returningAll()
    .executeTakeFirst();
  tellThread(tx, appointment, { type: 'withdrawn', message: marker, notToSocket: tx.socket?.id });
  if (tx.caller.role === 'doctor') await settleNudge(tx, appointment);
  return marker;
}

export const withdrawById = {
  method: 'POST',
  url: '/appointments/:id/messages/:messageId/withdraw',
  summary: 'Takes back a message that is unread, or under 15 minutes old. Safe to repeat',
  access: ['patient', 'doctor'],
  params: fields({ id: uuid, messageId: uuid }),
  response: MESSAGE,

  handle: (ctx, { params }) =>
    ctx.transaction(async tx => {
      const appointment = await tx.findOwn('appointments', params.id, { lock: true });
      const message = await findMessage(tx, { id: params.messageId, appointmentId: params.id });
      if (!message) throw notFound();
      if (message.senderRole !== tx.caller.role) throw forbidden();
      return withdraw(tx, appointment, message);
    }),
};

/** Stands for a message that may still be on its way, which is then a repeat and adds nothing. */
async function reserve(tx, appointment, { clientTempId, attachmentId }) {
  if (threadState(appointment, tx.now) !== 'open') throw notFound();
  const whose = { appointmentId: appointment.id, uploadedBy: tx.caller.role };
  const upload =
    attachmentId &&
    (await tx.db
      .selectFrom('documents')
      .select('id')
      .where(eb => eb.and({ id: attachmentId, ...whose }))
      .forKeyShare()
      .executeTakeFirst());
  const [message] = await insertMessage(tx, {
    senderRole: tx.caller.role,
    appointmentId: appointment.id,
    clientTempId,
    attachmentId: upload?.id,
    sentAt: tx.clock.now(),
  });
  return message;
}

export const withdrawFrame = {
  type: 'withdraw',
  access: ['patient', 'doctor'],
  shape: fields(
    { appointmentId: uuid, clientTempId: CLIENT_TEMP_ID },
    { attachmentId: nullable(uuid) },
  ),

  async handle(ctx, frame) {
    const { appointmentId, clientTempId } = frame;
    stopAwaiting(ctx, frame);
    const message = await ctx.transaction(async tx => {
      const appointment = await tx.findOwn('appointments', appointmentId, { lock: true });
      const senderRole = tx.caller.role;
      const stored = await findMessage(tx, { appointmentId, senderRole, clientTempId });
      return withdraw(tx, appointment, stored ?? (await reserve(tx, appointment, frame)));
    });
    ctx.socket.send({ type: 'withdrawn', clientTempId, message });
  },
};
