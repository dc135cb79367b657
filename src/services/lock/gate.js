import { MINUTE } from '@nogoya/rules';
import { watchAppState } from '@device/appState';
import { closeSystemSheets } from '@device/native';
import { useLocked } from '@store/lock';
import { useSession } from '@store/session';
import { currentScreen, navigationRef, openWaitingScreen } from '../navigation/navigator';

const AWAY_MS = 2 * MINUTE;

let isDue = false;

/**
 * `{ pin, isJoined, acceptsFingerprint, wrongTries, typedAt }`, kept with the tokens. `pin` is null
 * until one that was chosen on another phone is typed here. One from 1.0.0 has not joined the account yet.
 */
export const currentLock = () => useSession.getState().account?.lock;

/** A lock that falls due in a checkout waits for it to end. A call goes on over the lock. */
function applyLock() {
  const isBusy = currentScreen()?.name === 'Checkout';
  useLocked.setState(isDue && (useLocked.getState() || !isBusy), true);
}

export function closeGate() {
  isDue = Boolean(currentLock());
  applyLock();
}

export function openGate() {
  isDue = false;
  applyLock();
  openWaitingScreen();
}

export function startGate() {
  let leftAt = null;
  return [
    navigationRef.addListener('state', applyLock),
    useLocked.subscribe(isLocked => isLocked && closeSystemSheets()),
    watchAppState(state => {
      if (state === 'background') leftAt ??= Date.now();
      if (state !== 'active' || leftAt === null) return;
      const awayMs = Date.now() - leftAt;
      leftAt = null;
      if (awayMs >= AWAY_MS || awayMs < 0) closeGate();
    }),
    () => useLocked.setState(false, true),
  ];
}
