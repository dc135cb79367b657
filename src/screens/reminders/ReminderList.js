import { mdiBellCheckOutline, mdiBellOffOutline, mdiBellRingOutline } from '@mdi/js';
import { toMs } from '@nogoya/rules';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, RowGroup } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatWhen } from '@i18n/format';
import { useReadiness } from '@services/reminders/readiness';
import { ensureAlarms } from '@services/reminders/sync';
import { useFallback } from './useFallback';

const DONE = { icon: mdiBellCheckOutline, tone: 'good' };
const AHEAD = { icon: mdiBellRingOutline, tone: 'info' };
const SILENT = { icon: mdiBellOffOutline, tone: 'waiting' };

function stateOf(reminder, { now, notifications, fallback }) {
  if (reminder.shownAt) return { ...DONE, key: 'shown' };
  if (reminder.fallbackSentBy) return { ...DONE, key: `sentBy.${reminder.fallbackSentBy}` };
  if (reminder.sent) return { ...DONE, key: 'sent' };
  if (toMs(reminder.sendAt) <= now) return { ...AHEAD, tone: 'neutral', key: 'past' };
  if (notifications) return { ...AHEAD, key: 'planned' };
  return { ...(fallback === 'none' ? SILENT : AHEAD), key: `plannedBy.${fallback}` };
}

export default function ReminderList({ appointment: { id, status, startsAt, reminders } }) {
  const { t } = useTranslation();
  const phone = {
    now: useNow(),
    notifications: useReadiness().notifications,
    fallback: useFallback(),
  };
  const isListed = status === 'confirmed' && reminders?.length > 0;
  // What is listed as planned must be set on the phone, even while the socket is down.
  useEffect(() => void (isListed && ensureAlarms({ id, startsAt })), [isListed, id, startsAt]);
  if (!isListed) return null;

  return (
    <RowGroup title={t('reminders.list.title')}>
      {reminders.map(reminder => {
        const { icon, tone, key } = stateOf(reminder, phone);
        return (
          <ListRow
            key={reminder.id}
            icon={icon}
            title={t(`reminders.list.${reminder.kind}`)}
            detail={formatWhen(reminder.sendAt, phone.now)}
            end={<Badge tone={tone} label={t(`reminders.list.${key}`)} />}
          />
        );
      })}
    </RowGroup>
  );
}
