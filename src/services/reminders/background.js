import pushGateway from '@push-gateway';
import { handleNotificationEvents } from '@device/notifications';
import { serverNow } from '@store/settings';
import { wakeAccount } from '../session/account';
import { noteRung } from './reconcile';
import { updateNotices } from './sync';
import { openTapped } from './taps';

async function onNotificationEvent(event, notification) {
  if (!notification.data?.notice || !(await wakeAccount())) return;
  if (event === 'tapped') openTapped(notification);
  await updateNotices(ledger => ledger[notification.id] && noteRung(ledger[notification.id]));
}

async function onPush({ id, kind, patientId, appointmentId, details, expiresAt }) {
  // The phone may have changed hands since the server last heard of it.
  if ((await wakeAccount())?.patientId !== patientId) return;
  await updateNotices(ledger => {
    const notice = { id, kind, appointmentId, details, expiresAt, sendAt: serverNow() };
    ledger[id] = { ...ledger[id], notice };
  });
}

/** Runs before any screen, because alarms and pushes also wake the app when it is closed. */
export function listenForNotices() {
  handleNotificationEvents(onNotificationEvent);
  pushGateway.onMessage(onPush);
}
