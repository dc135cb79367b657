import { useTranslation } from 'react-i18next';
import SupportLink from '@components/SupportLink';
import { Screen, TopBar } from '@components/ui';
import Topics from './Topics';

export default function PrivacyNoticeScreen() {
  const { t } = useTranslation();
  return (
    <Screen head={<TopBar title={t('profile.notice.title')} />}>
      <Topics
        under="profile.notice"
        topics={['remoteCare', 'kept', 'seenBy', 'calls', 'phone', 'crashes', 'rights']}
      />
      <SupportLink />
    </Screen>
  );
}
