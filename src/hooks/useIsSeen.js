import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { isInFront, watchAppState } from '@device/appState';

/** Whether this screen is really before the patient's eyes. */
export function useIsSeen() {
  const isFocused = useIsFocused();
  const isAppInFront = useSyncExternalStore(watchAppState, isInFront);
  return isFocused && isAppInFront;
}
