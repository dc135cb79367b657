import { StyleSheet } from 'react-native';
import { COLORS, CORNERS, GAPS, SIZES } from '@theme';
import Icon from './Icon';
import { Row } from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** A filter or a short choice. As one of several, give it `role="radio"`. */
export default function Chip({
  label,
  selected = false,
  icon,
  endIcon,
  role = 'button',
  ...props
}) {
  const ink = selected ? 'inverse' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      {...props}
    >
      <Row gap="xs" style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon path={icon} size={18} color={ink} />}
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
        {endIcon && <Icon path={endIcon} size={18} color={ink} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.target,
    minWidth: SIZES.target,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: GAPS.xs,
    borderRadius: CORNERS.xxl,
    borderWidth: 1,
    borderColor: COLORS.edge,
    backgroundColor: COLORS.card,
  },
  selected: { borderColor: COLORS.action, backgroundColor: COLORS.action },
  label: { flexShrink: 1 },
});
