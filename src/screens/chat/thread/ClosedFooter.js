import { mdiLockOutline } from '@mdi/js';
import { threadClosesAt } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { formatDate } from '@i18n/format';

/** Stands where the composer was, and says why. */
export default function ClosedFooter({ appointment }) {
  const { status, confirmedAt, completedAt, doctorId } = appointment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLarge = useLargeText();
  if (!confirmedAt) return <Notice tone="neutral" text={t('chat.closed.none')} />;

  const date = completedAt && formatDate(threadClosesAt(appointment));
  return (
    <>
      <Notice
        tone="neutral"
        icon={mdiLockOutline}
        title={!isLarge && t('chat.closed.title')}
        text={t(`chat.closed.${status}`, { date })}
      />
      <Button
        variant="tinted"
        label={t('chat.closed.bookAgain')}
        onPress={() => navigation.navigate('Doctor', { doctorId })}
      />
    </>
  );
}
