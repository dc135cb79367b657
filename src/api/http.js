import { SECOND } from '@nogoya/rules';
import axios from 'axios';
import { SERVER_URL } from '@config';
import { i18n } from '@i18n';
import { noteServerReached } from '@store/connection';
import { noteServerTime } from '@store/settings';
import { ApiError } from './ApiError';

const http = axios.create({ baseURL: SERVER_URL, timeout: 10 * SECOND, validateStatus: null });

/** Makes one call and gives the body of its answer, or throws an ApiError. */
export async function send({ token, ...request }) {
  const headers = { 'Accept-Language': i18n.language, Authorization: token && `Bearer ${token}` };
  const response = await http.request({ ...request, headers }).catch(error => {
    if (axios.isCancel(error)) throw error;
  });

  // An answer without the server's time is a proxy's, or a carrier's page about spent credit.
  const serverTime = response?.headers['nogoya-time'];
  noteServerReached(Boolean(serverTime));
  if (!serverTime) throw new ApiError(0);

  noteServerTime(serverTime);
  if (response.status >= 400) throw new ApiError(response.status, response.data);
  return response.data;
}
