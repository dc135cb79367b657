import { mdiChevronRight } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { GAPS, SIZES } from '@theme';

export const joined = parts => parts.filter(Boolean).join(' · ');

/** What opens one thing of the record: a card's own head, or a smaller line for one of its parts. */
export default function Line({
  isHead,
  picture,
  title,
  details,
  mostLines,
  tone = 'soft',
  onPress,
}) {
  const isLarge = useLargeText();
  return (
    <Touchable style={styles.line} onPress={onPress}>
      {!isLarge && picture}
      <View style={styles.words}>
        <Text variant={isHead ? 'strong' : 'smallStrong'} numberOfLines={isLarge ? 6 : 3}>
          {title}
        </Text>
        <Text variant="note" color={tone} numberOfLines={mostLines}>
          {details.filter(Boolean).join('\n')}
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
