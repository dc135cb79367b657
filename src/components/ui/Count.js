import { StyleSheet, View } from 'react-native';
import { COLORS, CORNERS } from '@theme';
import Text from './Text';

/** A small number on a disc. Its parent's label says it in words. */
export default function Count({ count, color = 'danger', style }) {
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: COLORS[color] }, style]}>
      <Text variant="captionStrong" color="inverse" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.pill,
  },
});
