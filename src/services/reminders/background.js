import pushGateway from '@push-gateway';
import { handleNotificationEvents } from '@device/notifications';
import { navigationRef } from '../navigation/navigator';
import { wakeAccount } from '../session/account';
import { withLedger } from './ledger';
import { adoptPush, adoptWithdrawal } from './news';
import { noteRung } from './reconcile';
import { followScreen, syncNotices, updateNotices } from './sync';
import { openTapped } from './taps';

async function onNotificationEvent(event, notification) {
  if (!notification.data?.notice || !(await wakeAccount())) return;
  if (event === 'tapped') openTapped(notification);
  const wasAlarm = await withLedger(ledger => {
    const entry = ledger[notification.id];
    return entry?.hasAlarm && noteRung(entry).then(() => true);
  }).catch(() => false);
  // It was set long ago, perhaps for an appointment that has changed since.
  if (wasAlarm) await syncNotices();
}

/** A push may come late, twice or out of order, so the server is asked first. */
async function onPush(notice) {
  // The phone may have changed hands since the server last heard of it.
  if ((await wakeAccount())?.patientId !== notice.patientId) return;
  if (notice.isWithdrawn)
    await withLedger(ledger => adoptWithdrawal(ledger, [notice.id])).catch(() => {});
  if (!(await syncNotices())) await updateNotices(ledger => adoptPush(ledger, notice));
}

/** Runs before any screen, because alarms and pushes also wake the app when it is closed. */
export function listenForNotices() {
  handleNotificationEvents(onNotificationEvent);
  pushGateway.onMessage(onPush);
  navigationRef.addListener('state', followScreen);
}
