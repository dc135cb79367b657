import { mdiCameraOutline, mdiFitToScreenOutline, mdiTuneVariant } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, Sheet, Stack, ToggleRow } from '@components/ui';
import { VideoView } from '@device/webrtc';
import { useLargeText } from '@hooks/useLargeText';
import { makeChoice } from '@services/call';
import { cameraStateOf } from '@services/call/engine/capture';
import { COLORS, CORNERS, GAPS, SIZES } from '@theme';
import DataChoices from './DataChoices';
import SelfView from './SelfView';
import SpeakerButton from './SpeakerButton';
import StageHead from './StageHead';
import StageMessage from './StageMessage';
import SwitchToChat from './SwitchToChat';
import { useCallState } from './useCallState';

const FIELDS = ['phase', 'choices', 'stream', 'far', 'farStream', 'hasPicture', 'quality'];

/** Why the doctor's picture is not on screen, or null when it is. */
function whyNoPicture({ phase, choices, far, farStream, hasPicture, quality }) {
  if (phase !== 'live') return phase;
  if (choices.interrupted) return 'interrupted';
  if (far.interrupted) return 'farInterrupted';
  if (choices.soundOnly) return 'soundOnly';
  if (far.camera === 'weak_link') return 'weakLink';
  if (far.camera !== 'on') return 'farCameraOff';
  if (farStream && hasPicture) return null;
  return quality === 'weak' ? 'weakLink' : 'noPictureYet';
}

export default function Stage({ call, appointment, controls, onSwitchToChat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const state = useCallState(call, ...FIELDS);
  const [areOptionsOpen, setOptionsOpen] = useState(false);
  const [isWhole, setWhole] = useState(false);
  const { phase, choices, stream, farStream } = state;
  const reason = whyNoPicture(state);
  // Large words need the room that the self view would take.
  const isCrowded = useLargeText() && Boolean(reason);
  const toolStyle = !reason && styles.overPicture;
  const photo = {
    label: t('call.sendPhoto'),
    icon: mdiCameraOutline,
    variant: 'onDark',
    onPress: () => navigation.push('Thread', { appointmentId: appointment.id, attach: 'camera' }),
  };

  return (
    <View style={styles.stage}>
      {!reason && (
        <View
          accessible
          role="img"
          aria-label={t('call.farPicture')}
          style={StyleSheet.absoluteFill}
        >
          <VideoView stream={farStream} isWhole={isWhole} style={styles.fill} />
        </View>
      )}
      <StageHead call={call} doctor={appointment.doctor} />

      <View style={styles.middle}>
        <Stack gap="sm" style={isCrowded ? styles.toolsInLine : styles.tools}>
          <SpeakerButton style={toolStyle} />
          <IconButton
            label={t('call.options.title')}
            icon={mdiTuneVariant}
            variant="onDark"
            style={toolStyle}
            onPress={() => setOptionsOpen(true)}
          />
          {!reason && <IconButton {...photo} style={toolStyle} />}
        </Stack>
        {reason && (
          <StageMessage reason={reason} doctor={appointment.doctor}>
            {phase === 'live' ? (
              <Button {...photo} />
            ) : (
              <SwitchToChat variant="onDark" onPress={onSwitchToChat} />
            )}
          </StageMessage>
        )}
        {cameraStateOf(choices) === 'on' && !isCrowded && (
          <SelfView stream={stream} facing={choices.facing} />
        )}
      </View>

      <View style={[styles.foot, { paddingBottom: insets.bottom + GAPS.md }]}>
        <View style={styles.tray}>{controls}</View>
      </View>

      <Sheet
        open={areOptionsOpen}
        title={t('call.options.title')}
        onClose={() => setOptionsOpen(false)}
      >
        <View>
          <DataChoices
            choices={choices}
            minutes={appointment.durationMin}
            onChange={changes => makeChoice(call, changes)}
          />
          <ToggleRow
            icon={mdiFitToScreenOutline}
            title={t('call.options.whole.title')}
            detail={t('call.options.whole.detail')}
            value={isWhole}
            onChange={setWhole}
          />
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: COLORS.stage },
  fill: { flex: 1 },
  middle: { flex: 1, marginHorizontal: GAPS.lg, marginBottom: GAPS.md },
  tools: { position: 'absolute' },
  toolsInLine: { flexDirection: 'row', marginBottom: GAPS.sm },
  overPicture: { backgroundColor: COLORS.scrim },
  foot: { width: '100%', maxWidth: SIZES.column, alignSelf: 'center', paddingHorizontal: GAPS.md },
  tray: {
    paddingHorizontal: GAPS.xs,
    paddingVertical: GAPS.md,
    borderRadius: CORNERS.xxl,
    backgroundColor: COLORS.scrim,
  },
});
