import { StyleSheet } from 'react-native';
import { CORNERS, GAPS, TONES } from '@theme';
import Icon from './Icon';
import { Row } from './Stack';
import Text from './Text';

/** A status in words. `tone` is a key of TONES. */
export default function Badge({ label, icon, tone = 'info', style }) {
  const { ink, ground } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: ground }, style]}>
      {icon && <Icon path={icon} size={14} color={ink} />}
      <Text variant="captionStrong" color={ink} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: GAPS.xs,
    borderRadius: CORNERS.lg,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
