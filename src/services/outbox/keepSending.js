import { MINUTE } from '@nogoya/rules';
import { isInFront, watchAppState } from '@device/appState';
import { holdForSending } from '@device/foregroundService';
import { i18n } from '@i18n';
import { hasItemsToSend, itemsToSend, useOutbox } from './state';

// With no progress for this long, the battery matters more. The next wake tries again.
const PATIENCE_MS = 3 * MINUTE;

let effort = null;

function rest() {
  clearTimeout(effort?.timer);
  effort?.letGo?.();
  effort?.end();
  effort = null;
}

function createEffort() {
  let end;
  return { ended: new Promise(resolve => (end = resolve)), end };
}

/** Keeps the app running, and resolves, until the outbox is empty or has stopped making progress. */
export function sendWhatIsLeft() {
  if (!hasItemsToSend()) return rest();
  effort ??= createEffort();
  clearTimeout(effort.timer);
  effort.timer = setTimeout(rest, PATIENCE_MS);
  // A text has mostly gone before she leaves, and would only make a notification flicker.
  if (!isInFront() || itemsToSend().some(item => item.file)) {
    effort.letGo ??= holdForSending({
      title: i18n.t('chat.service.title'),
      body: i18n.t('chat.service.body'),
    });
  }
  return effort.ended;
}

const progressOf = ({ items }) =>
  items.map(({ id, refusal, checkpoint }) => [id, Boolean(refusal), checkpoint?.offset]).join();

export function startKeepSending() {
  sendWhatIsLeft();
  return [
    useOutbox.subscribe(
      (now, before) => progressOf(now) !== progressOf(before) && sendWhatIsLeft(),
    ),
    watchAppState(sendWhatIsLeft),
    rest,
  ];
}
