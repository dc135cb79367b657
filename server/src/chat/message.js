import { quoteOf } from '@nogoya/rules';
import { DOCUMENT } from '../documents/document.js';
import {
  instant,
  nullable,
  oneOf,
  record,
  text,
  uuid,
  verbatim,
  whole,
} from '../platform/input/shapes.js';

const { canChange, ...ATTACHMENT_FIELDS } = DOCUMENT.properties;
const ROLE = oneOf(['patient', 'doctor']);

export const CLIENT_TEMP_ID = { ...verbatim, maxLength: 64 };

/** All that a withdrawal sets in a message. `readAt` says whether it had been seen. */
export const WITHDRAWAL = record({
  seq: whole,
  readAt: nullable(instant),
  withdrawnAt: nullable(instant),
  withdrawnKind: { ...nullable(text), description: 'text, photo or document' },
  deletedDocumentId: nullable(uuid),
});

export const MESSAGE = record({
  id: uuid,
  appointmentId: uuid,
  senderRole: ROLE,
  clientTempId: text,
  body: nullable(text),
  attachmentId: nullable(uuid),
  attachment: record(ATTACHMENT_FIELDS),
  replyToId: nullable(uuid),
  replyTo: record({
    id: uuid,
    seq: whole,
    senderRole: ROLE,
    body: nullable(text),
    attachment: record({ id: uuid, title: text, mimeType: text }),
    withdrawnAt: nullable(instant),
  }),
  sentAt: instant,
  ...WITHDRAWAL.properties,
});

/** Gives the finder of the rows of `table` that the messages name in `column`. */
async function lookUp({ db }, table, messages, column) {
  const ids = messages.map(message => message[column]).filter(Boolean);
  const rows =
    ids.length > 0 ? await db.selectFrom(table).selectAll().where('id', 'in', ids).execute() : [];
  return message => rows.find(({ id }) => id === message[column]);
}

/** Adds its `attachment`, and the `replyTo` that it quotes, to each message that has one. */
export async function withDetails(ctx, messages) {
  const quotedBy = await lookUp(ctx, 'messages', messages, 'replyToId');
  const lacking = [...messages, ...messages.map(quotedBy)].filter(one => one && !one.attachment);
  const attachmentOf = await lookUp(ctx, 'documents', lacking, 'attachmentId');
  const withFile = message => ({
    ...message,
    attachment: message.attachment ?? attachmentOf(message),
  });
  return messages.map(message => ({
    ...withFile(message),
    replyTo: quotedBy(message) && quoteOf(withFile(quotedBy(message))),
  }));
}

/** A frame passes through no response shape, so the attachment's storage paths are left out here. */
export async function toFrameMessage(ctx, row) {
  const [{ attachment, ...message }] = await withDetails(ctx, [row]);
  return {
    ...message,
    attachment:
      attachment &&
      Object.fromEntries(Object.keys(ATTACHMENT_FIELDS).map(name => [name, attachment[name]])),
  };
}
