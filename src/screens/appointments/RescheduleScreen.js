import { canChange } from '@nogoya/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointment, useAppointmentAction } from '@api/appointments';
import DoctorLine from '@components/DoctorLine';
import FailureNotice from '@components/FailureNotice';
import OfflineNotice from '@components/OfflineNotice';
import { Button, Card, Divider, Fact, Screen, TopBar } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatWhen } from '@i18n/format';
import { useOnline } from '@store/connection';
import SlotCalendar from '../doctors/SlotCalendar';
import { useCalendar } from '../doctors/useCalendar';
import ChangeRule from './ChangeRule';

function Reschedule({ appointment, onMoved }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const move = useAppointmentAction(appointment.id, 'reschedule');
  const calendar = useCalendar(appointment.doctorId, { movingId: appointment.id });
  const { slot, now } = calendar;
  const isIdle = !slot || !isOnline;

  const footer = (
    <>
      <FailureNotice error={move.error} />
      {slot && <Fact label={t('appointments.move.to')} value={formatWhen(slot.startsAt, now)} />}
      {slot && <ChangeRule appointment={{ ...appointment, startsAt: slot.startsAt }} />}
      <Button
        label={t(slot ? 'appointments.move.confirm' : 'doctors.chooseSlot')}
        disabled={isIdle}
        busy={move.isPending}
        onPress={() =>
          move.mutate({ slotId: slot.id }, { onSuccess: onMoved, onError: calendar.refresh })
        }
      />
    </>
  );

  return (
    <Screen
      head={<TopBar title={t('appointments.move.title')} />}
      footer={footer}
      isFooterIdle={isIdle && !move.error}
    >
      <OfflineNotice query={calendar.query} />
      <Card>
        <DoctorLine doctor={appointment.doctor} />
        <Divider />
        <Fact label={t('appointments.move.from')} value={formatWhen(appointment.startsAt, now)} />
      </Card>
      <SlotCalendar calendar={calendar} onChoose={move.reset} />
    </Screen>
  );
}

export default function RescheduleScreen({ route, navigation }) {
  const appointment = useAppointment(route.params.appointmentId).data;
  const now = useNow();
  const isFocused = useIsFocused();
  const [isMoved, setMoved] = useState(false);
  const isOver = isMoved || (appointment && !canChange(appointment, now));
  // The appointment's own screen says what has happened.
  useEffect(
    () => void (isOver && isFocused && navigation.goBack()),
    [isOver, isFocused, navigation],
  );

  return appointment ? (
    <Reschedule appointment={appointment} onMoved={() => setMoved(true)} />
  ) : null;
}
