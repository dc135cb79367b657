import { publicApi } from '@api/client';
import { send } from '@api/http';
import { secrets } from '@device/secrets';

// The refresh tokens of sessions that were signed out here, until the server has been told.
// Phones hold them under this name.
const SECRET = 'farewells';

const pending = async () => (await secrets.get(SECRET)) ?? [];

/** A PIN that has not joined the account goes along, or signing out would be a way round it. */
export const queueSignOut = async ({ refreshToken, lock }) =>
  secrets.set(SECRET, [
    ...(await pending()),
    lock && !lock.isJoined ? `${refreshToken} ${lock.pin}` : refreshToken,
  ]);

async function tellServer(entry) {
  const [refreshToken, pin] = entry.split(' ');
  if (pin) {
    const { accessToken: token } = await publicApi.post('/auth/refresh', { refreshToken });
    await send({ method: 'PUT', url: '/me/pin', data: { pin }, token }).catch(error => {
      if (error.code !== 'pin_required') throw error;
    });
  }
  await publicApi.post('/auth/sign-out', { refreshToken });
}

/** Rejects while the server has not heard of them all. */
export async function finishSignOuts() {
  for (const entry of await pending()) {
    await tellServer(entry).catch(error => {
      if (error.status !== 401) throw error;
    });
    const left = (await pending()).filter(other => other !== entry);
    await (left.length > 0 ? secrets.set(SECRET, left) : secrets.remove(SECRET));
  }
}

// They are sent again the next time that the server is reached.
export const sendPendingSignOuts = () => finishSignOuts().catch(() => {});
