import { refreshDocuments } from '@api/documents';
import { fetchMessages, messageCache } from '@api/messages';
import { queryClient } from '@api/queryClient';
import { socket } from '@api/socket';
import { noteMessage, noteRead, refreshThreads } from '@api/threads';
import { serverNow } from '@store/settings';
import { removeAllDownloads } from '../downloads';
import { startOutbox } from '../outbox';
import { whenCacheRestored } from '../savedCache';
import { announce } from './announce';
import { startDrafts } from './drafts';
import { followThreads } from './followThreads';

let threads;

export const catchUpThread = appointmentId => threads.catchUp(appointmentId);
export const loadOlderMessages = appointmentId => threads.loadOlder(appointmentId);
export const markThreadRead = (appointmentId, seq) => threads.markRead(appointmentId, seq);

const followFiles = ({ message }) => message.attachment && refreshDocuments();

export async function startChat(vault) {
  // Threads listen first, so that an acked message is in its thread before it leaves the outbox.
  threads = followThreads({
    socket,
    fetchMessages,
    cache: messageCache,
    // Until the saved threads are back in memory, each would look as if it had to be fetched.
    inbox: {
      noteMessage,
      noteRead,
      refreshThreads: () => refreshThreads().finally(whenCacheRestored),
    },
    now: serverNow,
  });
  const stops = [
    threads.stop,
    ...(await Promise.all([startOutbox(vault), startDrafts(vault)])),
    socket.on('message', ({ message }) => announce(message)),
    socket.on('message', followFiles),
    socket.on('ack', followFiles),
    socket.on('resync', () => queryClient.invalidateQueries()),
    removeAllDownloads,
  ];
  return how => Promise.allSettled(stops.map(async stop => stop(how)));
}
