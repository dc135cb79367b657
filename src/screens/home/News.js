import { mdiMessageTextOutline, mdiPill } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrescriptions } from '@api/prescriptions';
import { itemsOf } from '@api/queryClient';
import { useThreads, useUnreadCount } from '@api/threads';
import { Count, ListRow, RowGroup } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatAgo, formatDoctor, formatShortDate } from '@i18n/format';

function UnreadMessages({ now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  const thread = itemsOf(useThreads().data).find(({ unreadCount }) => unreadCount > 0);
  if (count === 0) return null;

  const isOneThread = thread?.unreadCount === count;
  return (
    <RowGroup>
      <ListRow
        icon={mdiMessageTextOutline}
        title={t('home.unread', { count })}
        detail={
          thread && `${formatDoctor(thread.doctor)} · ${formatAgo(thread.lastMessage.sentAt, now)}`
        }
        end={<Count count={count} />}
        onPress={() =>
          isOneThread
            ? navigation.navigate('Thread', { appointmentId: thread.id })
            : navigation.navigate('Inbox')
        }
      />
    </RowGroup>
  );
}

function LatestPrescription({ now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latest = usePrescriptions().data?.[0];
  if (!latest) return null;

  return (
    <RowGroup>
      <ListRow
        icon={mdiPill}
        tone={latest.revokedAt ? 'danger' : 'info'}
        title={t('home.latestPrescription')}
        detail={
          latest.revokedAt
            ? t('prescriptions.state.revoked')
            : `${formatDoctor(latest.doctor)} · ${formatShortDate(latest.issuedAt, now)}`
        }
        onPress={() => navigation.navigate('Prescription', { prescriptionId: latest.id })}
      />
    </RowGroup>
  );
}

export default function News() {
  const now = useNow();
  return (
    <>
      <UnreadMessages now={now} />
      <LatestPrescription now={now} />
    </>
  );
}
