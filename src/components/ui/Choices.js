import { mdiRadioboxBlank, mdiRadioboxMarked } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { COLORS, CORNERS, GAPS, SIZES } from '@theme';
import Icon from './Icon';
import Labelled from './Labelled';
import { Row } from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** Radio cards for `options` of `{ value, label }`: side by side, or one per line when `stacked`. */
export default function Choices({ label, error, options, value, onChange, stacked, disabled }) {
  return (
    <Labelled label={label} error={error}>
      <Row gap="sm" wrap role="radiogroup" aria-label={label}>
        {options.map(option => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[styles.choice, stacked && styles.stacked, isChosen && styles.chosen]}
            >
              <Icon
                path={isChosen ? mdiRadioboxMarked : mdiRadioboxBlank}
                size={20}
                color={isChosen ? 'action' : 'soft'}
              />
              <Text variant="smallStrong" color={isChosen ? 'action' : 'text'} style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GAPS.md,
    paddingVertical: GAPS.xs,
    borderRadius: CORNERS.md,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.card,
  },
  stacked: { width: '100%', gap: GAPS.md },
  chosen: { borderWidth: 2, paddingHorizontal: GAPS.md - 1, borderColor: COLORS.action },
  label: { flexShrink: 1 },
});
