import { mdiVideo, mdiVideoOffOutline } from '@mdi/js';
import { joinOpensAt, joinState, SECOND } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { buzz } from '@device/haptics';
import { useNow } from '@hooks/useNow';
import { formatTime } from '@i18n/format';
import { useOnline } from '@store/connection';
import { Button } from './ui';

/** Opens the appointment's call, or says why it cannot. A chat appointment gets nothing. */
export default function JoinButton({ appointment, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const window = joinState(appointment, useNow(SECOND));
  if (window === 'none') return null;
  const state = window === 'open' && !isOnline ? 'offline' : window;

  function join() {
    buzz.tap();
    navigation.navigate('Call', { appointmentId: appointment.id }, { pop: true });
  }

  return (
    <Button
      icon={state === 'offline' ? mdiVideoOffOutline : mdiVideo}
      label={t(`call.join.${state}`, { time: formatTime(joinOpensAt(appointment)) })}
      disabled={state !== 'open'}
      onPress={join}
      {...props}
    />
  );
}
