import { isHoldLapsed, MINUTE, SECOND, toMs } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { Badge } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatTimer } from '@i18n/format';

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
  const timer = formatTimer(toMs(appointment.heldUntil) - now);
  return <Badge tone={TONES[status]} label={t(`appointments.status.${status}`, { timer })} />;
}
