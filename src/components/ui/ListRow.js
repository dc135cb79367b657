import { mdiChevronRight } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '@hooks/useLargeText';
import { GAPS, SIZES } from '@theme';
import Icon from './Icon';
import IconDisc from './IconDisc';
import { Stack } from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** An icon or a `picture`, a title and a detail. One that can be tapped ends in a chevron, unless given an `end` or null. */
export default function ListRow({
  icon,
  picture,
  tone,
  square,
  compact,
  title,
  detail,
  end,
  children,
  ...props
}) {
  const Surface = props.onPress ? Touchable : View;
  const isLarge = useLargeText();
  const isDark = tone === 'onDark';

  return (
    <Surface style={[styles.row, compact && styles.compact]} {...props}>
      {icon && !isLarge && <IconDisc icon={icon} tone={tone} square={square} />}
      {!isLarge && picture}
      <Stack grow style={styles.words}>
        <Text variant="smallStrong" color={isDark ? 'inverse' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="note" color={isDark ? 'stageSoft' : 'soft'}>
            {detail}
          </Text>
        ) : null}
        {children}
        {isLarge && end && <View style={styles.below}>{end}</View>}
      </Stack>
      {!isLarge && end}
      {props.onPress && !end && end !== null && <Icon path={mdiChevronRight} color="soft" />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.md,
    paddingVertical: GAPS.md,
  },
  compact: { minHeight: SIZES.target, paddingVertical: GAPS.sm },
  words: { gap: 1 },
  below: { alignItems: 'flex-start', marginTop: GAPS.xs },
});
