import { PAGE_SIZE } from '@nogoya/rules';

const READER_OF = { patient: 'doctor', doctor: 'patient' };

/** The newest number that is reached from the oldest message held with none missing between. */
export function unbrokenSeq(messages) {
  let index = messages.length - 1;
  while (index > 0 && messages[index - 1].seq === messages[index].seq + 1) index--;
  return messages[index]?.seq ?? 0;
}

const hasHole = messages => unbrokenSeq(messages) !== (messages[0]?.seq ?? 0);

export const hasOlder = messages => messages.at(-1)?.seq > 1;

export const lacksFirstPage = messages =>
  !messages || (messages.length < PAGE_SIZE && hasOlder(messages));

const EMPTIED = { body: null, attachment: undefined };

/** A message, and its quote, without what the `withdrawals` of its thread have taken back. */
function afterWithdrawals(message, withdrawals) {
  const { seq, withdrawnAt, replyTo } = message;
  if (!withdrawnAt && withdrawals.has(seq)) {
    const unlinked = { attachmentId: null, replyToId: null, replyTo: undefined };
    return { ...message, ...EMPTIED, ...unlinked, ...withdrawals.get(seq) };
  }
  const ofQuote = replyTo && !replyTo.withdrawnAt && withdrawals.get(replyTo.seq);
  if (!ofQuote) return message;
  return { ...message, replyTo: { ...replyTo, ...EMPTIED, withdrawnAt: ofQuote.withdrawnAt } };
}

/**
 * Keeps each thread's messages in `cache`, newest first. They may come twice and in any order,
 * by socket or by `fetchMessages`: the server's numbers place them and show what is missing.
 */
export function createTimelines({ cache, fetchMessages, sendRead, onFileDeleted, now }) {
  const readMarks = new Map();
  const withdrawn = new Map();
  const catchUps = new Map();

  const held = id => cache.get(id) ?? [];

  // A read mark may come before the message that it covers, so the highest ones are remembered.
  function raiseMarks(id, readUpTo) {
    const marks = { patient: 0, doctor: 0, ...readMarks.get(id) };
    for (const role of Object.keys(readUpTo)) marks[role] = Math.max(marks[role], readUpTo[role]);
    readMarks.set(id, marks);
    return marks;
  }

  // So may a withdrawal, and a page that was read before it may come after it.
  function noteWithdrawals(id, withdrawals) {
    const known = withdrawn.get(id) ?? new Map();
    withdrawn.set(id, known);
    for (const withdrawal of withdrawals.filter(({ seq }) => !known.has(seq))) {
      known.set(withdrawal.seq, withdrawal);
      if (withdrawal.deletedDocumentId) onFileDeleted(withdrawal.deletedDocumentId);
    }
    return known;
  }

  function merge(id, arrivals, readUpTo = {}) {
    const marks = raiseMarks(id, readUpTo);
    const withdrawals = noteWithdrawals(
      id,
      arrivals.filter(message => message.withdrawnAt),
    );
    const readAt = new Date(now()).toISOString();
    const withMark = message =>
      !message.readAt && !message.withdrawnAt && message.seq <= marks[READER_OF[message.senderRole]]
        ? { ...message, readAt }
        : message;
    const bySeq = new Map(held(id).map(message => [message.seq, message]));
    for (const message of arrivals) if (!bySeq.has(message.seq)) bySeq.set(message.seq, message);
    const sorted = [...bySeq.values()].sort((a, b) => b.seq - a.seq);
    cache.set(
      id,
      sorted.map(message => withMark(afterWithdrawals(message, withdrawals))),
    );
  }

  async function fetchRange(id, range) {
    const page = await fetchMessages(id, range);
    noteWithdrawals(id, page.withdrawals);
    merge(id, page.items, page.readUpTo);
    return page;
  }

  async function fetchMissed(id) {
    const known = held(id);
    const after = lacksFirstPage(cache.get(id)) ? undefined : unbrokenSeq(known);
    const page = await fetchRange(id, { after });
    const hasMore = (after !== undefined && page.nextCursor) || hasHole(held(id));
    if (hasMore && held(id).length > known.length) return fetchMissed(id);

    // What was read offline, or whose mark was lost on the way, is reported now.
    const lastRead = held(id).find(({ senderRole, readAt }) => senderRole === 'doctor' && readAt);
    if (lastRead?.seq > page.readUpTo.patient) sendRead(id, lastRead.seq);
  }

  return {
    /** Gives false when the message shows that others before it were missed. */
    receive(message) {
      merge(message.appointmentId, [message]);
      return !hasHole(held(message.appointmentId));
    },

    receiveRead({ appointmentId, readerRole, seq }) {
      raiseMarks(appointmentId, { [readerRole]: seq });
      if (cache.get(appointmentId)) merge(appointmentId, []);
    },

    receiveWithdrawals({ id, withdrawals }) {
      const known = noteWithdrawals(id, withdrawals);
      const isStale = message => afterWithdrawals(message, known) !== message;
      if (known.size > 0 && held(id).some(isStale)) merge(id, []);
    },

    markRead(id, seq) {
      merge(id, [], { patient: seq });
      sendRead(id, seq);
    },

    loadOlder: id => fetchRange(id, { before: held(id).at(-1).seq }),

    /** A fetch that is under way may predate the reason for this one, so one more follows it. */
    catchUp(id) {
      const last = catchUps.get(id);
      if (last && !last.hasStarted) return last.done;
      const run = {};
      const start = () => {
        run.hasStarted = true;
        return fetchMissed(id);
      };
      run.done = Promise.resolve(last?.done).then(start, start);
      catchUps.set(id, run);
      return run.done;
    },
  };
}
