import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { isInFront, watchAppState } from '@device/appState';
import { useLocked } from '@store/lock';

/** Whether this screen is really before the patient's eyes. */
export function useIsSeen() {
  const isFocused = useIsFocused();
  const isAppInFront = useSyncExternalStore(watchAppState, isInFront);
  const isLocked = useLocked();
  return isFocused && isAppInFront && !isLocked;
}
