import { mdiEmailOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Vignette from '@components/art/Vignette';
import { Button, Outcome, Screen, TopBar } from '@components/ui';
import { openScreen } from '@services/navigation/navigator';
import { signOut } from '@services/session';

/** Asked of every new number, since the app cannot know, and must not tell, who has an account. */
export default function EmailAccountQuestion({ phone, onNone }) {
  const { t } = useTranslation();

  async function goToEmail() {
    await signOut();
    openScreen('SignIn', { channel: 'email', numberToProve: phone });
  }

  return (
    <Screen
      head={<TopBar onBack={signOut} />}
      footer={
        <>
          <Button label={t('auth.twin.no')} onPress={onNone} />
          <Button
            variant="tinted"
            icon={mdiEmailOutline}
            label={t('auth.twin.yes')}
            onPress={goToEmail}
          />
        </>
      }
    >
      <Outcome
        picture={<Vignette of="folder" />}
        title={t('auth.twin.title')}
        hint={t('auth.twin.why')}
      />
    </Screen>
  );
}
