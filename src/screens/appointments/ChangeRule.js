import { changeDeadline } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { Text } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatMoment } from './formatMoment';

/** The 2-hour rule, with its exact deadline for this appointment. */
export default function ChangeRule({ appointment, center }) {
  const { t } = useTranslation();
  const deadline = changeDeadline(appointment);
  const rule = useNow() > deadline ? 'tooLate' : appointment.totalXof > 0 ? 'refunded' : 'free';
  return (
    <Text variant="note" color={rule === 'tooLate' ? 'waiting' : 'soft'} center={center}>
      {t(`appointments.rule.${rule}`, { when: formatMoment(deadline) })}
    </Text>
  );
}
