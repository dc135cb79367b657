import { ActivityIndicator, StyleSheet } from 'react-native';
import { useKeepClear } from '@hooks/useKeepClear';
import { COLORS, CORNERS, GAPS, SIZES, TONES } from '@theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const LOOKS = {
  main: TONES.main,
  tinted: { ink: 'action', ground: COLORS.tint },
  light: { ink: 'action', ground: COLORS.card },
  link: { ink: 'action', ground: COLORS.clear },
  answer: { ink: 'inverse', ground: COLORS.good },
  danger: TONES.alarm,
  dangerTinted: TONES.danger,
  dangerLink: { ink: 'danger', ground: COLORS.clear },
  onDark: TONES.onDark,
};
const MAIN_VARIANTS = ['main', 'light', 'danger'];

/** With `grow`, buttons share a wrapping Row, and stack when their labels do not fit. */
export default function Button({
  label,
  icon,
  variant = 'main',
  busy,
  disabled,
  grow,
  style,
  ...props
}) {
  const keptClear = useKeepClear();
  const isLink = LOOKS[variant].ground === COLORS.clear;
  const { ink, ground } = disabled ? TONES.neutral : LOOKS[variant];

  return (
    <Touchable
      ref={MAIN_VARIANTS.includes(variant) ? keptClear : null}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        isLink ? styles.link : { backgroundColor: ground },
        grow && styles.grow,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={COLORS[ink]} />
      ) : (
        icon && <Icon path={icon} size={20} color={ink} />
      )}
      <Text variant={isLink ? 'smallStrong' : 'strong'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAPS.sm,
    paddingHorizontal: GAPS.md,
    paddingVertical: GAPS.sm,
    borderRadius: CORNERS.lg,
  },
  link: { minHeight: SIZES.target, paddingHorizontal: 0 },
  grow: { flexGrow: 1, minWidth: '40%' },
  label: { flexShrink: 1 },
});
