import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FilePicture from '@components/FilePicture';
import { Stack, Text, Touchable } from '@components/ui';
import { COLORS, CORNERS, GAPS, SIZES } from '@theme';
import { gistOf } from '../gist';

/** The message that a reply answers, in its bubble or above the field. */
export default function Quote({ quoted, doctorName, isFilled, waits, onPress, style }) {
  const { t } = useTranslation();
  const Surface = onPress ? Touchable : View;
  return (
    <Surface onPress={onPress} style={[styles.quote, isFilled && styles.filled, style]}>
      <Stack style={styles.words}>
        <Text variant="captionStrong" color={isFilled ? 'inverse' : 'deep'} numberOfLines={1}>
          {quoted.senderRole === 'doctor' ? doctorName : t('chat.from.patient')}
        </Text>
        <Text variant="note" color={isFilled ? 'inverse' : 'text'} numberOfLines={onPress ? 2 : 1}>
          {gistOf(quoted)}
        </Text>
      </Stack>
      {quoted.attachment && (
        <FilePicture file={quoted.attachment} size={36} waits={waits} style={styles.picture} />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  quote: {
    minHeight: SIZES.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.sm,
    paddingHorizontal: GAPS.sm,
    paddingVertical: GAPS.xs,
    borderRadius: CORNERS.md,
    backgroundColor: COLORS.tint,
  },
  filled: { backgroundColor: COLORS.deep },
  words: { flexGrow: 1, flexShrink: 1 },
  picture: { borderRadius: CORNERS.sm },
});
