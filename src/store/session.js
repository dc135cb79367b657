import { create } from 'zustand';
import { secrets } from '@device/secrets';

const SECRET = 'session';

/**
 * `status` is 'starting', 'unreadable', 'signedOut' or 'signedIn'. Signed in, `account` is `{ patientId,
 * accessToken, accessExpiresAt, refreshToken, hasProfile }` and `vault` is its encrypted store.
 * `wasCutOff` says that the server, not the patient, ended the last session.
 */
export const useSession = create(() => ({
  status: 'starting',
  account: null,
  vault: null,
  wasCutOff: false,
}));

export const loadAccount = () => secrets.get(SECRET);
export const saveAccount = account => secrets.set(SECRET, account);
export const forgetAccount = () => secrets.remove(SECRET);

export async function updateAccount(changes) {
  const { account } = useSession.getState();
  if (!account) return;
  const updated = { ...account, ...changes };
  useSession.setState({ account: updated });
  await saveAccount(updated);
}
