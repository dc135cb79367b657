import { phone } from './phone.js';
import { tray } from './tray.js';

const DATA_SYNC = 1;
const STOPPING_MS = 100;

let runner;
tray.setState({ service: null });

const stop = () => setTimeout(() => tray.setState({ service: null }), STOPPING_MS);

/** Notifee's one foreground service. It stops a moment after it is told to, whatever runs by then. */
export const service = {
  stop,
  register: task => void (runner = task),

  show(notification) {
    const current = tray.getState().service;
    if (current && current.id !== notification.id) return;
    const needsFront = notification.android.foregroundServiceTypes.some(type => type !== DATA_SYNC);
    if (needsFront && !phone.getState().inFront) throw new Error('SecurityException');
    tray.setState({ service: notification });
    if (!current) runner(notification).then(stop);
  },
};
