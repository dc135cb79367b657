import { StyleSheet, View } from 'react-native';
import { CORNERS, TONES } from '@theme';

export default function Disc({ size, tone, children }) {
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: TONES[tone].ground }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNERS.pill },
});
