import pushGateway from '@push-gateway';
import { watchAppointments } from '@api/appointments';
import { api } from '@api/client';
import { socket } from '@api/socket';
import { takeLaunchNotification, withdrawAllNotifications } from '@device/notifications';
import { randomId } from '@device/random';
import { useLocked } from '@store/lock';
import { savePreferences, usePreferences } from '@store/preferences';
import { useSettings } from '@store/settings';
import { whenLedgerIdle } from './ledger';
import { checkReadiness } from './readiness';
import { followAppointment, stopTurns, syncNotices, updateNotices, withdrawNotices } from './sync';
import { openTapped } from './taps';

async function registerPush() {
  const { ownPushToken = randomId(), registeredPushToken } = usePreferences.getState();
  const token = (await pushGateway.register(ownPushToken)) ?? ownPushToken;
  if (token === registeredPushToken) return;
  await api.put('/me/push-token', { token });
  await savePreferences({ ownPushToken, registeredPushToken: token });
}

/** Keeps the phone's alarms and notifications in step with the server while signed in. */
export function startReminders({ onCatchUp, isNew }) {
  let isRegistered = false;
  checkReadiness();
  if (!isNew) syncNotices();
  takeLaunchNotification().then(openTapped);

  onCatchUp(checkReadiness);
  const sync = onCatchUp(async () => {
    if (!(await syncNotices())) throw new Error('The notices were not fetched');
  });
  onCatchUp(() => isRegistered || registerPush().then(() => (isRegistered = true)));

  return [
    socket.on('status', ({ status }) => status === 'pending_payment' || sync()),
    ...['notice', 'tasks'].map(type => socket.on(type, sync)),
    socket.on('notice.withdrawn', ({ ids }) => withdrawNotices(ids)),
    watchAppointments(followAppointment),
    useLocked.subscribe(isLocked => isLocked || updateNotices()),
    useSettings.subscribe((now, before) => {
      if (now.language !== before.language || now.clockOffsetMs !== before.clockOffsetMs)
        updateNotices();
    }),
    withdrawAllNotifications,
    // A turn that was under way may still set an alarm.
    () => void whenLedgerIdle().then(stopTurns).then(withdrawAllNotifications),
  ];
}
