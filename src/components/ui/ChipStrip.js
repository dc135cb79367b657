import { ScrollView, StyleSheet } from 'react-native';
import { GAPS } from '@theme';

/** One line of chips that scrolls sideways, out to the screen's edges. */
export default function ChipStrip({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GAPS.lg },
  chips: { flexGrow: 1, gap: GAPS.sm, paddingHorizontal: GAPS.lg },
});
