import { mdiCheck } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { COLORS, CORNERS } from '@theme';
import Icon from './Icon';
import ListRow from './ListRow';

/** A ListRow that is one large switch. */
export default function ToggleRow({ value, onChange, disabled, ...props }) {
  const toggle = (
    <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
      <View style={styles.thumb}>{value && <Icon path={mdiCheck} size={14} color="action" />}</View>
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      end={toggle}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: CORNERS.pill, backgroundColor: COLORS.outline },
  on: { alignItems: 'flex-end', backgroundColor: COLORS.action },
  disabled: { opacity: 0.45 },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.pill,
    backgroundColor: COLORS.card,
  },
});
