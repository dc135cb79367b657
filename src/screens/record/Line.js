import { mdiChevronRight } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { GAPS, SIZES } from '@theme';

export const joined = parts => parts.filter(Boolean).join(' · ');

/** Opens a card's entry or one of its parts. It `cuts` short a 'title' or a 'detail' that is prose. */
export default function Line({ isHead, picture, title, detail, cuts, tone = 'soft', onPress }) {
  const isLarge = useLargeText();
  const linesOf = part => (part === cuts ? (isLarge ? 4 : 2) : undefined);
  return (
    <Touchable style={styles.line} onPress={onPress}>
      {!isLarge && picture}
      <View style={styles.words}>
        <Text variant={isHead ? 'strong' : 'smallStrong'} numberOfLines={linesOf('title')}>
          {title}
        </Text>
        <Text variant="note" color={tone} numberOfLines={linesOf('detail')}>
          {detail}
        </Text>
      </View>
      {isHead && <Icon path={mdiChevronRight} color="soft" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: SIZES.target, flexDirection: 'row', alignItems: 'center', gap: GAPS.md },
  words: { flex: 1, gap: 1 },
});
