import pushGateway from '@push-gateway';
import { api } from '@api/client';
import { socket } from '@api/socket';
import { watchAppState } from '@device/appState';
import { takeLaunchNotification, withdrawAllNotifications } from '@device/notifications';
import { randomId } from '@device/random';
import { useLocked } from '@store/lock';
import { savePreferences, usePreferences } from '@store/preferences';
import { useSettings } from '@store/settings';
import { whenLedgerIdle } from './ledger';
import { checkReadiness } from './readiness';
import { syncNotices, updateNotices } from './sync';
import { openTapped } from './taps';

async function registerPush() {
  const { ownPushToken = randomId(), registeredPushToken } = usePreferences.getState();
  const token = (await pushGateway.register(ownPushToken)) ?? ownPushToken;
  if (token === registeredPushToken) return;
  await api.put('/me/push-token', { token });
  await savePreferences({ ownPushToken, registeredPushToken: token });
}

function recheckPhone() {
  checkReadiness();
  updateNotices();
}

/** Keeps the phone's alarms and notifications in step with the server while signed in. */
export function startReminders() {
  let registration = null;
  recheckPhone();
  takeLaunchNotification().then(openTapped);

  const stops = [
    socket.on('ready', () => (registration ??= registerPush().catch(() => (registration = null)))),
    ...['ready', 'status', 'notice'].map(type => socket.on(type, syncNotices)),
    watchAppState(state => state === 'active' && recheckPhone()),
    useLocked.subscribe(isLocked => isLocked || updateNotices()),
    useSettings.subscribe((now, before) => {
      if (now.language !== before.language || now.clockOffsetMs !== before.clockOffsetMs)
        updateNotices();
    }),
  ];

  return async () => {
    stops.forEach(stop => stop());
    await withdrawAllNotifications();
    // A turn that was under way may still set an alarm.
    whenLedgerIdle().then(withdrawAllNotifications);
  };
}
