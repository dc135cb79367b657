import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { flash } from './flash.js';
import { isGranted, phone } from './phone.js';

const PRESS = 1;
const DELIVERED = 3;
/** How late Android may ring an alarm that is not exact. */
export const INEXACT_DELAY_MS = 60 * 60 * 1000;

/** What Android keeps for the app while it is closed: alarms, and notifications on show. */
export const tray = create(
  persist(() => ({ alarms: {}, shown: {}, launchedBy: null, service: null, rung: [] }), {
    name: 'tray',
    storage: createJSONStorage(() => flash('phone')),
  }),
);

export const eventHandlers = { foreground: null, background: null };

function tell(type, notification) {
  const handler = eventHandlers[phone.getState().inFront ? 'foreground' : 'background'];
  return handler?.({ type, detail: { notification } });
}

export function takeOut(part, id) {
  const { [id]: taken, ...rest } = tray.getState()[part];
  tray.setState({ [part]: rest });
}

/** Like Notifee, it reports a delivery even when Android has dropped the notification. */
export function post(notification) {
  if (isGranted('notifications')) {
    tray.setState(({ shown, rung }) => ({
      shown: { ...shown, [notification.id]: notification },
      rung: [...rung, notification.id].slice(-100),
    }));
  }
  return tell(DELIVERED, notification);
}

/** Rings the alarms that are due by the phone's clock, unless its maker's cleaner has killed them. */
export async function ringDueAlarms() {
  if (phone.getState().killsAlarms) return;
  for (const { notification, ringsAt } of Object.values(tray.getState().alarms)) {
    const isStillSet = notification.id in tray.getState().alarms;
    if (!isStillSet || ringsAt === null || ringsAt > Date.now()) continue;
    takeOut('alarms', notification.id);
    await post(notification);
  }
}

export function tapNotification(notification) {
  takeOut('shown', notification.id);
  if (!notification.android.pressAction) return;
  tell(PRESS, notification);
  phone.setState({ inFront: true, opened: null });
}
