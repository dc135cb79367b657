import { mdiVideo, mdiVideoOffOutline } from '@mdi/js';
import { dayOf, joinOpensAt, joinState, SECOND } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { buzz } from '@device/haptics';
import { useNow } from '@hooks/useNow';
import { formatComingDay, formatHour } from '@i18n/format';
import { noteAttempt } from '@services/booking/attempts';
import { joinCall } from '@services/call/current';
import { showToast } from '@services/navigation/toast';
import { useCurrentCall } from '@store/call';
import { useOnline } from '@store/connection';
import { Button } from './ui';

/** Opens the appointment's call, or says why it cannot. A chat appointment gets nothing. */
export default function JoinButton({ appointment, ...props }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const now = useNow(SECOND);
  const window = joinState(appointment, now);
  const isJoined = useCurrentCall(
    ({ call, isUnderWay }) => isUnderWay && call.appointmentId === appointment.id,
  );
  if (window === 'none') return null;
  const state = isJoined ? 'joined' : window === 'open' && !isOnline ? 'offline' : window;

  function join() {
    buzz.tap();
    if (state !== 'offline') return joinCall(appointment.id);
    noteAttempt(appointment.id);
    showToast(t('appointments.attempt.title'), {
      tone: 'waiting',
      detail: t('appointments.attempt.detail'),
    });
  }

  const opensAt = joinOpensAt(appointment);
  const wording = state === 'early' && dayOf(opensAt) !== dayOf(now) ? 'anotherDay' : state;
  const button = more => (
    <Button
      icon={state === 'offline' ? mdiVideoOffOutline : mdiVideo}
      label={t(`call.join.${wording}`, {
        day: formatComingDay(opensAt, now),
        time: formatHour(opensAt),
      })}
      disabled={state !== 'open' && !isJoined}
      {...props}
      {...more}
    />
  );
  if (state !== 'offline') return button({ onPress: join });

  // A disabled button hears no tap, and this one must still count as her trying.
  return (
    <Pressable onPress={join} style={props.grow && styles.grow}>
      {button({ style: [props.style, styles.untouchable] })}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, maxWidth: '100%' },
  untouchable: { pointerEvents: 'none' },
});
