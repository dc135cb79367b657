import { threadState } from '@nogoya/rules';
import { createTimelines, lacksFirstPage, unbrokenSeq } from './timelines';

const RECENT_THREADS = 5;

/**
 * Keeps the `inbox` and the threads in `cache` equal to the server's. Frames are applied as they
 * come, and whenever one may have been missed the rest is fetched.
 */
export function followThreads({
  socket,
  onCatchUp,
  cache,
  inbox,
  fetchMessages,
  onFileDeleted,
  now,
}) {
  const timelines = createTimelines({
    cache,
    fetchMessages,
    onFileDeleted,
    now,
    sendRead(appointmentId, seq) {
      socket.send({ type: 'read', appointmentId, seq });
      inbox.noteRead(appointmentId, seq, cache.get(appointmentId));
    },
  });

  // Recent, open and unread threads are fetched ahead, to be read once the network has gone again.
  function isBehind(thread, position) {
    const { id, unreadCount, lastMessage } = thread;
    const held = cache.get(id);
    if (!lastMessage) return false;
    if (unreadCount > 0 || (held && unbrokenSeq(held) < lastMessage.seq)) return true;
    return (
      lacksFirstPage(held) && (position < RECENT_THREADS || threadState(thread, now()) === 'open')
    );
  }

  async function catchUpOthers(mountedIds) {
    const threads = await inbox.refreshThreads();
    threads.forEach(timelines.receiveWithdrawals);
    const behind = threads.filter(isBehind).filter(({ id }) => !mountedIds.includes(id));
    await Promise.all(behind.map(({ id }) => timelines.catchUp(id)));
  }

  const catchUp = onCatchUp(() => {
    const mountedIds = cache.mountedIds();
    return Promise.all([...mountedIds.map(timelines.catchUp), catchUpOthers(mountedIds)]);
  });

  function receive({ message }) {
    const fitsInbox = inbox.noteMessage(message);
    if (!timelines.receive(message) || !fitsInbox) catchUp();
  }

  function receiveRead(mark) {
    const { appointmentId: id, readerRole, seq } = mark;
    timelines.receiveRead(mark);
    if (readerRole === 'patient' && !inbox.noteRead(id, seq, cache.get(id))) catchUp();
  }

  function receiveWithdrawn({ message }) {
    timelines.receive(message);
    inbox.noteWithdrawal(message);
    catchUp();
  }

  const stops = [
    socket.on('ack', receive),
    socket.on('message', receive),
    socket.on('read', receiveRead),
    socket.on('withdrawn', receiveWithdrawn),
    socket.on('status', ({ status }) => status === 'pending_payment' || catchUp()),
    socket.on('prescription', catchUp),
  ];
  return { ...timelines, stops };
}
