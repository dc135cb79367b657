import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppointment } from '@api/appointments';
import NotLoaded from '@components/NotLoaded';
import { closeCall, openCall } from '@services/call';
import { isUnderWay } from '@services/call/engine/phases';
import { useCurrentCall } from '@store/call';
import Aftermath from './Aftermath';
import CallPage from './CallPage';
import Doorstep from './Doorstep';
import OngoingCall from './OngoingCall';
import { useCallState } from './useCallState';

function CallByPhase(props) {
  const { phase } = useCallState(props.call, 'phase');
  if (phase === 'idle') return <Doorstep {...props} />;
  return isUnderWay(phase) ? <OngoingCall {...props} /> : <Aftermath {...props} />;
}

/** Shows an appointment's call. The call is not the screen's: it goes on under other screens. */
export default function CallScreen({ navigation, route }) {
  const { appointmentId } = route.params;
  const query = useAppointment(appointmentId);
  const isFocused = useIsFocused();
  const call = useCurrentCall(({ call: open }) =>
    open?.appointmentId === appointmentId ? open : null,
  );

  useEffect(() => {
    if (!isFocused) return;
    const shown = openCall(appointmentId);
    shown.choose({ elsewhere: false });
    return () => shown.choose({ elsewhere: true });
  }, [appointmentId, isFocused]);

  useEffect(
    () => () => {
      const current = useCurrentCall.getState();
      if (call && current.call === call && !current.isUnderWay) closeCall();
    },
    [call],
  );

  function switchToChat() {
    navigation.popTo('Thread', { appointmentId });
    call.switchToChat();
  }

  if (!call || !query.data) {
    return (
      <CallPage>
        <NotLoaded query={query} />
      </CallPage>
    );
  }
  return <CallByPhase call={call} appointment={query.data} onSwitchToChat={switchToChat} />;
}
