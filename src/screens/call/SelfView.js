import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { COLORS, CORNERS } from '@theme';
import OwnPicture from './OwnPicture';

export const SELF_VIEW = { width: 96, height: 132 };
const TAP_SLACK = 6;

const placeOf = ({ isLeft, isLow }, room) => ({ x: isLeft ? -room.x : 0, y: isLow ? room.y : 0 });

// The top left corner belongs to the call's buttons.
const cornerAt = (isLeft, isLow) => ({ isLeft, isLow: isLow || isLeft });
const nextCorner = ({ isLeft, isLow }) => cornerAt(isLow && !isLeft, !isLeft);

/** The patient's own picture, which a drag or a tap sends to another corner of its parent. */
export default function SelfView(picture) {
  const { t } = useTranslation();
  const isStill = useReducedMotion();
  const [offset] = useState(() => new Animated.ValueXY());
  const [room, setRoom] = useState({ x: 0, y: 0 });
  const [corner, setCorner] = useState(cornerAt(false, false));

  useEffect(() => {
    const toValue = placeOf(corner, room);
    if (isStill) offset.setValue(toValue);
    else Animated.spring(offset, { toValue, friction: 9, useNativeDriver: false }).start();
  }, [corner, room, offset, isStill]);

  const drag = useMemo(() => {
    const { x, y } = placeOf(corner, room);
    const drop = (event, { dx, dy }) =>
      setCorner(
        Math.hypot(dx, dy) < TAP_SLACK
          ? nextCorner
          : cornerAt(x + dx < -room.x / 2, y + dy > room.y / 2),
      );
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (event, { dx, dy }) => offset.setValue({ x: x + dx, y: y + dy }),
      onPanResponderRelease: drop,
      onPanResponderTerminate: drop,
    });
  }, [corner, room, offset]);

  const measure = ({ nativeEvent: { layout } }) =>
    setRoom({ x: layout.width - SELF_VIEW.width, y: layout.height - SELF_VIEW.height });

  return (
    <View pointerEvents="box-none" style={StyleSheet.absoluteFill} onLayout={measure}>
      <Animated.View
        accessible
        role="button"
        aria-label={t('call.moveOwnPicture')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => setCorner(nextCorner)}
        style={[styles.place, { transform: offset.getTranslateTransform() }]}
        {...drag.panHandlers}
      >
        <OwnPicture {...picture} style={styles.picture} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // In a parent with no size of its own, Yoga grows the picture to the height of the stage.
  place: { ...SELF_VIEW, alignSelf: 'flex-end' },
  picture: { borderRadius: CORNERS.lg, borderWidth: 2, borderColor: COLORS.outline },
});
