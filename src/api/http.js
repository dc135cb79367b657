import { APP_VERSION_HEADER, SECOND } from '@nogoya/rules';
import axios from 'axios';
import { SERVER_URL } from '@config';
import { appVersion } from '@device/details';
import { i18n } from '@i18n';
import { noteServerReached } from '@store/connection';
import { noteServerTime, noteUpdateRequired } from '@store/settings';
import { checkAnswer, serverTimeOf } from './ApiError';

const TOO_OLD = 426;

const http = axios.create({
  baseURL: SERVER_URL,
  timeout: 10 * SECOND,
  validateStatus: null,
  headers: { Accept: '*/*' },
});

export const headersFor = token => ({
  'Accept-Language': i18n.language,
  [APP_VERSION_HEADER]: appVersion(),
  Authorization: token && `Bearer ${token}`,
});

/** Makes one call and gives the body of its answer, or throws an ApiError. */
export async function send({ token, ...request }) {
  const response = await http.request({ ...request, headers: headersFor(token) }).catch(error => {
    if (axios.isCancel(error)) throw error;
  });

  const serverTime = serverTimeOf(response);
  noteServerReached(Boolean(serverTime));
  if (serverTime) noteServerTime(serverTime);
  if (serverTime && response.status === TOO_OLD) noteUpdateRequired(response.data);
  return checkAnswer(response).data;
}
