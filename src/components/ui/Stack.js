import { StyleSheet, View } from 'react-native';
import { GAPS } from '@theme';

/** A column. `gap` is a key of GAPS. */
export function Stack({ gap, center, grow, style, ...props }) {
  return (
    <View style={[styles[gap], center && styles.center, grow && styles.grow, style]} {...props} />
  );
}

/** A row. With `spread` its ends go to each side, and wrap when they do not fit. */
export function Row({ gap = 'md', wrap, spread, style, ...props }) {
  return (
    <Stack
      gap={gap}
      center
      style={[styles.row, (wrap || spread) && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...Object.fromEntries(Object.entries(GAPS).map(([name, gap]) => [name, { gap }])),
  center: { alignItems: 'center' },
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between', rowGap: GAPS.xs },
});
