import { canChange } from '@nogoya/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointment } from '@api/appointments';
import { usePrescriptionsOf } from '@api/prescriptions';
import DoctorNews from '@components/DoctorNews';
import NotLoaded from '@components/NotLoaded';
import OfflineNotice from '@components/OfflineNotice';
import PullToRefresh from '@components/PullToRefresh';
import { Screen, TopBar } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useOnline } from '@store/connection';
import CalendarButton from '../reminders/CalendarButton';
import ReminderList from '../reminders/ReminderList';
import Actions from './Actions';
import Changes, { CancelSheet } from './Changes';
import Conclusion from './Conclusion';
import Extras from './Extras';
import MoneyNews from './MoneyNews';
import PastConsultation from './PastConsultation';
import Reason from './Reason';
import StatusBadge from './StatusBadge';
import Story from './Story';
import Summary from './Summary';

export default function AppointmentScreen({ route }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const now = useNow();
  const { appointmentId } = route.params;
  const [cancellingId, setCancellingId] = useState(null);
  const query = useAppointment(appointmentId, { staleTime: 0 });
  const issued = usePrescriptionsOf(appointmentId).data ?? [];
  const appointment = query.data;

  if (!appointment) {
    return (
      <Screen head={<TopBar title={t('appointments.one')} />}>
        <NotLoaded query={query} />
      </Screen>
    );
  }

  const about = { appointment, prescriptions: issued.filter(({ revokedAt }) => !revokedAt) };
  const refreshControl = <PullToRefresh onRefresh={query.refetch} />;
  const rest = !appointment.payments && isOnline && <NotLoaded query={query} cards={1} />;

  if (appointment.status === 'completed') {
    return (
      <PastConsultation key={appointmentId} {...about} refreshControl={refreshControl}>
        <OfflineNotice query={query} />
        {rest}
      </PastConsultation>
    );
  }

  const isConfirmed = appointment.status === 'confirmed';
  const isFixed = !canChange(appointment, now) || !isOnline;
  return (
    <Screen
      key={appointmentId}
      head={
        <TopBar title={t('appointments.one')} end={<StatusBadge appointment={appointment} />} />
      }
      isFooterIdle={isFixed}
      footer={
        isConfirmed && (
          <Changes
            appointment={appointment}
            disabled={isFixed}
            onCancel={() => setCancellingId(appointmentId)}
          />
        )
      }
      refreshControl={refreshControl}
    >
      <OfflineNotice query={query} />
      <DoctorNews appointment={appointment} />
      <Story appointment={appointment} />
      <Conclusion appointment={appointment} />
      <Summary appointment={appointment}>
        <Reason appointment={appointment} />
      </Summary>
      <Actions appointment={appointment} />
      {rest}
      {appointment.payments && <MoneyNews appointment={appointment} />}
      <ReminderList appointment={appointment} />
      <Extras {...about} />
      <CalendarButton appointment={appointment} />
      {isConfirmed && (
        <CancelSheet
          appointment={appointment}
          open={cancellingId === appointmentId}
          onClose={() => setCancellingId(null)}
        />
      )}
    </Screen>
  );
}
