import {
  mdiAlertCircleOutline,
  mdiMicrophoneOff,
  mdiSignalCellular1,
  mdiSignalCellular2,
  mdiSignalCellular3,
  mdiTrayArrowUp,
  mdiVideoOff,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Stack } from '@components/ui';
import { cameraStateOf } from '@services/call/engine/capture';
import { qualityOf } from '@services/call/engine/state';
import { useUnsent } from '@services/outbox';
import { COLORS, GAPS } from '@theme';
import { useCallState } from './useCallState';

const FIELDS = ['phase', 'quality', 'far', 'choices', 'isVideoHeld', 'hasPicture'];
const BARS = { good: mdiSignalCellular3, fair: mdiSignalCellular2, weak: mdiSignalCellular1 };

const Tag = ({ isWarning, ...props }) =>
  isWarning ? (
    <Badge tone="waiting" {...props} />
  ) : (
    <Badge tone="onDark" style={styles.calm} {...props} />
  );

function Sending({ appointmentId }) {
  const { t } = useTranslation();
  const item = useUnsent(appointmentId).find(({ file }) => file);
  if (!item) return null;
  if (item.refusal) return <Tag isWarning icon={mdiAlertCircleOutline} label={t('call.notSent')} />;
  const percent = Math.floor((100 * item.sentBytes) / item.file.sizeBytes);
  return <Tag icon={mdiTrayArrowUp} label={t('call.sending', { percent })} />;
}

/** How good the link is, and whatever the patient could not tell from the pictures. */
export default function StageTags({ call }) {
  const { t } = useTranslation();
  const state = useCallState(call, ...FIELDS);
  const { phase, far, choices, isVideoHeld, hasPicture } = state;
  const quality = qualityOf(state);
  if (phase !== 'live') return null;
  // On a slow uplink the patient sees the doctor, and would think that they are seen too.
  const isUnseen = isVideoHeld && hasPicture && cameraStateOf(choices) === 'on';

  return (
    <Stack grow gap="xs" style={styles.tags}>
      <Stack gap="xs" aria-live="polite" style={styles.start}>
        {quality && (
          <Tag
            isWarning={quality === 'weak'}
            icon={BARS[quality]}
            label={t(`call.quality.${quality}`)}
          />
        )}
        {isUnseen && <Tag isWarning icon={mdiVideoOff} label={t('call.ownPictureHeld')} />}
        {far.muted && <Tag isWarning icon={mdiMicrophoneOff} label={t('call.farMuted')} />}
      </Stack>
      <Sending appointmentId={call.appointmentId} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  tags: { alignItems: 'flex-start', paddingTop: GAPS.md },
  start: { alignItems: 'flex-start', maxWidth: '100%' },
  calm: { backgroundColor: COLORS.tray },
});
