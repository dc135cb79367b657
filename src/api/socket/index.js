import { SOCKET_URL } from '@config';
import { i18n } from '@i18n';
import { noteServerReached } from '@store/connection';
import { noteServerTime } from '@store/settings';
import { getAccessToken, renewAccessToken } from '../tokens';
import { createSocket } from './createSocket';

/** The app's one socket, up while a patient is signed in. */
export const socket = createSocket({
  url: SOCKET_URL,
  getToken: getAccessToken,
  renewToken: renewAccessToken,
  getLanguage: () => i18n.language,
});

socket.on('frame', ({ now }) => {
  noteServerReached(true);
  if (now) noteServerTime(now);
});
