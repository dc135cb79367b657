import { MINUTE, toMs } from '@nogoya/rules';
import { updateAccount, useSession } from '@store/session';
import { serverNow } from '@store/settings';
import { ApiError } from './ApiError';
import { send } from './http';

const RENEW_AHEAD_MS = 2 * MINUTE;

let renewal = null;
let onSessionRefused = () => {};

export function whenSessionRefused(handler) {
  onSessionRefused = handler;
}

function currentAccount() {
  const { account } = useSession.getState();
  if (!account) throw new ApiError(401, { code: 'signed_out' });
  return account;
}

async function exchange(refreshToken) {
  const isStillCurrent = () => useSession.getState().account?.refreshToken === refreshToken;
  const tokens = await send({ method: 'POST', url: '/auth/refresh', data: { refreshToken } }).catch(
    error => {
      // Only a refusal ends a session, never a timeout.
      if (error.status === 401 && isStillCurrent()) onSessionRefused();
      throw error;
    },
  );
  if (!isStillCurrent()) throw new ApiError(401, { code: 'signed_out' });
  await updateAccount(tokens);
  return tokens.accessToken;
}

/** Replaces a token that is spent or was refused. Callers who ask together share one refresh. */
export async function renewAccessToken(spentToken) {
  const { accessToken, refreshToken } = currentAccount();
  if (accessToken !== spentToken) return accessToken;
  if (renewal?.of !== refreshToken) {
    renewal = { of: refreshToken, token: exchange(refreshToken).finally(() => (renewal = null)) };
  }
  return renewal.token;
}

/** A token that is still good, renewed first if it is about to end. */
export async function getAccessToken() {
  const { accessToken, accessExpiresAt } = currentAccount();
  return toMs(accessExpiresAt) - serverNow() > RENEW_AHEAD_MS
    ? accessToken
    : renewAccessToken(accessToken);
}

/** Runs `call(token)`, and once more with a renewed token after a 401. A second one signs out. */
export async function withAccessToken(call) {
  const { patientId } = currentAccount();
  const asSamePatient = async token => {
    try {
      return await call(token);
    } finally {
      // On a shared phone, a slow answer may come after somebody else has signed in.
      assertSignedInAs(patientId);
    }
  };

  const token = await getAccessToken();
  try {
    return await asSamePatient(token);
  } catch (error) {
    if (error.status !== 401) throw error;
    assertSignedInAs(patientId);
    return asSamePatient(await renewAccessToken(token)).catch(again => {
      if (again.status === 401 && currentAccount().patientId === patientId) onSessionRefused();
      throw again;
    });
  }
}

function assertSignedInAs(patientId) {
  if (currentAccount().patientId !== patientId) throw new ApiError(401, { code: 'signed_out' });
}
