import { MINUTE } from '@nogoya/rules';
import { watchAppState } from '@device/appState';
import { closeSystemSheets } from '@device/native';
import { useLocked } from '@store/lock';
import { updateAccount, useSession } from '@store/session';
import { currentScreen, navigationRef, openWaitingScreen } from '../navigation/navigator';

export const PIN_LENGTH = 4;
const MAX_TRIES = 5;
const AWAY_MS = 2 * MINUTE;

let isDue = false;

const currentLock = () => useSession.getState().account?.lock;

/** A lock that falls due in a checkout waits for it to end. A call goes on over the lock. */
function applyLock() {
  const isBusy = currentScreen()?.name === 'Checkout';
  useLocked.setState(isDue && (useLocked.getState() || !isBusy), true);
}

/** `lock` is `{ pin, acceptsFingerprint }`, or null for none. It is kept with the tokens. */
export const setLock = lock => updateAccount({ lock: lock && { ...lock, wrongTries: 0 } });

export async function unlock() {
  await setLock(currentLock());
  isDue = false;
  applyLock();
  openWaitingScreen();
}

/** Unlocks and gives null, or gives the number of tries left. Restarting the app resets nothing. */
export async function tryPin(pin) {
  const lock = currentLock();
  if (pin === lock.pin && lock.wrongTries < MAX_TRIES) return unlock().then(() => null);
  await updateAccount({ lock: { ...lock, wrongTries: lock.wrongTries + 1 } });
  return Math.max(0, MAX_TRIES - lock.wrongTries - 1);
}

export function startLock() {
  let leftAt = null;
  isDue = Boolean(currentLock());
  applyLock();

  return [
    navigationRef.addListener('state', applyLock),
    useLocked.subscribe(isLocked => isLocked && closeSystemSheets()),
    watchAppState(state => {
      if (state === 'background') leftAt ??= Date.now();
      if (state !== 'active' || leftAt === null) return;
      const awayMs = Date.now() - leftAt;
      leftAt = null;
      isDue ||= Boolean(currentLock()) && (awayMs >= AWAY_MS || awayMs < 0);
      applyLock();
    }),
    () => useLocked.setState(false, true),
  ];
}
