import { editProfile } from '@api/profile';
import { savePreferences, usePreferences } from '@store/preferences';
import { useSession } from '@store/session';
import { useSettings } from '@store/settings';

async function tellServer() {
  const { language } = useSettings.getState();
  if (
    !useSession.getState().account?.hasProfile ||
    usePreferences.getState().toldLanguage === language
  )
    return;
  await editProfile({ language });
  await savePreferences({ toldLanguage: language });
  // It may have changed again meanwhile.
  await tellServer();
}

/** Has the patient's SMS and e-mails follow the language of the app. */
export function startLanguageSync({ onCatchUp }) {
  const tell = onCatchUp(tellServer);
  return [useSettings.subscribe((now, before) => now.language !== before.language && tell())];
}
