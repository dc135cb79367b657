import { mdiArrowExpand, mdiClose, mdiMicrophone, mdiMicrophoneOff } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useAppointment } from '@api/appointments';
import { Icon, IconButton, Row, Stack, Text } from '@components/ui';
import { closeCall, expandCall } from '@services/call/current';
import { cameraStateOf } from '@services/call/engine/capture';
import { isAnswered } from '@services/call/engine/phases';
import { COLORS, CORNERS, GAPS, SHADOWS, SIZES } from '@theme';
import { DoctorFace } from './CallDoctor';
import FarPicture, { useWhyNoPicture } from './FarPicture';
import OwnPicture from './OwnPicture';
import { WINDOW } from './placeWindow';
import { useCallState, useTalkTime } from './useCallState';
import { useDrag } from './useDrag';
import { useWindowPlace } from './useWindowPlace';

const BAR_COLORS = { ringing: COLORS.good, reconnecting: COLORS.waiting, lost: COLORS.waiting };

function Window({ call, frame }) {
  const { t } = useTranslation();
  const { phase, choices, stream } = useCallState(call, 'phase', 'choices', 'stream');
  const doctor = useAppointment(call.appointmentId).data?.doctor;
  const time = useTalkTime(call);
  const hasPicture = !useWhyNoPicture(call);
  const [place, moveTo] = useWindowPlace(frame);
  const drag = useDrag(place, { onTap: expandCall, onDrop: moveTo });
  const isWhole = place.height === WINDOW.height;

  const button =
    phase === 'lost'
      ? { label: t('common.close'), icon: mdiClose, onPress: closeCall }
      : {
          role: 'switch',
          'aria-checked': !choices.muted,
          label: t('call.control.microphone'),
          icon: choices.muted ? mdiMicrophoneOff : mdiMicrophone,
          onPress: () => call.choose({ muted: !choices.muted }),
        };

  return (
    <Animated.View style={[styles.window, { height: place.height }, drag.style]}>
      <View
        aria-label={t('call.expand', { state: t(`call.phase.${phase}`) })}
        style={styles.face}
        {...drag.handlers}
      >
        <Stack grow center gap="sm" style={styles.picture}>
          {!hasPicture && isWhole && <DoctorFace doctor={doctor} size={64} />}
          {!hasPicture && (
            <Text variant="captionStrong" color="inverse" center maxFontSizeMultiplier={1.3}>
              {t(`call.phase.${phase}`)}
            </Text>
          )}
          <FarPicture call={call} layer={1} />
          {isWhole && isAnswered(phase) && cameraStateOf(choices) === 'on' && (
            <OwnPicture stream={stream} facing={choices.facing} layer={2} style={styles.own} />
          )}
        </Stack>
        <Row gap="xs" style={[styles.bar, { backgroundColor: BAR_COLORS[phase] }]}>
          <Text
            variant="captionStrong"
            color="inverse"
            grow
            maxFontSizeMultiplier={1}
            style={styles.time}
          >
            {isAnswered(phase) && time}
          </Text>
          <Icon path={mdiArrowExpand} size={18} color="inverse" />
        </Row>
      </View>
      <IconButton variant="plainOnDark" style={styles.button} {...button} />
    </Animated.View>
  );
}

/** The call as a small window over any screen. A tap gives it the whole screen again. */
export default function FloatingCall({ call }) {
  const [frame, setFrame] = useState(null);
  return (
    <View
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, styles.frame]}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      {frame && <Window call={call} frame={frame} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  window: { width: WINDOW.width, borderRadius: CORNERS.lg, ...SHADOWS.high, borderWidth: 0 },
  face: {
    flex: 1,
    overflow: 'hidden',
    userSelect: 'none',
    borderRadius: CORNERS.lg,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.stage,
  },
  picture: { justifyContent: 'center', overflow: 'hidden', backgroundColor: COLORS.glass },
  own: {
    position: 'absolute',
    top: GAPS.sm,
    right: GAPS.sm,
    width: 30,
    height: 40,
    minHeight: 0,
    borderRadius: GAPS.xs,
    borderWidth: 1,
    borderColor: COLORS.inverse,
  },
  bar: { height: SIZES.target, paddingLeft: SIZES.target, paddingRight: GAPS.md },
  time: { fontVariant: ['tabular-nums'] },
  button: { position: 'absolute', left: 0, bottom: 0 },
});
