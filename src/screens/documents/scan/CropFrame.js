import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { fitInto } from '@components/zoom';
import { toUri } from '@device/files';
import { WHOLE_SHOT, withSidesMoved } from '@services/files/pages';
import { withPath } from '@services/files/scans';
import { COLORS, CORNERS, SIZES } from '@theme';

const HANDLES = {
  topLeft: ['left', 'top'],
  topRight: ['right', 'top'],
  bottomLeft: ['left', 'bottom'],
  bottomRight: ['right', 'bottom'],
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS = { increment: 0.05, decrement: -0.05 };
const REACH = SIZES.target / 2;

const inwards = side => (WHOLE_SHOT[side] === 0 ? 1 : -1);

function Handle({ name, crop, size, onMove, onRelease }) {
  const { t } = useTranslation();
  const [across, down] = HANDLES[name];
  const grip = useRef(null);

  const draggedTo = ({ nativeEvent: { pageX, pageY } }) =>
    withSidesMoved(grip.current.crop, {
      [across]: (pageX - grip.current.pageX) / size.width,
      [down]: (pageY - grip.current.pageY) / size.height,
    });

  function step({ nativeEvent: { actionName } }) {
    const by = side => inwards(side) * STEPS[actionName];
    onRelease(withSidesMoved(crop, { [across]: by(across), [down]: by(down) }));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t(`documents.scan.corners.${name}`)}
      aria-valuenow={Math.round(100 * Math.abs(crop[across] - WHOLE_SHOT[across]))}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={step}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) =>
        void (grip.current = { crop, pageX, pageY })
      }
      onResponderMove={event => onMove(draggedTo(event))}
      onResponderRelease={event => onRelease(draggedTo(event))}
      onResponderTerminate={() => onRelease(crop)}
      style={[styles.handle, { left: crop[across] * size.width, top: crop[down] * size.height }]}
    >
      <View style={styles.knob} />
    </View>
  );
}

function Shot({ page: { shot, turns }, size, crop }) {
  const { width, height } = size;
  const unturned = turns % 2 ? { width: height, height: width } : size;
  const veil = {
    borderLeftWidth: crop.left * width,
    borderTopWidth: crop.top * height,
    borderRightWidth: (1 - crop.right) * width,
    borderBottomWidth: (1 - crop.bottom) * height,
  };
  return (
    <View aria-hidden style={[styles.shot, size]}>
      <Image
        source={{ uri: toUri(withPath(shot).path) }}
        resizeMethod="resize"
        fadeDuration={0}
        style={[unturned, { transform: [{ rotate: `${90 * turns}deg` }] }]}
      />
      <View style={[StyleSheet.absoluteFill, styles.veil, veil]}>
        <View style={styles.outline} />
      </View>
    </View>
  );
}

/** A page's whole shot, with a handle at each corner of the part that is kept. */
export default function CropFrame({ page, onCrop }) {
  const { width, height } = page.shot;
  const [crop, setCrop] = useState(page.crop);
  const [size, setSize] = useState(null);

  // The handles stay inside their parent, since Android gives no touch to what lies outside it.
  function fit({ nativeEvent: { layout } }) {
    const room = { width: layout.width - SIZES.target, height: layout.height - SIZES.target };
    setSize(fitInto(room, page.turns % 2 ? { width: height, height: width } : page.shot));
  }

  function release(moved) {
    setCrop(moved);
    onCrop(moved);
  }

  return (
    <View onLayout={fit} style={styles.room}>
      {size && (
        <View style={styles.board}>
          <Shot page={page} size={size} crop={crop} />
          {Object.keys(HANDLES).map(name => (
            <Handle
              key={name}
              name={name}
              crop={crop}
              size={size}
              onMove={setCrop}
              onRelease={release}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const CENTRED = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  room: { flex: 1, ...CENTRED },
  board: { position: 'absolute' },
  shot: { margin: REACH, pointerEvents: 'none', ...CENTRED },
  veil: { borderColor: COLORS.scrim },
  outline: { flex: 1, borderWidth: 2, borderColor: COLORS.accent },
  handle: { position: 'absolute', width: SIZES.target, height: SIZES.target, ...CENTRED },
  knob: {
    width: 20,
    height: 20,
    borderRadius: CORNERS.pill,
    borderWidth: 3,
    borderColor: COLORS.accent,
    backgroundColor: COLORS.card,
  },
});
