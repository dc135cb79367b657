import { whenSessionRefused } from '@api/tokens';
import { watchConnection } from './connection';
import { cutOff, resumeSession } from './session';

/** Starts what runs for as long as the app is open. Gives the function that stops it. */
export function launch() {
  whenSessionRefused(cutOff);
  resumeSession();
  return watchConnection();
}
