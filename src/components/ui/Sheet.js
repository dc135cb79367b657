import { mdiClose } from '@mdi/js';
import { use, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, PanResponder, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsCovered } from '@hooks/useIsSeen';
import { useKeyboardRoom } from '@hooks/useKeyboardRoom';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { openings } from '@services/navigation/navigator';
import { COLORS, CORNERS, GAPS, SIZES } from '@theme';
import IconButton from './IconButton';
import { Row, Stack } from './Stack';
import Text from './Text';

const SWIPE_TO_CLOSE = 48;

/**
 * A panel over the foot of the screen. Back, the scrim, a swipe down and a tapped notice close it.
 * Its `footer` holds the buttons, and stays in view while the rest scrolls.
 */
export default function Sheet({
  open,
  title,
  detail,
  picture,
  footer,
  onClose,
  children,
  ...props
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardRoom = useKeyboardRoom();
  const isStill = useReducedMotion();
  const isCovered = use(IsCovered);
  useEffect(() => (open ? openings.subscribe(() => onClose()) : undefined), [open, onClose]);
  const swipe = useMemo(
    () =>
      PanResponder.create({
        // A phone's Modal takes any touch that nothing claims at its start, and keeps the moves.
        onStartShouldSetPanResponder: () => true,
        onPanResponderRelease: (event, { dy }) => dy > SWIPE_TO_CLOSE && onClose(),
      }),
    [onClose],
  );

  return (
    <Modal
      visible={open && !isCovered}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isStill ? 'none' : 'fade'}
      onRequestClose={onClose}
      {...props}
    >
      <View style={[styles.scrim, keyboardRoom]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + GAPS.widest }]}
        />
        <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <View {...swipe.panHandlers}>
            <View style={styles.handle} />
            <Row style={styles.head}>
              {picture}
              <Stack grow>
                <Text variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
                  {title}
                </Text>
                {detail ? (
                  <Text variant="note" color="soft" maxFontSizeMultiplier={1.4}>
                    {detail}
                  </Text>
                ) : null}
              </Stack>
              <IconButton icon={mdiClose} label={t('common.close')} onPress={onClose} />
            </Row>
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, footer && styles.overFooter]}
          >
            {children}
          </ScrollView>
          {footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: COLORS.scrim },
  outside: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.column,
    alignSelf: 'center',
    borderTopLeftRadius: CORNERS.xxl,
    borderTopRightRadius: CORNERS.xxl,
    backgroundColor: COLORS.card,
  },
  handle: {
    width: 40,
    height: 4,
    marginTop: GAPS.sm,
    alignSelf: 'center',
    borderRadius: CORNERS.pill,
    backgroundColor: COLORS.edge,
  },
  head: { paddingLeft: GAPS.xl, paddingRight: GAPS.sm, paddingVertical: GAPS.xs },
  content: { gap: GAPS.md, paddingHorizontal: GAPS.xl, paddingBottom: GAPS.xl },
  overFooter: { paddingBottom: GAPS.xs },
  footer: { paddingHorizontal: GAPS.xl, paddingTop: GAPS.md, paddingBottom: GAPS.lg },
});
