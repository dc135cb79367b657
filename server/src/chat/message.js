import { DOCUMENT } from '../documents/document.js';
import { instant, nullable, oneOf, record, text, uuid, whole } from '../platform/input/shapes.js';

const { canChange, ...ATTACHMENT_FIELDS } = DOCUMENT.properties;

export const MESSAGE = record({
  id: uuid,
  appointmentId: uuid,
  seq: whole,
  senderRole: oneOf(['patient', 'doctor']),
  clientTempId: text,
  body: nullable(text),
  attachmentId: nullable(uuid),
  attachment: record(ATTACHMENT_FIELDS),
  sentAt: instant,
  readAt: nullable(instant),
});

/** Adds its `attachment` to each message that has one. */
export async function withAttachments({ db }, messages) {
  const ids = messages.map(message => message.attachmentId).filter(Boolean);
  if (ids.length === 0) return messages;
  const documents = await db.selectFrom('documents').selectAll().where('id', 'in', ids).execute();
  return messages.map(message => ({
    ...message,
    attachment: documents.find(({ id }) => id === message.attachmentId),
  }));
}

/** A frame passes through no response shape, so the attachment's storage paths are left out here. */
export const toFrameMessage = ({ attachment, ...message }) => ({
  ...message,
  attachment:
    attachment &&
    Object.fromEntries(Object.keys(ATTACHMENT_FIELDS).map(name => [name, attachment[name]])),
});
