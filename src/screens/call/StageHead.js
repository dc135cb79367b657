import {
  mdiMicrophoneOff,
  mdiSignalCellular1,
  mdiSignalCellular2,
  mdiSignalCellular3,
  mdiVideoOff,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Badge, Row, Stack, Text } from '@components/ui';
import { formatDoctor, formatTimer } from '@i18n/format';
import { cameraStateOf } from '@services/call/engine/capture';
import { COLORS, GAPS } from '@theme';
import { useCallState } from './useCallState';

const FIELDS = ['phase', 'quality', 'far', 'choices', 'isVideoHeld', 'hasPicture'];
const QUALITIES = {
  good: { icon: mdiSignalCellular3, tone: 'onDark' },
  fair: { icon: mdiSignalCellular2, tone: 'onDark' },
  weak: { icon: mdiSignalCellular1, tone: 'waiting' },
};

/** Who is speaking, for how long, and on how good a link. */
export default function StageHead({ call, doctor }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { phase, quality, far, choices, isVideoHeld, hasPicture } = useCallState(call, ...FIELDS);
  // On a slow uplink the patient sees the doctor, and would think that they are seen too.
  const isUnseen = isVideoHeld && hasPicture && cameraStateOf(choices) === 'on';
  const time = useStore(call.store, ({ talkedMs }) => formatTimer(talkedMs));

  return (
    <Stack gap="xs" style={[styles.head, { paddingTop: insets.top + GAPS.sm }]}>
      <Row spread>
        <Text variant="strong" color="inverse" maxFontSizeMultiplier={1.4} style={styles.name}>
          {formatDoctor(doctor)}
        </Text>
        {phase === 'live' && quality && (
          <Badge label={t(`call.quality.${quality}`)} {...QUALITIES[quality]} />
        )}
      </Row>
      <Text variant="note" color="inverse" maxFontSizeMultiplier={1.4} style={styles.time}>
        {time} · {t('call.notRecorded')}
      </Text>
      <Row wrap gap="xs" aria-live="polite">
        {isUnseen && <Badge label={t('call.ownPictureHeld')} icon={mdiVideoOff} tone="waiting" />}
        {phase === 'live' && far.muted && (
          <Badge label={t('call.farMuted')} icon={mdiMicrophoneOff} tone="waiting" />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: {
    marginBottom: GAPS.md,
    paddingHorizontal: GAPS.lg,
    paddingBottom: GAPS.sm,
    backgroundColor: COLORS.scrim,
  },
  name: { maxWidth: '100%' },
  time: { fontVariant: ['tabular-nums'] },
});
