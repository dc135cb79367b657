import {
  mdiCellphoneLink,
  mdiCheck,
  mdiMicrophoneOff,
  mdiPhoneHangupOutline,
  mdiSignalOff,
  mdiVideo,
  mdiVideoOffOutline,
} from '@mdi/js';
import { joinState, threadClosesAt, threadState } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { explain } from '@api/ApiError';
import DoctorLine from '@components/DoctorLine';
import { Button, Card, Divider, Fact, Notice, Outcome } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatDate, formatTimer } from '@i18n/format';
import { useOnline } from '@store/connection';
import CallPage from './CallPage';
import SwitchToChat from './SwitchToChat';
import { useCallState } from './useCallState';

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

/** After a call, however it ended: how long it was, what it used, and what comes next. */
export default function Aftermath({ call, appointment, onSwitchToChat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isOnline = useOnline();
  const state = useCallState(call, 'phase', 'ending', 'error', 'talkedMs', 'bytes');
  const outcome = outcomeOf(state, appointment);
  const canRejoin =
    !['completed', 'closed'].includes(outcome) && joinState(appointment, now) === 'open';
  const [whole, tenth] = Math.max(0.1, state.bytes / 1e6)
    .toFixed(1)
    .split('.');

  const footer = (
    <>
      {canRejoin ? (
        <Button label={t('call.rejoin')} icon={mdiVideo} disabled={!isOnline} onPress={call.join} />
      ) : (
        <Button
          label={t('call.after.seeAppointment')}
          onPress={() => navigation.popTo('Appointment', { appointmentId: appointment.id })}
        />
      )}
      {threadState(appointment, now) === 'open' && (
        <SwitchToChat
          onPress={onSwitchToChat}
          {...(!canRejoin && { label: t('call.after.write') })}
        />
      )}
    </>
  );
  return (
    <CallPage footer={footer}>
      <Outcome
        {...LOOKS[outcome]}
        title={t(`call.after.${outcome}.title`)}
        hint={t(`call.after.${outcome}.hint`, {
          reason: state.error && explain(state.error),
          date: formatDate(threadClosesAt({ completedAt: appointment.completedAt ?? now })),
        })}
      >
        {canRejoin && !isOnline && <Notice tone="waiting" text={t('call.obstacle.offline.hint')} />}
        {state.talkedMs > 0 && (
          <Card>
            <DoctorLine doctor={appointment.doctor} />
            <Divider />
            <Fact label={t('call.after.duration')} value={formatTimer(state.talkedMs)} />
            <Fact
              label={t('call.after.data')}
              value={t('call.after.megabytes', { whole, tenth })}
            />
          </Card>
        )}
      </Outcome>
    </CallPage>
  );
}
