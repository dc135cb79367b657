import { publicApi } from '@api/client';
import { secrets } from '@device/secrets';

// The refresh tokens of sessions that were signed out here, until the server has been told.
// Phones hold them under this name.
const SECRET = 'farewells';

const pending = async () => (await secrets.get(SECRET)) ?? [];

export const queueSignOut = async refreshToken =>
  secrets.set(SECRET, [...(await pending()), refreshToken]);

export async function sendPendingSignOuts() {
  try {
    for (const refreshToken of await pending()) {
      await publicApi.post('/auth/sign-out', { refreshToken }).catch(error => {
        if (error.status !== 401) throw error;
      });
      const left = (await pending()).filter(token => token !== refreshToken);
      await (left.length > 0 ? secrets.set(SECRET, left) : secrets.remove(SECRET));
    }
  } catch {
    // They are sent again the next time that the server is reached.
  }
}
