import { StyleSheet } from 'react-native';
import { COLORS, CORNERS, SIZES, TONES } from '@theme';
import Icon from './Icon';
import Touchable from './Touchable';

const LOOKS = {
  plain: { ink: 'text', ground: COLORS.clear },
  soft: { ink: 'soft', ground: COLORS.clear },
  plainOnDark: { ink: 'inverse', ground: COLORS.clear },
  main: TONES.main,
  danger: TONES.alarm,
  tinted: TONES.info,
  onDark: TONES.onDark,
};

/** A round button. `label` is what a screen reader says. */
export default function IconButton({ icon, variant = 'plain', disabled, style, ...props }) {
  const { ink, ground } = LOOKS[variant];
  return (
    <Touchable
      disabled={disabled}
      style={[styles.button, { backgroundColor: ground }, disabled && styles.disabled, style]}
      {...props}
    >
      <Icon path={icon} size={24} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.target,
    height: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.pill,
  },
  disabled: { opacity: 0.45 },
});
