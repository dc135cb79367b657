import { SECOND } from '@nogoya/rules';
import { backoffMs } from '@api/backoff';
import { refreshDocuments } from '@api/documents';
import { fetchMessages, messageCache, mountedThreadIds } from '@api/messages';
import { queryClient } from '@api/queryClient';
import { socket } from '@api/socket';
import { listThreads, noteMessage, noteRead, refreshThreads } from '@api/threads';
import { serverNow } from '@store/settings';
import { removeAllDownloads } from '../downloads';
import { startOutbox } from '../outbox';
import { announce } from './announce';
import { startDrafts } from './drafts';
import { createTimelines, unbrokenSeq } from './timelines';

const RETRY = { firstMs: 2 * SECOND, mostMs: 30 * SECOND };

let timelines;

export const catchUpThread = appointmentId => timelines.catchUp(appointmentId);
export const loadOlderMessages = appointmentId => timelines.loadOlder(appointmentId);
export const markThreadRead = (appointmentId, seq) => timelines.markRead(appointmentId, seq);

/** Unread messages are fetched ahead, so that they can be read once the network has gone again. */
function isBehind({ id, unreadCount, lastMessage }) {
  const held = messageCache.get(id);
  return unreadCount > 0 || (held && unbrokenSeq(held) < lastMessage?.seq);
}

function followThreads() {
  let retryTimer;

  async function catchUp(failures = 0) {
    clearTimeout(retryTimer);
    if (!socket.isReady()) return;
    const mounted = mountedThreadIds();
    const catchUpOthers = () =>
      Promise.all(
        listThreads()
          .filter(thread => isBehind(thread) && !mounted.includes(thread.id))
          .map(({ id }) => catchUpThread(id)),
      );
    await Promise.all([...mounted.map(catchUpThread), refreshThreads().then(catchUpOthers)]).catch(
      () => {
        clearTimeout(retryTimer);
        if (socket.isReady())
          retryTimer = setTimeout(catchUp, backoffMs(failures, RETRY), failures + 1);
      },
    );
  }

  timelines = createTimelines({
    cache: messageCache,
    fetchMessages,
    now: serverNow,
    sendRead(appointmentId, seq) {
      socket.send({ type: 'read', appointmentId, seq });
      noteRead(appointmentId, seq);
    },
  });

  function receive({ message }) {
    const fitsThread = timelines.receive(message);
    if (!noteMessage(message) || !fitsThread) catchUp();
    if (message.attachment) refreshDocuments();
  }

  const stops = [
    socket.on('ack', receive),
    socket.on('message', receive),
    socket.on('message', ({ message }) => announce(message)),
    socket.on('read', mark => {
      timelines.receiveRead(mark);
      if (mark.readerRole === 'patient' && !noteRead(mark.appointmentId, mark.seq)) catchUp();
    }),
    socket.on('resync', () => queryClient.invalidateQueries()),
    ...['ready', 'resync', 'status', 'prescription'].map(type => socket.on(type, () => catchUp())),
  ];
  return () => {
    clearTimeout(retryTimer);
    stops.forEach(stop => stop());
  };
}

export async function startChat(vault) {
  // Threads listen first, so that an acked message is in its thread before it leaves the outbox.
  const stops = [
    followThreads(),
    ...(await Promise.all([startOutbox(vault), startDrafts(vault)])),
    removeAllDownloads,
  ];
  return how => Promise.allSettled(stops.map(async stop => stop(how)));
}
