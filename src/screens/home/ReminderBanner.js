import { mdiBellOffOutline } from '@mdi/js';
import { toMs } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice, Touchable } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatWhen } from '@i18n/format';
import { useReadiness } from '@services/reminders/readiness';

/** Stands in for the reminder on a phone that may not show notifications. */
export default function ReminderBanner({ appointment: { startsAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  if (useReadiness().notifications !== false || now > toMs(startsAt)) return null;

  return (
    <Touchable onPress={() => navigation.navigate('Notifications')}>
      <Notice
        tone="waiting"
        icon={mdiBellOffOutline}
        title={t('home.reminder.title', { when: formatWhen(startsAt, now) })}
        text={t('home.reminder.off')}
      />
    </Touchable>
  );
}
