import { dayOf } from '@nogoya/rules';
import { hasOlder } from '@services/chat/timelines';

// A message keeps its key when it goes from the outbox to the thread, and so keeps its bubble.
const keyOf = (senderRole, clientTempId) => `${senderRole} ${clientTempId}`;

/** Lays a thread out, newest first. A row has a `key` and one of `day`, `isUnreadMark`, `message`, `unsent` or `prescription`. */
export function toRows({ messages, unsent, prescriptions, firstUnreadSeq }) {
  const rows = new Map();
  let lastDay = '';

  function add(key, instant, row) {
    const day = instant.slice(0, 10);
    if (day > lastDay) rows.set(day, { key: day, day: (lastDay = day) });
    rows.set(key, { key, ...row });
  }

  // One that is older than the messages loaded so far waits for its page.
  const cards = prescriptions
    .filter(({ issuedAt }) => !hasOlder(messages) || issuedAt >= messages.at(-1).sentAt)
    .sort((a, b) => (a.issuedAt < b.issuedAt ? -1 : 1));
  const addCard = prescription => add(prescription.id, prescription.issuedAt, { prescription });

  for (const message of [...messages].reverse()) {
    const { seq, sentAt, senderRole, clientTempId } = message;
    while (cards[0]?.issuedAt < sentAt) addCard(cards.shift());
    if (seq === firstUnreadSeq) add('unread', sentAt, { isUnreadMark: true });
    add(keyOf(senderRole, clientTempId), sentAt, { message });
  }
  cards.forEach(addCard);

  for (const item of unsent) {
    const key = keyOf('patient', item.id);
    // The thread may already hold a message whose ack was lost.
    if (!rows.has(key)) add(key, dayOf(item.queuedAt), { unsent: item });
  }
  return [...rows.values()].reverse();
}
