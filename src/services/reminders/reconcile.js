import { mdiBellRingOutline } from '@mdi/js';
import { REMINDER_KINDS, SECOND, toMs, wordNotice } from '@nogoya/rules';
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
import { useLocked } from '@store/lock';
import { useSession } from '@store/session';
import { serverNow } from '@store/settings';
import { currentScreen } from '../navigation/navigator';
import { showToast } from '../navigation/toast';
import { openNotice } from './openNotice';

// Android keeps 50 alarms for an app, and iOS 64.
const MOST_ALARMS = 40;
// The phone knows the server's time to within a few seconds.
const DUE_MARGIN_MS = 5 * SECOND;

/** An open app tells of a message itself, and so does a thread of its prescription. */
function isToldByChat({ kind, appointmentId }) {
  const { name, params } = currentScreen() ?? {};
  const isInThread = name === 'Thread' && params.appointmentId === appointmentId;
  return kind === 'message' || (kind === 'prescription' && isInThread);
}

const toNotification = notice => ({
  id: notice.id,
  channel: REMINDER_KINDS.includes(notice.kind) ? 'reminders' : 'messages',
  ...wordNotice(notice, i18n.language),
  data: {
    notice: JSON.stringify({ ...notice, patientId: useSession.getState().account?.patientId }),
  },
});

/** Gives true when the patient could see it. */
async function present(notice) {
  const notification = toNotification(notice);
  await cancelAlarm(notice.id);
  const isAppSeen = isInFront() && !useLocked.getState();
  if (isAppSeen && isToldByChat(notice)) return true;
  if (await canNotify(notification.channel)) {
    await showNotification(notification);
    return true;
  }
  if (!isAppSeen) return false;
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

/** Brings the phone in line with the ledger: shows what is due, and sets alarms for the rest. */
export async function reconcile(ledger) {
  const unrung = await unrungAlarmIds();
  const bySendTime = Object.values(ledger).sort(
    (a, b) => toMs(a.notice.sendAt) - toMs(b.notice.sendAt),
  );
  let alarmCount = 0;

  for (const entry of bySendTime) {
    const { notice } = entry;
    const dueInMs = toMs(notice.sendAt) - serverNow();
    if (toMs(notice.expiresAt) <= serverNow()) {
      await cancelAlarm(notice.id);
      continue;
    }
    // iOS does not wake a closed app when its alarm rings, but no longer lists that alarm.
    if (entry.hasAlarm && !unrung.includes(notice.id) && dueInMs <= DUE_MARGIN_MS)
      await noteRung(entry);

    if (entry.isShown) continue;
    if (dueInMs <= DUE_MARGIN_MS) {
      entry.hasAlarm = false;
      entry.isShown = await present(notice);
    } else if (++alarmCount <= MOST_ALARMS) {
      await setAlarm(toNotification(notice), Date.now() + dueInMs);
      entry.hasAlarm = true;
    }
  }
}

/** Makes the ledger hold exactly the server's `notices`. */
export async function adoptList(ledger, notices) {
  for (const id of Object.keys(ledger).filter(
    known => !notices.some(notice => notice.id === known),
  )) {
    await withdrawNotification(id);
    delete ledger[id];
  }
  for (const { shownAt, ...notice } of notices) {
    ledger[notice.id] = {
      ...ledger[notice.id],
      notice,
      ...(shownAt && { isShown: true, isReported: true }),
    };
  }
}
