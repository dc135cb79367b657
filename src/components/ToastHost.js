import { SECOND } from '@nogoya/rules';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { useCurrentCall } from '@store/call';
import { useLocked } from '@store/lock';
import { GAPS, SHADOWS, SIZES } from '@theme';
import { Notice, Touchable } from './ui';

const WITHOUT_MOTION = { type: 'timing', duration: 0 };

// The library keeps the last toast mounted off screen, where a screen reader would still find it.
const LAYOUTS = {
  nogoya: ({ isVisible, text1, text2, hide, props: { tone, icon, onPress } }) =>
    isVisible && (
      <Touchable
        onPress={() => {
          hide();
          onPress?.();
        }}
        style={styles.toast}
      >
        <Notice
          role="alert"
          tone={tone}
          icon={icon}
          title={text1}
          text={text2}
          style={styles.notice}
        />
      </Touchable>
    ),
};

export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  const animation = useReducedMotion() ? WITHOUT_MOTION : undefined;
  const isRinging = useCurrentCall(({ ringingFor }) => Boolean(ringingFor));
  if (useLocked() || isRinging) return null;
  return (
    <Toast
      config={LAYOUTS}
      type="nogoya"
      animationConfig={animation}
      topOffset={top + GAPS.sm}
      visibilityTime={5 * SECOND}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: SIZES.column, paddingHorizontal: GAPS.lg },
  notice: { minHeight: SIZES.control, ...SHADOWS.high },
});
