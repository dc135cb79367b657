import { whenSessionRefused } from '@api/tokens';
import { i18n } from '@i18n';
import { useSettings } from '@store/settings';
import { watchConnection } from './connection';
import { cutOff, resumeSession } from './session';

function followLanguage({ language }) {
  if (language !== i18n.language) i18n.changeLanguage(language);
}

/** Starts what runs for as long as the app is open. Gives the function that stops it. */
export function launch() {
  const stops = [useSettings.subscribe(followLanguage), watchConnection()];
  whenSessionRefused(cutOff);
  useSettings.persist.rehydrate().then(resumeSession);
  return () => stops.forEach(stop => stop());
}
