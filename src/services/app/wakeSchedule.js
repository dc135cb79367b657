import { threadState } from '@nogoya/rules';
import { inbox } from '@api/threads';
import { watchAppState } from '@device/appState';
import { wakeEvery } from '@device/wake';
import { serverNow } from '@store/settings';
import { hasItemsToSend } from '../outbox/state';

const SOON_MINUTES = 15;
const SELDOM_MINUTES = 12 * 60;

// Without the wake, everything still happens when the app is next opened.
const ignore = () => {};

/** Each wake costs data, so they are frequent only while a doctor may write or something is unsent. */
export function scheduleWakes() {
  const expectsNews = inbox.listThreads().some(one => threadState(one, serverNow()) === 'open');
  return wakeEvery(expectsNews || hasItemsToSend() ? SOON_MINUTES : SELDOM_MINUTES).catch(ignore);
}

export function startWakes() {
  scheduleWakes();
  return [watchAppState(scheduleWakes), () => wakeEvery(null)];
}
