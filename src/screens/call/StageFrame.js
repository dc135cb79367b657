import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '@components/ui';
import { COLORS, CORNERS, GAPS, SIZES } from '@theme';
import CallStatusBar from './CallStatusBar';

/** A dark card that stays readable over any picture. */
export const Tray = ({ style, ...props }) => <Stack style={[styles.tray, style]} {...props} />;

/** A `head` above a `picture`, which its children and its `foot` lie over. */
export default function StageFrame({ head, picture, foot, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.stage, { paddingTop: top }]}>
      <CallStatusBar />
      {head}
      <Stack grow>
        {picture}
        <Stack grow style={styles.middle}>
          {children}
        </Stack>
        <Stack gap="sm" style={[styles.foot, { paddingBottom: bottom + GAPS.md }]}>
          {foot}
        </Stack>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: COLORS.stage },
  middle: { margin: GAPS.md, marginBottom: GAPS.sm },
  foot: { width: '100%', maxWidth: SIZES.column, alignSelf: 'center', paddingHorizontal: GAPS.md },
  tray: {
    padding: GAPS.md,
    overflow: 'hidden',
    borderRadius: CORNERS.xxl,
    borderWidth: 1,
    borderColor: COLORS.glass,
    backgroundColor: COLORS.tray,
  },
});
