import { AppState } from 'react-native';

export const isInFront = () => AppState.currentState === 'active';

/** Tells 'active', 'background' or, on iOS, 'inactive'. Gives the function that stops. */
export function watchAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
