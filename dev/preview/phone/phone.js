import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { flash } from './flash.js';

/**
 * The pretend phone's switches, which the shims obey. The page around the phone and the tests
 * set them. A permission's switch is the answer that the patient gives when asked.
 */
export const phone = create(
  persist(
    () => ({
      online: true,
      networkType: 'cellular',
      inFront: true,
      camera: true,
      microphone: true,
      notifications: true,
      exactAlarms: true,
      batterySaving: false,
      killsAlarms: false,
      captureBlocked: false,
      keystore: true,
      fingerprint: true,
      fontScale: 1,
      /** The permissions that the app has asked for so far. */
      asked: {},
      /** The last address that the app handed to the system, such as tel:185. */
      opened: null,
      /** The last text or file that the app offered to other apps. */
      shared: null,
      /** The options of each task that the system runs in the background. */
      tasks: {},
      hasFirebase: false,
      /** What Crashlytics has sent. */
      crashReports: [],
      clockJumps: 0,
    }),
    { name: 'switches', storage: createJSONStorage(() => flash('phone')) },
  ),
);

if (globalThis.document) {
  addEventListener('storage', ({ key }) => key === 'phone/switches' && phone.persist.rehydrate());
}

/** Calls `listener` with a switch's new value each time that it changes. */
export const watchSwitch = (name, listener) =>
  phone.subscribe((state, before) => state[name] !== before[name] && listener(state[name]));

/** Plays the system's permission dialog. */
export function askPermission(name) {
  phone.setState(({ asked }) => ({ asked: { ...asked, [name]: true } }));
  return phone.getState()[name];
}

export const isGranted = name => Boolean(phone.getState().asked[name] && phone.getState()[name]);
