import { SECOND } from '@nogoya/rules';
import axios from 'axios';
import { SERVER_URL } from '@config';
import { i18n } from '@i18n';
import { noteServerReached } from '@store/connection';
import { noteServerTime } from '@store/settings';
import { checkAnswer, serverTimeOf } from './ApiError';

const http = axios.create({ baseURL: SERVER_URL, timeout: 10 * SECOND, validateStatus: null });

export const headersFor = token => ({
  'Accept-Language': i18n.language,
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
  return checkAnswer(response).data;
}
