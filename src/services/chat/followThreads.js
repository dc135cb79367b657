import { threadState } from '@nogoya/rules';
import { createTimelines, lacksFirstPage, unbrokenSeq } from './timelines';

const RECENT_THREADS = 5;

/**
 * Keeps the `inbox` and the threads in `cache` equal to the server's. Frames are applied as they
 * come, and whenever one may have been missed the rest is fetched.
 */
export function followThreads({ socket, onCatchUp, cache, inbox, fetchMessages, now }) {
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

  const catchUp = onCatchUp(() => {
    const mountedIds = cache.mountedIds();
    return Promise.all([...mountedIds.map(timelines.catchUp), catchUpOthers(mountedIds)]);
  });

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
    socket.on('status', catchUp),
    socket.on('prescription', catchUp),
  ];
  return { ...timelines, stops };
}
