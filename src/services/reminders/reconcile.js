import { mdiBellRingOutline } from '@mdi/js';
import { isAnsweredByOpening, REMINDER_KINDS, SECOND, toMs, wordNotice } from '@nogoya/rules';
import { isInFront } from '@device/appState';
import {
  cancelAlarm,
  canNotify,
  setAlarm,
  showNotification,
  unrungAlarmIds,
  withdrawNotification,
} from '@device/notifications';
import { i18n } from '@i18n';
import { isToldByCall } from '@store/call';
import { useLocked } from '@store/lock';
import { useSession } from '@store/session';
import { serverNow } from '@store/settings';
import { showToast } from '../navigation/toast';
import { isOnItsScreen, isInItsThread, openNotice } from './openNotice';

// Android keeps 50 alarms for an app, and iOS 64.
const MOST_ALARMS = 40;
// The phone knows the server's time to within a few seconds.
const DUE_MARGIN_MS = 5 * SECOND;
const ALARM_KINDS = [...REMINDER_KINDS, 'starting', 'follow_up', 'renewal'];

/** Begins the id of an alarm that only tries out the phone. */
export const TRIAL = 'test-';

const isAppSeen = () => isInFront() && !useLocked.getState();

/** An open app tells of a message itself, and so does a thread of its prescription. */
const isToldByChat = notice =>
  notice.kind === 'message' || (notice.kind === 'prescription' && isInItsThread(notice));

export const isBeingOpened = ({ notice, isOpened }) =>
  !isOpened && isAppSeen() && isAnsweredByOpening(notice, serverNow()) && isOnItsScreen(notice);

const toNotification = notice => ({
  id: notice.id,
  channel: ALARM_KINDS.includes(notice.kind) ? 'reminders' : 'messages',
  ...wordNotice(notice, i18n.language),
  data: {
    notice: JSON.stringify({ ...notice, patientId: useSession.getState().account?.patientId }),
  },
  lifeMs: Math.max(SECOND, toMs(notice.expiresAt) - Math.max(toMs(notice.sendAt), serverNow())),
});

/** Gives true when the patient could see it. */
async function present(notice) {
  const notification = toNotification(notice);
  await cancelAlarm(notice.id);
  if ((isAppSeen() && isToldByChat(notice)) || (isInFront() && isToldByCall(notice))) return true;
  if (await canNotify(notification.channel)) {
    await showNotification(notification);
    return true;
  }
  if (!isAppSeen()) return false;
  showToast(notification.title, {
    tone: 'info',
    icon: mdiBellRingOutline,
    detail: notification.body,
    onPress: () => openNotice(notice),
  });
  return true;
}

/** Notes that an alarm has rung. Android reports that even when it has shown nothing. */
export async function noteRung(entry) {
  entry.hasAlarm = false;
  entry.isShown ||= await canNotify(toNotification(entry.notice).channel);
}

/**
 * Brings the phone in line with the ledger: shows what is due, sets alarms for the rest, and takes
 * away what is over, which alone lets an entry go. Gives the time until the next notice falls due.
 */
export async function reconcile(ledger) {
  const unrung = await unrungAlarmIds();
  // A kill may have come between setting an alarm and saving the ledger.
  await Promise.all(unrung.filter(id => !ledger[id] && !id.startsWith(TRIAL)).map(cancelAlarm));
  const bySendTime = Object.values(ledger).sort(
    (a, b) => toMs(a.notice.sendAt) - toMs(b.notice.sendAt),
  );
  const waits = [];

  for (const entry of bySendTime) {
    const { notice } = entry;
    if (isBeingOpened(entry)) entry.isOpened = true;
    if (entry.isWithdrawn || entry.isOpened || toMs(notice.expiresAt) <= serverNow()) {
      entry.hasAlarm = false;
      await withdrawNotification(notice.id);
      if (entry.isSpent) delete ledger[notice.id];
      continue;
    }

    const dueInMs = toMs(notice.sendAt) - serverNow();
    // iOS does not wake a closed app when its alarm rings, but no longer lists that alarm.
    if (entry.hasAlarm && !unrung.includes(notice.id) && dueInMs <= DUE_MARGIN_MS)
      await noteRung(entry);

    if (entry.isShown) {
      // Another phone was first.
      if (entry.hasAlarm) await cancelAlarm(notice.id);
      entry.hasAlarm = false;
    } else if (dueInMs <= DUE_MARGIN_MS) {
      entry.hasAlarm = false;
      entry.isShown = await present(notice);
    } else if (waits.push(dueInMs - DUE_MARGIN_MS) <= MOST_ALARMS) {
      await setAlarm(toNotification(notice), Date.now() + dueInMs);
      entry.hasAlarm = true;
    }
  }
  return Math.min(...waits);
}
