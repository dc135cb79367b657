import { socket } from '@api/socket';
import { handleWakes } from '@device/wake';
import { useSession } from '@store/session';
import { sendWhatIsLeft } from '../outbox/keepSending';
import { catchUpSession, resumeSession } from '../session';
import { scheduleWakes } from './wakeSchedule';

const isSignedIn = () => useSession.getState().status === 'signedIn';

async function onWake() {
  // The socket of an app that the system had frozen is dead, and does not know it.
  socket.wake();
  await resumeSession();
  if (isSignedIn()) await Promise.all([catchUpSession(), sendWhatIsLeft()]);
  if (isSignedIn()) await scheduleWakes();
}

/** Runs before any screen, because the system also wakes an app that is closed. */
export const listenForWakes = () => handleWakes(onWake);
