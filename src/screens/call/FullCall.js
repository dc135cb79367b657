import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointment } from '@api/appointments';
import NotLoaded from '@components/NotLoaded';
import { ConfirmSheet } from '@components/ui';
import { buzz } from '@device/haptics';
import { useBackButton } from '@hooks/useBackButton';
import { openCall, shrinkCall } from '@services/call/current';
import { isAnswered, isUnderWay } from '@services/call/engine/phases';
import { useCurrentCall } from '@store/call';
import Aftermath from './Aftermath';
import CallPage from './CallPage';
import Doorstep from './Doorstep';
import Ring from './Ring';
import Show from './Show';
import Stage from './Stage';
import { useCallState } from './useCallState';
import WaitingRoom from './WaitingRoom';

function pageFor(phase, { showing }) {
  if (phase === 'idle') return Doorstep;
  if (!isUnderWay(phase)) return Aftermath;
  if (showing) return Show;
  return isAnswered(phase) ? Stage : WaitingRoom;
}

function OtherCallSheet() {
  const { t } = useTranslation();
  const wantedNext = useCurrentCall(current => current.wantedNext);
  return (
    <ConfirmSheet
      open={Boolean(wantedNext)}
      title={t('call.other.title')}
      text={t('call.other.text')}
      confirmLabel={t('call.other.confirm')}
      keepLabel={t('call.other.stay')}
      onConfirm={() => openCall(wantedNext)}
      onClose={() => useCurrentCall.setState({ wantedNext: null })}
    />
  );
}

/** The current call on the whole screen, from its permissions to its summary. */
export default function FullCall({ call }) {
  const query = useAppointment(call.appointmentId);
  const { phase, choices } = useCallState(call, 'phase', 'choices');
  const { showing } = choices;
  const isTogether = isAnswered(phase);
  const Page = pageFor(phase, choices);

  useBackButton(
    useCallback(() => (showing ? call.choose({ showing: false }) : shrinkCall()), [call, showing]),
  );
  useEffect(() => {
    if (isTogether) buzz.success();
  }, [isTogether]);

  if (!query.data) {
    return (
      <CallPage>
        <NotLoaded query={query} />
      </CallPage>
    );
  }
  return (
    <>
      {phase === 'ringing' ? (
        <Ring appointmentId={call.appointmentId} onIgnore={shrinkCall} />
      ) : (
        <Page key={call.appointmentId} call={call} appointment={query.data} />
      )}
      <OtherCallSheet />
    </>
  );
}
