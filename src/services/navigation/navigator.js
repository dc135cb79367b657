import { createNavigationContainerRef } from '@react-navigation/native';
import { create } from 'zustand';
import { useLocked } from '@store/lock';

export const navigationRef = createNavigationContainerRef();

/** Counts the screens opened from outside. Whatever lies over the screens gives way to each. */
export const openings = create(() => 0);

let waiting = null;

/** Opens the screen that was asked for while the signed-in screens were not there yet. */
export function openWaitingScreen() {
  if (!waiting || useLocked.getState() || !navigationRef.isReady()) return;
  if (!navigationRef.getRootState()?.routeNames.includes(waiting.name)) return;
  const { name, params } = waiting;
  waiting = null;
  openings.setState(count => count + 1, true);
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
