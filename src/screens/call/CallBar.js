import { mdiChevronRight, mdiMicrophoneOff, mdiPhoneInTalk } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppointment } from '@api/appointments';
import { Icon, Row, Text, Touchable } from '@components/ui';
import { expandCall } from '@services/call/current';
import { COLORS, GAPS, SIZES } from '@theme';
import CallStatusBar from './CallStatusBar';
import { useCallState } from './useCallState';

/** Over the PIN pad: says that a call goes on, and leads to that call alone. */
export default function CallBar({ call }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { phase, choices } = useCallState(call, 'phase', 'choices');
  // A lost call has left the socket, and learns of the end only from a read of its appointment.
  useAppointment(call.appointmentId);
  const isBroken = phase === 'reconnecting' || phase === 'lost';
  return (
    <Touchable
      label={t('call.join.joined')}
      style={[styles.bar, isBroken && styles.broken, { paddingTop: top }]}
      onPress={expandCall}
    >
      <CallStatusBar />
      <Row gap="sm" style={styles.line}>
        <Icon path={choices.muted ? mdiMicrophoneOff : mdiPhoneInTalk} size={20} color="inverse" />
        <Row spread grow>
          <Text variant="note" color="inverse" maxFontSizeMultiplier={1.3}>
            {t(`call.phase.${phase}`)}
          </Text>
          <Text variant="label" color="inverse" maxFontSizeMultiplier={1.3}>
            {t('call.join.joined')}
          </Text>
        </Row>
        <Icon path={mdiChevronRight} size={20} color="inverse" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: COLORS.good },
  broken: { backgroundColor: COLORS.waiting },
  line: {
    minHeight: SIZES.target,
    paddingVertical: GAPS.xs,
    paddingLeft: GAPS.lg,
    paddingRight: GAPS.sm,
  },
});
