import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { COLORS } from '@theme';

const STROKE = 3;

/** A ring filled to `share`, from 0 to 1, around its `children`. Text beside it gives the figure. */
export default function ProgressRing({ share, size = 48, color = 'inverse', children }) {
  const radius = (size - STROKE) / 2;
  const length = 2 * Math.PI * radius;
  const ring = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE };

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View aria-hidden style={styles.fromTop}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={COLORS[color]} strokeOpacity={0.3} />
          <Circle {...ring} stroke={COLORS[color]} strokeDasharray={[length * share, length]} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
