import axios from 'axios';

/** Calls the dev server from the pages around the phone. Each call gives the answer's body. */
export function createApi(token) {
  const api = axios.create({
    headers: { 'Accept-Language': 'en', Authorization: token && `Bearer ${token}` },
  });
  api.interceptors.response.use(
    response => response.data,
    error => Promise.reject(Object.assign(error, error.response?.data)),
  );
  return api;
}

export const devApi = createApi();
