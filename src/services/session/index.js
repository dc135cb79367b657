import { send } from '@api/http';
import { queryClient } from '@api/queryClient';
import { socket } from '@api/socket';
import { getAccessToken, whenSessionRefused } from '@api/tokens';
import { watchAppState } from '@device/appState';
import { closeSystemSheets } from '@device/native';
import { loadPreferences } from '@store/preferences';
import { forgetAccount, saveAccount, useSession } from '@store/session';
import { forgetWaitingScreen } from '../navigation/navigator';
import { openAccount, wakeAccount } from './account';
import { createCatchUp } from './catchUp';
import { ENGINES } from './engines';
import { queueSignOut, sendPendingSignOuts } from './pendingSignOuts';

let stops = [];
let started = 0;
let signal;
let resuming = null;
let isBeingDeleted = false;

/** Resolves once every engine has tried to catch up. */
export const catchUpSession = () => signal.catchUp();

async function startEngines({ isNew }) {
  const { vault } = useSession.getState();
  if (stops.length === 0) {
    signal = createCatchUp(socket);
    whenSessionRefused(cutOff);
    stops = [signal.stop, watchAppState(state => state === 'active' && signal.catchUp())];
    started = 0;
  }
  // A retry goes on from the engine that failed.
  for (; started < ENGINES.length; started++)
    stops.push(...(await ENGINES[started]({ vault, onCatchUp: signal.onCatchUp, isNew })));
  socket.start();
  useSession.setState({ status: 'signedIn', wasCutOff: false });
}

async function leave({ asked }) {
  const { account, vault } = useSession.getState();
  if (!account) return;
  closeSystemSheets();
  useSession.setState({ status: 'starting', account: null, vault: null });
  const stopping = stops.map(async stop => stop({ asked }));
  stops = [];
  socket.stop();
  // One part that fails to clear must not leave the others on a shared phone.
  await Promise.allSettled([
    ...stopping,
    vault.close({ keepUnsent: !asked }),
    forgetAccount(),
    loadPreferences(null),
  ]);
  queryClient.clear();
  forgetWaitingScreen();
  useSession.setState({ status: 'signedOut', wasCutOff: !asked });
}

async function resume() {
  if (useSession.getState().status === 'signedIn') return;
  try {
    if (await wakeAccount()) await startEngines({ isNew: false });
    else useSession.setState({ status: 'signedOut' });
    sendPendingSignOuts();
  } catch {
    useSession.setState({ status: 'unreadable' });
  }
}

/** Opens the saved session, with no network. A store that cannot be read now is no sign-out. */
export const resumeSession = () => (resuming ??= resume().finally(() => (resuming = null)));

export async function beginSession(account) {
  await saveAccount(account);
  await openAccount(account);
  await startEngines({ isNew: true });
}

/** Wipes the account from this phone at once, and tells the server when it can be reached. */
async function leaveAndTell({ asked }) {
  const { account } = useSession.getState();
  if (!account) return;
  await queueSignOut(account).finally(() => leave({ asked }));
  sendPendingSignOuts();
}

export const signOut = () => leaveAndTell({ asked: true });

/** Follows a forgotten or wrong PIN. Anybody can cause that, so unsent messages are kept. */
export const lockOut = () => leaveAndTell({ asked: false });

/** Ends a session that the server has refused. Unsent messages wait for that account's return. */
const cutOff = () => leave({ asked: isBeingDeleted });

export async function deleteAccount() {
  const token = await getAccessToken();
  // The socket may learn that the session is over before this answer comes, or in its place.
  isBeingDeleted = true;
  await send({ method: 'DELETE', url: '/me', token }).finally(() => (isBeingDeleted = false));
  await leave({ asked: true });
}
