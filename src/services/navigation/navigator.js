import { createNavigationContainerRef } from '@react-navigation/native';
import { useLocked } from '@store/lock';

export const navigationRef = createNavigationContainerRef();

let waiting = null;

/** Opens the screen that was asked for while the signed-in screens were not there yet. */
export function openWaitingScreen() {
  if (!waiting || useLocked.getState() || !navigationRef.isReady()) return;
  if (!navigationRef.getRootState()?.routeNames.includes(waiting.name)) return;
  const { name, params } = waiting;
  waiting = null;
  navigationRef.navigate(name, params, { pop: true });
}

/** Opens a signed-in screen from outside React, such as from a tapped notification. */
export function openScreen(name, params) {
  waiting = { name, params };
  openWaitingScreen();
}

export function forgetWaitingScreen() {
  waiting = null;
}

export const currentScreen = () =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
