import { mdiAlertCircleOutline } from '@mdi/js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hideSplash } from '@device/splash';
import EmergencyBanner from './EmergencyBanner';
import { Button, Outcome, Screen } from './ui';

/** What shows in place of the whole app when it cannot go on. */
export default function FatalError({ onRetry }) {
  const { t } = useTranslation();
  useEffect(() => void hideSplash(), []);

  return (
    <Screen footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <Outcome
        icon={mdiAlertCircleOutline}
        tone="danger"
        title={t('common.failure.title')}
        hint={t('common.failure.unexpected')}
      />
      <EmergencyBanner />
    </Screen>
  );
}
