import { PDF } from './files.js';
import { MINUTE, toMs } from './time.js';

export const WITHDRAW_MINUTES = 15;
const QUOTE_LENGTH = 100;
const ALBUM_GAP_MS = 10 * MINUTE;

export const canWithdraw = ({ readAt, sentAt }, now) =>
  !readAt || toMs(now) <= toMs(sentAt) + WITHDRAW_MINUTES * MINUTE;

/** 'text', 'photo' or 'document' */
export function kindOfMessage({ attachment }) {
  if (!attachment) return 'text';
  return attachment.mimeType === PDF ? 'document' : 'photo';
}

/** What a reply carries of the message that it quotes, which a phone may not have loaded. */
export const quoteOf = ({ id, seq, senderRole, body, attachment, withdrawnAt }) => ({
  id,
  seq,
  senderRole,
  withdrawnAt,
  body: body && [...body].slice(0, QUOTE_LENGTH).join(''),
  attachment: attachment && {
    id: attachment.id,
    title: attachment.title,
    mimeType: attachment.mimeType,
  },
});

/** Photos sent one after the other form an album, which shows the caption and quote of its first. */
export const followsInAlbum = (last, message) =>
  [last, message].every(one => one && kindOfMessage(one) === 'photo') &&
  last.senderRole === message.senderRole &&
  toMs(message.sentAt) - toMs(last.sentAt) < ALBUM_GAP_MS &&
  !message.body &&
  !message.replyToId;
