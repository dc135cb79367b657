import { StyleSheet, View } from 'react-native';
import { TONES } from '@theme';

/** A tinted circle, or with `square` a rounded tile. */
export default function Disc({ size, tone, square, children }) {
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          borderRadius: size * (square ? 0.3 : 0.5),
          backgroundColor: TONES[tone].ground,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
