import { refreshDocuments } from '@api/documents';
import { fetchMessages, messageCache } from '@api/messages';
import { socket } from '@api/socket';
import { inbox } from '@api/threads';
import { serverNow } from '@store/settings';
import { eraseDocument } from '../files/downloads';
import { whenCacheRestored } from '../session/savedCache';
import { announce } from './announce';
import { followThreads } from './followThreads';

let threads;

export const catchUpThread = appointmentId => threads.catchUp(appointmentId);
export const loadOlderMessages = appointmentId => threads.loadOlder(appointmentId);
export const markThreadRead = (appointmentId, seq) => threads.markRead(appointmentId, seq);

const followFiles = ({ message }) => message.attachment && refreshDocuments();

export function startChat({ onCatchUp }) {
  threads = followThreads({
    socket,
    onCatchUp,
    fetchMessages,
    cache: messageCache,
    // Until the saved threads are back in memory, each would look as if it had to be fetched.
    inbox: { ...inbox, refreshThreads: () => inbox.refreshThreads().finally(whenCacheRestored) },
    // A copy that cannot be removed now is met again at the next launch.
    onFileDeleted: id =>
      whenCacheRestored()
        .then(() => eraseDocument(id))
        .catch(() => {}),
    now: serverNow,
  });
  return [
    ...threads.stops,
    socket.on('message', ({ message }) => announce(message)),
    socket.on('message', followFiles),
    socket.on('ack', followFiles),
  ];
}
