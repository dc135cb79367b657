import { publicApi } from '@api/client';
import { isOnline } from '@store/connection';

const POLL_MS = 3000;

let handler;
let timer;

/** The app's end of the local push version: it collects what the dev server's end has filed. */
export default {
  async register(token) {
    const received = new Set();
    clearInterval(timer);
    timer = setInterval(async () => {
      const answer = isOnline() && (await publicApi.get('/dev/push', { token }).catch(() => null));
      for (const notice of answer?.items ?? []) {
        if (!received.has(notice.id)) handler(notice);
        received.add(notice.id);
      }
    }, POLL_MS);
  },

  onMessage(listener) {
    handler = listener;
  },
};
