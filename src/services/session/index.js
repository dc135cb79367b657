import { SECOND } from '@nogoya/rules';
import { queryClient } from '@api/queryClient';
import { socket } from '@api/socket';
import { disk } from '@device/disk';
import { secrets } from '@device/secrets';
import { loadPreferences } from '@store/preferences';
import { forgetAccount, loadAccount, saveAccount, useSession } from '@store/session';
import { openVault } from '@store/vault';
import { forgetWaitingScreen } from '../navigator';
import { ENGINES } from './engines';
import { queueFarewell, sendFarewells } from './farewells';

const INSTALL_MARK = 'installed';
const SECRETS_PATIENCE_MS = 8 * SECOND;

let stops = [];

async function enter(account) {
  const vault = await openVault(account.patientId);
  await loadPreferences(vault);
  useSession.setState({ account, vault });
  for (const start of ENGINES) stops.push(await start(vault));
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

async function findAccount() {
  // The iOS Keychain outlives an uninstall, and AsyncStorage does not.
  if (!(await disk.get(INSTALL_MARK))) {
    await secrets.clear();
    await disk.set(INSTALL_MARK, 'yes');
  }
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, SECRETS_PATIENCE_MS, new Error('Encrypted storage is silent'));
    loadAccount()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Opens the saved session, with no network. A store that cannot be read now is no sign-out. */
export async function resumeSession() {
  if (useSession.getState().status === 'signedIn') return;
  try {
    const account = await findAccount();
    if (account) await enter(account);
    else useSession.setState({ status: 'signedOut' });
  } catch {
    useSession.setState({ status: 'unreadable' });
  }
}

export async function beginSession(account) {
  await saveAccount(account);
  await enter(account);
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
