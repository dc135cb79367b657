import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useSyncExternalStore } from 'react';
import { isInFront, watchAppState } from '@device/appState';

/** True under the lock, a call or its ring. */
export const IsCovered = createContext(false);

/** Whether this screen is really before the patient's eyes. */
export function useIsSeen() {
  const isFocused = useIsFocused();
  const isAppInFront = useSyncExternalStore(watchAppState, isInFront);
  return !use(IsCovered) && isFocused && isAppInFront;
}
