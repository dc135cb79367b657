import { SECOND, threadState } from '@nogoya/rules';
import { backoffMs } from '@api/backoff';
import { createTimelines, lacksFirstPage, unbrokenSeq } from './timelines';

const RETRY = { firstMs: 2 * SECOND, mostMs: 30 * SECOND };
const RECENT_THREADS = 5;
const REASONS_TO_CATCH_UP = ['ready', 'resync', 'status', 'prescription'];

/**
 * Keeps the `inbox` and the threads in `cache` equal to the server's. Frames are applied as they
 * come, and whenever one may have been missed the rest is fetched.
 */
export function followThreads({ socket, cache, inbox, fetchMessages, now }) {
  let retryTimer;

  const timelines = createTimelines({
    cache,
    fetchMessages,
    now,
    sendRead(appointmentId, seq) {
      socket.send({ type: 'read', appointmentId, seq });
      inbox.noteRead(appointmentId, seq);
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
    const behind = threads.filter(isBehind).filter(({ id }) => !mountedIds.includes(id));
    await Promise.all(behind.map(({ id }) => timelines.catchUp(id)));
  }

  async function catchUp(failures = 0) {
    clearTimeout(retryTimer);
    const mountedIds = cache.mountedIds();
    try {
      await Promise.all([...mountedIds.map(timelines.catchUp), catchUpOthers(mountedIds)]);
    } catch {
      clearTimeout(retryTimer);
      if (!socket.isReady()) return;
      retryTimer = setTimeout(catchUp, backoffMs(failures, RETRY), failures + 1);
    }
  }

  function receive({ message }) {
    const fitsInbox = inbox.noteMessage(message);
    if (!timelines.receive(message) || !fitsInbox) catchUp();
  }

  function receiveRead(mark) {
    timelines.receiveRead(mark);
    if (mark.readerRole === 'patient' && !inbox.noteRead(mark.appointmentId, mark.seq)) catchUp();
  }

  const stops = [
    socket.on('ack', receive),
    socket.on('message', receive),
    socket.on('read', receiveRead),
    ...REASONS_TO_CATCH_UP.map(type => socket.on(type, () => catchUp())),
    () => clearTimeout(retryTimer),
  ];
  return { ...timelines, stop: () => stops.forEach(stop => stop()) };
}
