import { isHoldLapsed, MINUTE, SECOND } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { Badge } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatTimeToPay } from '@i18n/format';

const TONES = {
  pending_payment: 'waiting',
  confirmed: 'good',
  in_progress: 'good',
  completed: 'info',
  cancelled: 'danger',
  no_show: 'danger',
  expired: 'neutral',
};

export default function StatusBadge({ appointment }) {
  const { t } = useTranslation();
  const now = useNow(appointment.status === 'pending_payment' ? SECOND : MINUTE);
  const status = isHoldLapsed(appointment, now) ? 'expired' : appointment.status;
  const label =
    status === 'pending_payment'
      ? formatTimeToPay(appointment, now)
      : t(`appointments.status.${status}`);
  return <Badge tone={TONES[status]} label={label} />;
}
