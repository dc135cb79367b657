import { mdiPill, mdiWebcam } from '@mdi/js';
import { canReportProblem, joinState } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { useAppointment } from '@api/appointments';
import { usePrescriptionsOf } from '@api/prescriptions';
import NotLoaded from '@components/NotLoaded';
import OfflineNotice from '@components/OfflineNotice';
import PullToRefresh from '@components/PullToRefresh';
import { ListRow, RowGroup, Screen, Stack, Text, TopBar } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatDate } from '@i18n/format';
import { useOnline } from '@store/connection';
import CalendarButton from '../reminders/CalendarButton';
import ReminderList from '../reminders/ReminderList';
import Actions from './Actions';
import Changes from './Changes';
import MoneyNews from './MoneyNews';
import ProblemRow from './ProblemRow';
import ReceiptRow from './ReceiptRow';
import StatusBadge from './StatusBadge';
import Story from './Story';
import Summary from './Summary';

function Extras({ appointment, navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const prescriptions = usePrescriptionsOf(appointment.id).data ?? [];
  const rows = [
    ...prescriptions
      .filter(({ revokedAt }) => !revokedAt)
      .map(({ id, issuedAt }) => (
        <ListRow
          key={id}
          icon={mdiPill}
          title={t('appointments.prescription')}
          detail={formatDate(issuedAt)}
          onPress={() => navigation.navigate('Prescription', { prescriptionId: id })}
        />
      )),
    joinState(appointment, now) === 'early' && (
      <ListRow
        key="check"
        icon={mdiWebcam}
        title={t('appointments.deviceCheck')}
        onPress={() => navigation.navigate('DeviceCheck', { appointmentId: appointment.id })}
      />
    ),
    appointment.receiptNo && <ReceiptRow key="receipt" appointment={appointment} />,
    (appointment.problem || canReportProblem(appointment, now)) && (
      <ProblemRow key="problem" appointment={appointment} />
    ),
  ].filter(Boolean);
  return rows.length > 0 && <RowGroup>{rows}</RowGroup>;
}

export default function AppointmentScreen({ route, navigation }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const query = useAppointment(route.params.appointmentId, { staleTime: 0 });
  const appointment = query.data;

  if (!appointment) {
    return (
      <Screen head={<TopBar title={t('appointments.one')} />}>
        <NotLoaded query={query} />
      </Screen>
    );
  }

  return (
    <Screen
      key={appointment.id}
      head={
        <TopBar title={t('appointments.one')} end={<StatusBadge appointment={appointment} />} />
      }
      footer={appointment.status === 'confirmed' && <Changes appointment={appointment} />}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
    >
      <OfflineNotice query={query} />
      <Story appointment={appointment} />
      <Summary appointment={appointment}>
        {appointment.reason && (
          <Stack gap="xs">
            <Text variant="small" color="soft">
              {t('appointments.reason')}
            </Text>
            <Text variant="small">{appointment.reason}</Text>
          </Stack>
        )}
      </Summary>
      <Actions appointment={appointment} />
      {appointment.payments ? (
        <>
          <MoneyNews appointment={appointment} />
          <ReminderList appointment={appointment} />
          <Extras appointment={appointment} navigation={navigation} />
        </>
      ) : (
        isOnline && <NotLoaded query={query} cards={1} />
      )}
      <CalendarButton appointment={appointment} />
    </Screen>
  );
}
