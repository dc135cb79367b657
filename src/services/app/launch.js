import { closeCall } from '../call';
import { watchConnection } from './connection';
import { followLinks } from '../navigation/deepLinks';
import { resumeSession } from '../session';

/** Starts what runs for as long as the app is open. Gives the function that stops it. */
export function launch() {
  resumeSession();
  const stops = [watchConnection(), followLinks()];
  return () => {
    stops.forEach(stop => stop());
    // On Android the call's service outlives an app that is swiped away, with the microphone on.
    closeCall();
  };
}
