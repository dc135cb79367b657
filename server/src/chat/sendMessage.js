import { cleanText, isInStartWindow, readMessage, Refusal } from '@nogoya/rules';
import { findReturn } from '../appointments/findReturn.js';
import { checkThreadIsOpen } from '../appointments/openThread.js';
import { applyEvent } from '../appointments/transition.js';
import { findDocument } from '../documents/document.js';
import { fields, nullable, text, uuid } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { inTurn } from './inTurn.js';
import { CLIENT_TEMP_ID, toFrameMessage } from './message.js';
import { nudge } from './nudge.js';
import { findMessage, insertMessage, tellThread } from './thread.js';

/** Whether a message from the doctor, written now, starts the consultation. */
async function startsConsultation(tx, appointment) {
  const { id, status, mode, choseChatAt } = appointment;
  if (status !== 'confirmed' || !isInStartWindow(appointment, tx.now)) return false;
  if (!choseChatAt) return mode === 'chat';
  const isWaitingAgain = (await findReturn(tx, id, choseChatAt))?.endedAt === null;
  return !isWaitingAgain;
}

/** Gives the new message, or nothing when this one is already stored. */
async function insert(tx, appointment, { clientTempId, body, attachmentId, replyToId }) {
  await checkThreadIsOpen(tx, appointment);
  if (replyToId && !(await findMessage(tx, { id: replyToId, appointmentId: appointment.id })))
    throw notFound();
  const attachment = attachmentId
    ? await findDocument(tx, attachmentId, { hold: true })
    : undefined;
  if (attachment && attachment.patientId !== appointment.patientId) throw notFound();

  const [message] = await insertMessage(tx, {
    senderRole: tx.caller.role,
    appointmentId: appointment.id,
    clientTempId,
    body: attachment && !cleanText(body) ? null : readMessage(body),
    attachmentId,
    replyToId,
    sentAt: tx.clock.now(),
  });
  return message && toFrameMessage(tx, { ...message, attachment });
}

async function findRepeat(tx, { appointmentId, clientTempId }) {
  const repeat = await findMessage(tx, { appointmentId, senderRole: tx.caller.role, clientTempId });
  return repeat && toFrameMessage(tx, repeat);
}

async function store(tx, frame) {
  const { appointmentId } = frame;
  const appointment = await tx.findOwn('appointments', appointmentId, { lock: true });
  let message;
  try {
    message = await insert(tx, appointment, frame);
  } catch (error) {
    // What was stored once is acked again, even if it would be refused by now.
    const repeat = error instanceof Refusal && (await findRepeat(tx, frame));
    if (repeat) return repeat;
    throw error;
  }
  if (!message) return findRepeat(tx, frame);
  tellThread(tx, appointment, { type: 'message', message, notToSocket: tx.socket.id });

  if (tx.caller.role === 'doctor') {
    if (await startsConsultation(tx, appointment)) await applyEvent(tx, appointment, 'started');
    await nudge(tx, appointment, message);
  }
  return message;
}

export default {
  type: 'message',
  access: ['patient', 'doctor'],
  shape: fields(
    { appointmentId: uuid, clientTempId: CLIENT_TEMP_ID },
    { body: nullable(text), attachmentId: nullable(uuid), replyToId: nullable(uuid) },
  ),

  async handle(ctx, frame) {
    const message = await inTurn(ctx, frame, () => ctx.transaction(tx => store(tx, frame)));
    ctx.socket.send({ type: 'ack', clientTempId: frame.clientTempId, message });
  },
};
