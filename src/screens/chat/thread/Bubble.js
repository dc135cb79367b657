import { StyleSheet, View } from 'react-native';
import { useLargeText } from '@hooks/useLargeText';
import { COLORS, CORNERS, GAPS } from '@theme';

/** A bubble on its side of the thread, and what lies `below` it. `look` may be 'refused' or 'empty'. */
export default function Bubble({ isMine, look, width, below, ref, children }) {
  const isLarge = useLargeText();
  return (
    <View testID="message" style={[styles.row, isMine && styles.rowOfMine]}>
      <View
        ref={ref}
        style={[
          styles.bubble,
          isLarge && styles.wide,
          isMine ? styles.mine : styles.theirs,
          LOOKS[look],
          { width },
        ]}
      >
        {children}
      </View>
      {below}
    </View>
  );
}

const LOOKS = {
  refused: { borderColor: COLORS.danger, backgroundColor: COLORS.dangerWash },
  empty: { borderStyle: 'dashed', borderColor: COLORS.outline, backgroundColor: COLORS.clear },
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: GAPS.xs },
  rowOfMine: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    overflow: 'hidden',
    padding: 3,
    borderRadius: CORNERS.lg,
    borderWidth: 1,
  },
  wide: { maxWidth: '96%' },
  mine: {
    borderBottomRightRadius: GAPS.xs,
    borderColor: COLORS.action,
    backgroundColor: COLORS.action,
  },
  theirs: {
    borderBottomLeftRadius: GAPS.xs,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
});
