import { mdiSend } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton, Row, Text } from '@components/ui';
import { COLORS, CORNERS, GAPS, SIZES, TYPE } from '@theme';

// Enough to fill the tallest field, so that a long paste is not laid out twice.
const MEASURED_CHARACTERS = 600;
const LARGEST_SCALE = 1.6;

/** A field that grows with its text, and its Send button. `before` and `inside` are other buttons. */
export default function MessageField({
  label,
  placeholder,
  value,
  onChange,
  canSend,
  onSend,
  before,
  inside,
  ref,
}) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.row}>
      {before}
      <View style={styles.box}>
        <View style={styles.words}>
          {/* Unseen, it gives the field the height of its text. */}
          <Text
            aria-hidden
            color="clear"
            maxFontSizeMultiplier={LARGEST_SCALE}
            style={styles.ruler}
          >
            {`${value.slice(0, MEASURED_CHARACTERS)}\u200b`}
          </Text>
          <TextInput
            ref={ref}
            multiline
            aria-label={label}
            placeholder={placeholder}
            placeholderTextColor={COLORS.soft}
            cursorColor={COLORS.action}
            maxFontSizeMultiplier={LARGEST_SCALE}
            value={value}
            onChangeText={onChange}
            style={[StyleSheet.absoluteFill, styles.input]}
          />
        </View>
        {inside || <View style={styles.margin} />}
      </View>
      <IconButton
        icon={mdiSend}
        variant="main"
        label={t('chat.composer.send')}
        disabled={!canSend}
        onPress={onSend}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginVertical: -1,
    paddingLeft: GAPS.lg,
    borderRadius: CORNERS.xxl,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.card,
  },
  words: { flex: 1, minHeight: SIZES.target, maxHeight: 144, overflow: 'hidden' },
  margin: { width: GAPS.md },
  ruler: { paddingVertical: GAPS.md, opacity: 0 },
  input: {
    ...TYPE.body,
    paddingHorizontal: 0,
    paddingTop: GAPS.md,
    paddingBottom: GAPS.md,
    textAlignVertical: 'top',
    color: COLORS.text,
  },
});
