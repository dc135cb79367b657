import { SECOND } from '@nogoya/rules';
import { disk } from '@device/disk';
import { secrets } from '@device/secrets';
import { loadPreferences } from '@store/preferences';
import { loadAccount, useSession } from '@store/session';
import { useSettings } from '@store/settings';
import { openVault } from '@store/vault';

const INSTALL_MARK = 'installed';
const SECRETS_PATIENCE_MS = 8 * SECOND;

export async function openAccount(account) {
  const vault = await openVault(account.patientId);
  await loadPreferences(vault);
  useSession.setState({ account, vault });
}

async function openSavedAccount() {
  await useSettings.persist.rehydrate();
  // The iOS Keychain outlives an uninstall, and AsyncStorage does not.
  if (!(await disk.get(INSTALL_MARK))) {
    await secrets.clear();
    await disk.set(INSTALL_MARK, 'yes');
  }
  const account = await new Promise((resolve, reject) => {
    const timer = setTimeout(reject, SECRETS_PATIENCE_MS, new Error('Encrypted storage is silent'));
    loadAccount()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
  if (account) await openAccount(account);
}

let opening = null;

/** Gives the signed-in account, read from the phone the first time. It needs no screen or network. */
export async function wakeAccount() {
  opening ??= openSavedAccount().catch(error => {
    opening = null;
    throw error;
  });
  await opening;
  return useSession.getState().account;
}
