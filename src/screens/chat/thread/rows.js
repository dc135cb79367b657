import { followsInAlbum, toMs } from '@nogoya/rules';
import { hasOlder } from '@services/chat/timelines';

// A message keeps its key when it goes from the outbox to the thread, and so keeps its bubble.
const keyOf = (senderRole, clientTempId) => `${senderRole} ${clientTempId}`;

/**
 * A thread's bubbles, oldest first: `{ key, at }` with a stored `message` or an `unsent` item, what
 * it has `quoted`, and the `withdrawal` of it that is still in the outbox.
 */
export function toEntries(messages, unsent) {
  const entries = new Map();
  for (const message of [...messages].reverse()) {
    const key = keyOf(message.senderRole, message.clientTempId);
    entries.set(key, { key, at: message.sentAt, message, quoted: message.replyTo });
  }
  for (const item of unsent) {
    const key = keyOf('patient', item.withdraws ?? item.id);
    const known = entries.get(key);
    const placed = { key, at: new Date(item.queuedAt).toISOString(), ...known };
    const quoted = item.replyToId && messages.find(({ id }) => id === item.replyToId);
    if (item.withdraws) entries.set(key, { ...placed, withdrawal: item });
    // The thread may already hold a message whose ack was lost.
    else if (!known) entries.set(key, { ...placed, unsent: item, quoted });
  }
  return [...entries.values()];
}

export const isWithdrawn = ({ message, withdrawal }) =>
  Boolean(message?.withdrawnAt || (withdrawal && !(withdrawal.refusal && message)));

export const senderOf = ({ message }) => message?.senderRole ?? 'patient';

/** An entry as the message that it is or will be. One that has a note under it stands alone. */
function asMessage({ at, message, unsent, withdrawal } = {}) {
  if (withdrawal || unsent?.refusal) return undefined;
  return unsent
    ? { attachment: unsent.file, ...unsent, senderRole: 'patient', sentAt: at }
    : message;
}

/**
 * Lays a thread out, newest first. A row has a `key` and one of `day`, `isUnreadMark`,
 * `prescription` or `entries`, of which only an album has several.
 */
export function toRows({ messages, unsent, prescriptions, firstUnreadSeq }) {
  const rows = [];
  let lastDay = '';

  function add(entry) {
    const { key, at, row } = entry;
    const day = at.slice(0, 10);
    if (day > lastDay) rows.push({ key: day, day: (lastDay = day) });
    const album = rows.at(-1).entries;
    if (row) rows.push({ key, ...row });
    else if (followsInAlbum(asMessage(album?.at(-1)), asMessage(entry))) album.push(entry);
    else rows.push({ key, entries: [entry] });
  }

  const entries = toEntries(messages, unsent);
  const isRefused = entry => entry.unsent?.refusal;
  // These have no number, and take their place by their time. A prescription that is older than the
  // messages loaded so far waits for its page.
  const dated = prescriptions
    .filter(({ issuedAt }) => !hasOlder(messages) || issuedAt >= messages.at(-1).sentAt)
    .map(one => ({ key: one.id, at: one.issuedAt, row: { prescription: one } }))
    .concat(entries.filter(isRefused))
    .sort((a, b) => toMs(a.at) - toMs(b.at));

  for (const entry of entries.filter(one => !isRefused(one))) {
    const { at, message } = entry;
    while (dated[0] && (!message || dated[0].at < at)) add(dated.shift());
    if (message && message.seq === firstUnreadSeq)
      add({ key: 'unread', at, row: { isUnreadMark: true } });
    add(entry);
  }
  dated.forEach(add);
  return rows.reverse();
}
