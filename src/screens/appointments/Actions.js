import { mdiCalendarRefreshOutline, mdiMessageTextOutline, mdiRefresh } from '@mdi/js';
import { dayOf, joinOpensAt, joinState, threadState } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppointment } from '@api/appointments';
import JoinButton from '@components/JoinButton';
import { Button, Notice, Row } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatHour } from '@i18n/format';
import { stepOf } from '@services/booking/steps';

function HoldActions({ appointment, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A list's copy has no payments.
  const step = stepOf(useAppointment(appointment.id).data ?? appointment, now);
  const isFailed = step === 'failed';
  const news = isFailed || step === 'pending' ? `booking.${step}.title` : 'booking.heldUntil';

  return (
    <>
      <Notice
        tone={isFailed ? 'danger' : 'waiting'}
        text={t(news, { time: formatHour(appointment.heldUntil) })}
      />
      <Button
        icon={isFailed ? mdiRefresh : undefined}
        label={t(isFailed ? 'booking.retry' : 'booking.finish')}
        onPress={() => navigation.navigate('Booking', { appointmentId: appointment.id })}
      />
    </>
  );
}

/** What to do next with an appointment. `isBrief` keeps to what fits on a card. */
export default function Actions({ appointment, isBrief }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const step = stepOf(appointment, now);
  if (step !== 'confirmed' && step !== 'closed')
    return <HoldActions appointment={appointment} now={now} />;

  const thread = threadState(appointment, now);
  const isJoinShown =
    step === 'confirmed' && (!isBrief || dayOf(joinOpensAt(appointment)) <= dayOf(now));
  const isChatFirst = step === 'confirmed' && joinState(appointment, now) !== 'open';
  return (
    <Row wrap gap="sm">
      {isJoinShown && <JoinButton grow appointment={appointment} />}
      {(thread === 'open' || (thread === 'read_only' && !isBrief)) && (
        <Button
          grow
          variant={isChatFirst && (!isBrief || appointment.mode === 'chat') ? 'main' : 'tinted'}
          icon={mdiMessageTextOutline}
          style={styles.chat}
          label={t(isBrief ? 'appointments.chat' : 'appointments.openChat')}
          onPress={() =>
            navigation.navigate('Thread', { appointmentId: appointment.id }, { pop: true })
          }
        />
      )}
      {step === 'closed' && (
        <Button
          grow
          variant={isBrief ? 'tinted' : 'main'}
          icon={mdiCalendarRefreshOutline}
          label={t('appointments.bookAgain')}
          onPress={() =>
            navigation.navigate('Doctor', {
              doctorId: appointment.doctorId,
              mode: appointment.mode,
            })
          }
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chat: { minWidth: '25%' },
});
