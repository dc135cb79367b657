import { isLongPicture } from '@nogoya/rules';
import { useRef, useState } from 'react';
import { Animated, Image, StyleSheet, View } from 'react-native';
import { toUri } from '@device/files';
import { groundOf } from './FilePicture';
import { fitInto, gripOf, moveView, WHOLE_PHOTO } from './zoom';
import ZoomButtons from './ZoomButtons';

const DOUBLE_TAP_MS = 300;
const TAP_SLOP = 24;
const DOUBLE_TAP_ZOOM = 3;
const SWIPE = 56;
const CENTRE = { x: 0, y: 0, spread: 1 };

/**
 * Fills its parent with the photo at `path`. It zooms by pinch, by double tap and by buttons. Unless
 * it is zoomed, a sideways drag calls `onSwipe` with 1 for the next photo or -1 for the one before.
 */
export default function ZoomablePhoto({ photo, path, onSwipe }) {
  const [size, setSize] = useState(null);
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
    live.swipeFrom = onSwipe && grip;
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
    if (grip.fingers > 1 || live.view.scale > 1) live.swipeFrom = null;
    if (live.swipeFrom) shown.shift.setValue({ x: grip.x - live.swipeFrom.x, y: 0 });
  }

  function letGo() {
    const pulled = live.swipeFrom ? live.swipeFrom.x - live.grip.x : 0;
    zoomBy(1);
    if (Math.abs(pulled) > SWIPE) onSwipe(Math.sign(pulled));
  }

  const measure = () =>
    surface.current?.measure((x, y, width, height, left, top) => {
      live.frame = { width, height, left, top };
      setSize({ width, height });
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
        onResponderRelease={letGo}
        style={styles.frame}
      >
        <Animated.View aria-hidden style={[styles.photo, { transform }]}>
          {/* Decoded whole, or Android would zoom into a copy the size of the screen. */}
          <Image
            source={{ uri: toUri(path) }}
            resizeMode="contain"
            resizeMethod={isLongPicture(photo) ? 'resize' : 'none'}
            fadeDuration={0}
            style={[groundOf(photo), size && fitInto(size, photo)]}
          />
        </Animated.View>
      </View>
      <ZoomButtons zoomBy={zoomBy} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
