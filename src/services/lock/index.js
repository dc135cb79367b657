import { PIN_RESET_MS, PIN_TRIES, toMs } from '@nogoya/rules';
import pLimit from 'p-limit';
import { accountPin } from '@api/account';
import { heldProfile, watchProfile } from '@api/profile';
import { i18n } from '@i18n';
import { useLocked } from '@store/lock';
import { updateAccount, useSession } from '@store/session';
import { serverNow } from '@store/settings';
import { showToast } from '../navigation/toast';
import { closeGate, currentLock, openGate, startGate } from './gate';

// The news of a change made here must not be taken for another phone's.
const inTurn = pLimit(1);

const changeLock = changes => updateAccount({ lock: { ...currentLock(), ...changes } });

/** The lock of a phone, once the account has this PIN. */
export const lockWith = pin => ({ pin, isJoined: true, wrongTries: 0 });

async function putPin(pin, currentPin, acceptsFingerprint) {
  await accountPin.put(pin, currentPin);
  const lock = pin && { ...lockWith(pin), acceptsFingerprint };
  await updateAccount({ lock, pinVersion: heldProfile().pinVersion });
}

/** Sets the account's PIN, or with null removes it. */
export const setPin = (pin, acceptsFingerprint) =>
  inTurn(() => putPin(pin, currentLock()?.pin, acceptsFingerprint));

export const acceptFingerprint = acceptsFingerprint => changeLock({ acceptsFingerprint });

async function joinAccount() {
  await accountPin.put(currentLock().pin);
  const lock = { ...currentLock(), isJoined: true };
  await updateAccount({ lock, pinVersion: heldProfile().pinVersion });
}

export const askForPinReset = () =>
  inTurn(async () => {
    await changeLock({ typedAt: null });
    if (!currentLock().isJoined) await joinAccount();
    await accountPin.askReset();
  });

const resetAskedAt = profile => (profile?.pinResetAt ? toMs(profile.pinResetAt) - PIN_RESET_MS : 0);

export async function unlock(changes) {
  await changeLock({ ...changes, wrongTries: 0 });
  openGate();
}

const isAccountsPin = pin =>
  accountPin.check(pin).then(
    () => true,
    error => (error.details?.triesLeft > 0 ? false : Promise.reject(error)),
  );

/** Unlocks and gives null, or gives the number of tries left. Restarting the app resets nothing. */
export async function tryPin(pin) {
  const isRight = currentLock().pin ? pin === currentLock().pin : await isAccountsPin(pin);
  const { wrongTries } = currentLock();
  if (isRight && wrongTries < PIN_TRIES) {
    await unlock({ pin, typedAt: Math.max(serverNow(), resetAskedAt(heldProfile()) + 1) });
    return null;
  }
  await changeLock({ wrongTries: wrongTries + 1 });
  return Math.max(0, PIN_TRIES - wrongTries - 1);
}

/** The account's PIN wins over the phone's, and hears of a right one that was typed offline. */
async function followAccount() {
  const profile = heldProfile();
  const { lock, pinVersion = 0 } = useSession.getState().account ?? {};
  if (!profile || profile.pinVersion < pinVersion) return;

  if (profile.hasPin && profile.pinVersion > pinVersion) {
    await updateAccount({ lock: lockWith(null), pinVersion: profile.pinVersion });
    closeGate();
  } else if (profile.hasPin === false && lock?.isJoined) {
    // A locked phone may be in other hands, so it never opens by itself.
    if (!useLocked.getState()) await updateAccount({ lock: null });
  } else if (lock?.typedAt && !lock.isJoined) {
    await joinAccount();
    showToast(i18n.t('lock.joined'), { detail: i18n.t('lock.alsoAtSignIn') });
  } else if (profile.pinResetAt && lock?.typedAt > resetAskedAt(profile)) {
    await accountPin.cancelReset();
  }
}

export function startLock({ onCatchUp, isNew }) {
  // She has only just typed the PIN to sign in.
  (isNew ? openGate : closeGate)();
  const follow = onCatchUp(() => inTurn(followAccount));
  return [
    ...startGate(),
    watchProfile(follow),
    useLocked.subscribe(isLocked => isLocked || follow()),
    useSession.subscribe(
      (now, before) => now.account?.lock?.typedAt !== before.account?.lock?.typedAt && follow(),
    ),
  ];
}
