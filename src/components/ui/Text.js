import { forDisplay } from '@nogoya/rules';
import { StyleSheet, Text as NativeText } from 'react-native';
import { COLORS, TYPE } from '@theme';

// Large type grows less than body text, as it does in Android's own scaling.
const LARGEST_SIZE = 34;

/** `variant` is a key of TYPE and `color` a key of COLORS. */
export default function Text({
  variant = 'body',
  color = 'text',
  center,
  grow,
  style,
  children,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(2, LARGEST_SIZE / TYPE[variant].fontSize)}
      style={[
        styles[variant],
        { color: COLORS[color] },
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? forDisplay(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
