import { saveChoices } from '@api/profile';
import { socket } from '@api/socket';
import { savePreferences, usePreferences } from '@store/preferences';
import { useSession } from '@store/session';
import { useSettings } from '@store/settings';

function tellServer() {
  const { language } = useSettings.getState();
  if (
    !useSession.getState().account?.hasProfile ||
    usePreferences.getState().toldLanguage === language
  )
    return;
  // Changed offline, it is told at the next connection.
  saveChoices({ language })
    .then(() => savePreferences({ toldLanguage: language }))
    .then(tellServer, () => {});
}

/** Has the patient's SMS and e-mails follow the language of the app. */
export function startLanguageSync() {
  const stops = [
    socket.on('ready', tellServer),
    useSettings.subscribe((now, before) => now.language !== before.language && tellServer()),
  ];
  return () => stops.forEach(stop => stop());
}
