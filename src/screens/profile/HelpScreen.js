import { useTranslation } from 'react-i18next';
import EmergencyBanner from '@components/EmergencyBanner';
import SupportLink from '@components/SupportLink';
import { Screen, Text, TopBar } from '@components/ui';
import { appVersion } from '@device/details';
import Topics from './Topics';

export default function HelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen head={<TopBar title={t('profile.help.title')} />}>
      <EmergencyBanner />
      <SupportLink />
      <Topics
        under="profile.help"
        topics={['weakLink', 'payment', 'cancel', 'pharmacy', 'lostSim']}
      />
      <Text variant="caption" color="soft" center>{`Nogoya ${appVersion()}`}</Text>
    </Screen>
  );
}
