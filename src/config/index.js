import { API_URL } from '@env';

// `npm run dev` listens here. A release does not build without API_URL.
export const SERVER_URL = (API_URL || 'http://127.0.0.1:4000').replace(/\/+$/, '');
export const SOCKET_URL = `${SERVER_URL.replace(/^http/, 'ws')}/socket`;
