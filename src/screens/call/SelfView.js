import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { COLORS, CORNERS } from '@theme';
import FlipButton from './FlipButton';
import OwnPicture from './OwnPicture';
import { useDrag } from './useDrag';

/** The frame of a small picture over a large one. */
export const INSET = {
  width: 84,
  height: 112,
  minHeight: 0,
  overflow: 'hidden',
  borderRadius: CORNERS.lg,
  borderWidth: 2,
  borderColor: COLORS.inverse,
};

// The top left corner belongs to the call's buttons.
const cornerAt = (isLeft, isLow) => ({ isLeft, isLow: isLow || isLeft });
const nextCorner = ({ isLeft, isLow }) => cornerAt(isLow && !isLeft, !isLeft);

/** The patient's own picture, which a drag or a tap sends to another corner of its parent. */
export default function SelfView({ call, ...picture }) {
  const { t } = useTranslation();
  const [room, setRoom] = useState({ x: 0, y: 0 });
  const [{ isLeft, isLow }, setCorner] = useState(cornerAt(false, false));
  const drag = useDrag(
    { x: isLeft ? -room.x : 0, y: isLow ? room.y : 0 },
    {
      onTap: () => setCorner(nextCorner),
      onDrop: ({ x, y }) => setCorner(cornerAt(x < -room.x / 2, y > room.y / 2)),
    },
  );

  const measure = ({ nativeEvent: { layout } }) =>
    setRoom({ x: layout.width - INSET.width, y: layout.height - INSET.height });

  return (
    <View pointerEvents="box-none" style={StyleSheet.absoluteFill} onLayout={measure}>
      <Animated.View style={[styles.place, drag.style]}>
        <View aria-label={t('call.moveOwnPicture')} {...drag.handlers}>
          <OwnPicture {...picture} style={INSET} />
        </View>
        <FlipButton call={call} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // In a parent with no size of its own, Yoga grows the picture to the height of the stage.
  place: { width: INSET.width, height: INSET.height, alignSelf: 'flex-end' },
});
