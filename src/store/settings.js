import { SECOND, toMs } from '@nogoya/rules';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { disk } from '@device/disk';
import { phoneLocale } from '@device/system';
import { i18n } from '@i18n';

// An answer's time is stale by the time it took to arrive, so small differences are noise.
const CLOCK_TOLERANCE_MS = 3 * SECOND;

/** What belongs to the phone and not to an account. Nothing here is personal. */
export const useSettings = create(
  persist(
    () => ({
      language: phoneLocale().startsWith('en') ? 'en' : 'fr',
      clockOffsetMs: 0,
      saveData: false,
      soundOnly: false,
      hasAskedForBluetooth: false,
      service: null,
    }),
    {
      name: 'settings',
      version: 1,
      skipHydration: true,
      storage: createJSONStorage(() => ({ getItem: disk.get, setItem: disk.set })),
    },
  ),
);

useSettings.subscribe(
  ({ language }) => language !== i18n.language && i18n.changeLanguage(language),
);

/** The server's time in milliseconds. Every deadline uses it, since the phone's may be wrong. */
export const serverNow = () => Date.now() + useSettings.getState().clockOffsetMs;

export function noteServerTime(instant) {
  if (Math.abs(toMs(instant) - serverNow()) > CLOCK_TOLERANCE_MS) {
    useSettings.setState({ clockOffsetMs: toMs(instant) - Date.now() });
  }
}

export function noteUpdateRequired({ minAppVersion, androidAppUrl, iosAppUrl }) {
  useSettings.setState(({ service }) => ({
    service: { ...service, minAppVersion, androidAppUrl, iosAppUrl },
  }));
}
