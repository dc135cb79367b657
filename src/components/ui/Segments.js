import { StyleSheet, View } from 'react-native';
import { COLORS, CORNERS, GAPS, SHADOWS, SIZES } from '@theme';
import Text from './Text';
import Touchable from './Touchable';

/** Tabs inside a screen, for `options` of `{ value, label }`. */
export default function Segments({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text variant="smallStrong" color={isChosen ? 'deep' : 'soft'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: CORNERS.lg,
    backgroundColor: COLORS.line,
  },
  segment: {
    flexGrow: 1,
    minHeight: SIZES.target,
    justifyContent: 'center',
    padding: GAPS.xs,
    borderRadius: CORNERS.lg - 3,
  },
  chosen: { backgroundColor: COLORS.card, ...SHADOWS.low },
});
