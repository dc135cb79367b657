import { useEffect, useState } from 'react';
import { createSocket } from '@api/socket/createSocket';
import { SOCKET_URL } from '@config';
import { createApi, devApi } from '../serverCalls.js';

/** Signs in as a doctor. Gives their `{ api, socket }` once the credential has been issued. */
export function useDoctorSession(doctorId) {
  const [session, setSession] = useState(null);

  useEffect(() => {
    const token = devApi
      .post('/dev/token', { role: 'doctor', doctorId })
      .then(body => body.accessToken);
    const socket = createSocket({
      url: SOCKET_URL,
      getToken: () => token,
      getLanguage: () => 'en',
    });
    socket.start();
    token.then(accessToken => setSession({ api: createApi(accessToken), socket }));
    return socket.stop;
  }, [doctorId]);

  return session;
}
