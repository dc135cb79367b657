import { changeDeadline } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { Text } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatDeadline } from '@i18n/format';

/** The 2-hour rule, with its exact deadline for this appointment. */
export default function ChangeRule({ appointment, center }) {
  const { t } = useTranslation();
  const deadline = changeDeadline(appointment);
  const now = useNow();
  const rule = now > deadline ? 'tooLate' : appointment.totalXof > 0 ? 'refunded' : 'free';
  return (
    <Text variant="note" color={rule === 'tooLate' ? 'waiting' : 'soft'} center={center}>
      {t(`appointments.rule.${rule}`, { when: formatDeadline(deadline, now) })}
    </Text>
  );
}
