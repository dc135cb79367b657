import { StyleSheet, View } from 'react-native';
import { COLORS, CORNERS, GAPS, SHADOWS } from '@theme';
import Touchable from './Touchable';

/** With `onPress` the whole card is one button, so it must then hold no other. */
export default function Card({ style, ...props }) {
  const Surface = props.onPress ? Touchable : View;
  return <Surface style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: GAPS.md,
    padding: GAPS.lg,
    borderRadius: CORNERS.lg,
    borderWidth: 1,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card,
    ...SHADOWS.low,
  },
});
