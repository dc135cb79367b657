import { queryClient } from '@api/queryClient';
import { socket } from '@api/socket';
import { loadPreferences } from '@store/preferences';
import { forgetAccount, saveAccount, useSession } from '@store/session';
import { forgetWaitingScreen } from '../navigator';
import { openAccount, wakeAccount } from './account';
import { ENGINES } from './engines';
import { queueFarewell, sendFarewells } from './farewells';

let stops = [];

async function startEngines() {
  for (const start of ENGINES) stops.push(await start(useSession.getState().vault));
  socket.start();
  useSession.setState({ status: 'signedIn', wasCutOff: false });
}

async function leave({ asked }) {
  const { account, vault } = useSession.getState();
  if (!account) return;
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

/** Opens the saved session, with no network. A store that cannot be read now is no sign-out. */
export async function resumeSession() {
  if (useSession.getState().status === 'signedIn') return;
  try {
    if (await wakeAccount()) await startEngines();
    else useSession.setState({ status: 'signedOut' });
    sendFarewells();
  } catch {
    useSession.setState({ status: 'unreadable' });
  }
}

export async function beginSession(account) {
  await saveAccount(account);
  await openAccount(account);
  await startEngines();
}

/** Wipes the account from this phone at once, and tells the server when it can be reached. */
export async function signOut() {
  const { refreshToken } = useSession.getState().account;
  await leave({ asked: true });
  await queueFarewell(refreshToken);
  sendFarewells();
}

/** Ends a session that the server has refused. Unsent messages wait for that account's return. */
export const cutOff = () => leave({ asked: false });
