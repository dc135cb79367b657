import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeepClear } from '@hooks/useKeepClear';
import { useKeyboardRoom } from '@hooks/useKeyboardRoom';
import { useLargeText } from '@hooks/useLargeText';
import { COLORS, GAPS, SIZES, TONES } from '@theme';

/** The style of a page's scrolling content, with room for the floating tab bar or the home bar. */
export function usePagePadding() {
  const { bottom } = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return [
    styles.content,
    { paddingBottom: bottom + GAPS.lg + (isInTab ? SIZES.tabBar + GAPS.md : 0) },
  ];
}

/**
 * The frame of every screen: safe areas, the keyboard, a `head`, scrolling content and a `footer`
 * for the main action. A screen that holds its own list passes `scroll={false}`. A footer whose
 * buttons are disabled `isFooterIdle`, and is then not worth its fixed room.
 */
export default function Screen({
  head,
  headTone,
  footer,
  isFooterIdle,
  scroll = true,
  dark,
  refreshControl,
  children,
}) {
  const insets = useSafeAreaInsets();
  const padding = usePagePadding();
  const keyboardRoom = useKeyboardRoom();
  const [headRef, footerRef] = [useKeepClear(), useKeepClear()];
  // With large text a fixed footer would leave no room for the page, so it scrolls with it.
  const isFooterInPage = (useLargeText() || isFooterIdle) && scroll;
  const hasFixedFooter = Boolean(footer) && !isFooterInPage;

  return (
    <View style={[styles.screen, dark && styles.dark, keyboardRoom]}>
      <View style={styles.column}>
        <View
          ref={headRef}
          collapsable={false}
          style={{ paddingTop: insets.top, backgroundColor: TONES[headTone]?.ground }}
        >
          {head}
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={hasFixedFooter ? styles.content : padding}
          >
            {children}
            {isFooterInPage && footer}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {hasFixedFooter && (
          <View
            ref={footerRef}
            collapsable={false}
            style={[
              styles.footer,
              dark && styles.darkFooter,
              { paddingBottom: insets.bottom + GAPS.md },
            ]}
          >
            {footer}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  dark: { backgroundColor: COLORS.stage },
  column: { flex: 1, width: '100%', maxWidth: SIZES.column, alignSelf: 'center' },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: GAPS.md,
    paddingHorizontal: GAPS.lg,
    paddingTop: GAPS.xs,
    paddingBottom: GAPS.lg,
  },
  footer: {
    gap: GAPS.sm,
    paddingHorizontal: GAPS.lg,
    paddingTop: GAPS.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
  darkFooter: { borderTopWidth: 0, backgroundColor: COLORS.clear },
});
