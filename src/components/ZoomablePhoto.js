import { mdiMagnifyMinusOutline, mdiMagnifyPlusOutline } from '@mdi/js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Image, StyleSheet, View } from 'react-native';
import { toUri } from '@device/files';
import { COLORS, GAPS } from '@theme';
import { IconButton, Row } from './ui';
import { gripOf, moveView, WHOLE_PHOTO } from './zoom';

const DOUBLE_TAP_MS = 300;
const TAP_SLOP = 24;
const DOUBLE_TAP_ZOOM = 3;
const CENTRE = { x: 0, y: 0, spread: 1 };

/** Fills its parent with the photo at `path`. It zooms by pinch, by double tap and by buttons. */
export default function ZoomablePhoto({ photo, path }) {
  const { t } = useTranslation();
  const surface = useRef(null);
  const [shown] = useState(() => ({ shift: new Animated.ValueXY(), scale: new Animated.Value(1) }));
  const { current: live } = useRef({ view: WHOLE_PHOTO, frame: null, grip: null, lastTap: null });

  function move(from, to) {
    live.view = moveView(live.view, { from, to }, { photo, frame: live.frame });
    shown.shift.setValue({ x: live.view.x, y: live.view.y });
    shown.scale.setValue(live.view.scale);
  }

  const zoomBy = (factor, at = CENTRE) => move(at, { ...at, spread: at.spread * factor });

  function grab({ nativeEvent: { touches, timestamp } }) {
    const grip = (live.grip = gripOf(touches, live.frame));
    const { lastTap } = live;
    const isSecondTap =
      timestamp - lastTap?.timestamp < DOUBLE_TAP_MS &&
      Math.hypot(grip.x - lastTap.x, grip.y - lastTap.y) < TAP_SLOP;
    live.lastTap = isSecondTap ? null : { ...grip, timestamp };
    if (isSecondTap) zoomBy(live.view.scale > 1 ? 0 : DOUBLE_TAP_ZOOM, grip);
  }

  function drag({ nativeEvent: { touches } }) {
    const grip = gripOf(touches, live.frame);
    // A finger that lands or lifts moves the middle, and must not move the photo.
    if (grip.fingers === live.grip.fingers) move(live.grip, grip);
    live.grip = grip;
  }

  const measure = () =>
    surface.current?.measure((x, y, width, height, left, top) => {
      live.frame = { width, height, left, top };
    });
  const transform = [...shown.shift.getTranslateTransform(), { scale: shown.scale }];

  return (
    <View style={styles.frame}>
      <View
        ref={surface}
        accessible
        role="img"
        aria-label={photo.title}
        onLayout={measure}
        onStartShouldSetResponder={() => Boolean(live.frame)}
        onResponderGrant={grab}
        onResponderStart={drag}
        onResponderMove={drag}
        style={styles.frame}
      >
        <Animated.View aria-hidden style={[styles.photo, { transform }]}>
          {/* Decoded whole, or Android would zoom into a copy the size of the screen. */}
          <Image
            source={{ uri: toUri(path) }}
            resizeMode="contain"
            resizeMethod="none"
            fadeDuration={0}
            style={styles.photo}
          />
        </Animated.View>
      </View>
      <Row gap="sm" style={styles.buttons}>
        <IconButton
          icon={mdiMagnifyMinusOutline}
          variant="onDark"
          label={t('documents.viewer.zoomOut')}
          onPress={() => zoomBy(1 / 2)}
          style={styles.button}
        />
        <IconButton
          icon={mdiMagnifyPlusOutline}
          variant="onDark"
          label={t('documents.viewer.zoomIn')}
          onPress={() => zoomBy(2)}
          style={styles.button}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
  buttons: { position: 'absolute', right: GAPS.lg, bottom: GAPS.sm },
  button: { borderWidth: 1, borderColor: COLORS.glass, backgroundColor: COLORS.scrim },
});
