import { mdiChevronRight, mdiMicrophoneOff, mdiPhoneInTalk } from '@mdi/js';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Row, Text, Touchable } from '@components/ui';
import { formatTimer } from '@i18n/format';
import { isUnderWay } from '@services/call/engine/phases';
import { openScreen } from '@services/navigation/navigator';
import { useCurrentCall } from '@store/call';
import { COLORS, GAPS, SIZES } from '@theme';
import { useCallState } from './useCallState';

const needsBar = ({ phase, choices }) =>
  choices.elsewhere && (isUnderWay(phase) || phase === 'lost');

function BackToCall({ call, top }) {
  const { t } = useTranslation();
  const { phase, talkedMs, choices } = useCallState(call, 'phase', 'talkedMs', 'choices');
  const isBroken = phase === 'reconnecting' || phase === 'lost';
  return (
    <Touchable
      label={t('call.bar.back')}
      style={[styles.bar, isBroken && styles.broken, { paddingTop: top }]}
      onPress={() => openScreen('Call', { appointmentId: call.appointmentId })}
    >
      <StatusBar barStyle="light-content" />
      <Row gap="sm" style={styles.line}>
        <Icon path={choices.muted ? mdiMicrophoneOff : mdiPhoneInTalk} size={20} color="inverse" />
        <Row spread grow>
          <Text variant="note" color="inverse" maxFontSizeMultiplier={1.3} style={styles.time}>
            {t(`call.bar.${phase}`, { time: formatTimer(talkedMs) })}
          </Text>
          <Text variant="label" color="inverse" maxFontSizeMultiplier={1.3}>
            {t('call.bar.back')}
          </Text>
        </Row>
        <Icon path={mdiChevronRight} size={20} color="inverse" />
      </Row>
    </Touchable>
  );
}

/** Wraps every screen, and puts above it the bar that leads back to a call that is going on. */
export default function CallFrame({ children }) {
  const insets = useSafeAreaInsets();
  const call = useCurrentCall(state => state.call);
  const hasBar = useSyncExternalStore(
    useCallback(onChange => call?.store.subscribe(onChange), [call]),
    () => Boolean(call) && needsBar(call.store.getState()),
  );
  const insetsBelow = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);

  return (
    <View style={styles.frame}>
      {hasBar && <BackToCall call={call} top={insets.top} />}
      <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  bar: { backgroundColor: COLORS.good },
  broken: { backgroundColor: COLORS.waiting },
  line: {
    minHeight: SIZES.target,
    paddingVertical: GAPS.xs,
    paddingLeft: GAPS.lg,
    paddingRight: GAPS.sm,
  },
  time: { fontVariant: ['tabular-nums'] },
});
