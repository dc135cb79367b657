import {
  mdiCalendarRefreshOutline,
  mdiCellphoneLink,
  mdiCheck,
  mdiMicrophoneOff,
  mdiPhoneHangupOutline,
  mdiPill,
  mdiSignalOff,
  mdiVideo,
  mdiVideoOffOutline,
} from '@mdi/js';
import { joinState, threadClosesAt, threadState } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { explain } from '@api/ApiError';
import { usePrescriptionsOf } from '@api/prescriptions';
import { Badge, Button, IconDisc, Notice, Outcome, Stack } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatDate, formatDecimal, formatTimer } from '@i18n/format';
import Conclusion from '@screens/appointments/Conclusion';
import MoneyNews from '@screens/appointments/MoneyNews';
import Story from '@screens/appointments/Story';
import PrescriptionCard from '@screens/prescriptions/PrescriptionCard';
import { joinCall, leaveCallFor } from '@services/call/current';
import { useOnline } from '@store/connection';
import { useLocked } from '@store/lock';
import CallPage from './CallPage';
import SwitchToChat from './SwitchToChat';
import { useCallState } from './useCallState';
import { useIsCramped } from './useIsCramped';

const LOOKS = {
  lost: { icon: mdiSignalOff, tone: 'waiting' },
  left: { icon: mdiPhoneHangupOutline },
  completed: { icon: mdiCheck, tone: 'good' },
  closed: { icon: mdiVideoOffOutline },
  replaced: { icon: mdiCellphoneLink },
  refused: { icon: mdiVideoOffOutline, tone: 'waiting' },
  no_microphone: { icon: mdiMicrophoneOff, tone: 'waiting' },
};

function outcomeOf({ phase, ending }, { status }) {
  if (status === 'completed') return 'completed';
  if (status === 'cancelled' || status === 'no_show') return 'closed';
  if (phase === 'lost') return 'lost';
  return ending === 'chat' ? 'left' : ending;
}

function NextStep({ appointment, isNotHeld, prescription }) {
  const { t } = useTranslation();
  const { id: appointmentId, doctorId } = appointment;
  const leadingTo = (label, icon, ...screen) => (
    <Button label={t(label)} icon={icon} onPress={() => leaveCallFor(...screen)} />
  );

  if (isNotHeld)
    return leadingTo('call.after.bookAgain', mdiCalendarRefreshOutline, 'Doctor', { doctorId });
  if (!prescription)
    return leadingTo('call.after.seeAppointment', null, 'Appointment', { appointmentId });
  return leadingTo('conclusion.seePrescription', mdiPill, 'Prescription', {
    prescriptionId: prescription.id,
  });
}

/** What the doctor leaves her with, as it arrives. */
function Results({ appointment, prescriptions, isAwaited }) {
  const { t } = useTranslation();
  if (prescriptions.length === 0 && !appointment.conclusion)
    return isAwaited && <Notice text={t('call.after.toCome')} />;
  return (
    <>
      {prescriptions.map(one => (
        <PrescriptionCard key={one.id} prescription={one} />
      ))}
      <Conclusion appointment={appointment} />
    </>
  );
}

/** After a call, however it ended: how long it was, what it used, and what comes next. */
export default function Aftermath({ call, appointment }) {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useOnline();
  const isLocked = useLocked();
  const state = useCallState(call, 'phase', 'ending', 'error', 'talkedMs', 'bytes');
  const issued = usePrescriptionsOf(appointment.id).data ?? [];
  const prescriptions = isLocked ? [] : issued.filter(({ revokedAt }) => !revokedAt);
  const outcome = outcomeOf(state, appointment);
  const isNotHeld = outcome === 'closed';
  const canRejoin = !isNotHeld && outcome !== 'completed' && joinState(appointment, now) === 'open';

  const rejoin = (
    <Button
      label={t('call.rejoin')}
      icon={mdiVideo}
      disabled={!isOnline}
      onPress={() => joinCall(appointment.id)}
    />
  );
  // Writing works offline, so it keeps the footer when Rejoin leaves it.
  const footer = (
    <>
      {canRejoin ? (
        isOnline && rejoin
      ) : (
        <NextStep appointment={appointment} isNotHeld={isNotHeld} prescription={prescriptions[0]} />
      )}
      {isNotHeld ? (
        <Button
          variant="tinted"
          label={t('call.after.otherDoctor')}
          onPress={() => leaveCallFor('Tabs', { screen: 'Doctors' })}
        />
      ) : (
        threadState(appointment, now) === 'open' && (
          <SwitchToChat call={call} {...(!canRejoin && { label: t('call.write') })} />
        )
      )}
    </>
  );
  const totals = {
    time: formatTimer(state.talkedMs),
    amount: formatDecimal(Math.max(0.1, state.bytes / 1e6).toFixed(1)),
  };
  return (
    <CallPage footer={footer}>
      <Outcome
        picture={<IconDisc {...LOOKS[outcome]} size={useIsCramped() ? 48 : 72} />}
        title={t(`call.after.${outcome}.title`)}
        hint={t(`call.after.${outcome}.hint`, {
          reason: state.error && explain(state.error),
          date: formatDate(threadClosesAt({ completedAt: appointment.completedAt ?? now })),
        })}
        style={styles.outcome}
      >
        {state.talkedMs > 0 && (
          <Stack center>
            <Badge tone="neutral" label={t('call.after.totals', totals)} />
          </Stack>
        )}
      </Outcome>
      {canRejoin && !isOnline && (
        <>
          <Notice tone="waiting" text={t('call.obstacle.offline.hint')} />
          {rejoin}
        </>
      )}
      {!isLocked && isNotHeld && (
        <>
          <Story appointment={appointment} />
          <MoneyNews appointment={appointment} />
        </>
      )}
      {!isLocked && (
        <Results
          appointment={appointment}
          prescriptions={prescriptions}
          isAwaited={['left', 'completed'].includes(outcome)}
        />
      )}
    </CallPage>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingVertical: 0 },
});
