import { readSignInCode, SIGN_IN_CODE_LENGTH } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS, CORNERS } from '@theme';
import { Row, Text } from './ui';

/** Six boxes drawn over one real input, so that pasting, SMS autofill and screen readers all work. */
export default function CodeBoxes({ value, isWrong, onChange, onComplete, onUnreadable }) {
  const { t } = useTranslation();

  function read(typed) {
    let code;
    try {
      code = readSignInCode(typed);
    } catch (refusal) {
      const digits = typed.replace(/\D/g, '');
      return digits.length < SIGN_IN_CODE_LENGTH ? onChange(digits) : onUnreadable(refusal);
    }
    onChange(code);
    onComplete(code);
  }

  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === value.length && styles.next, isWrong && styles.wrong]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.code.label')}
        value={value}
        onChangeText={read}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.md,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.card,
  },
  next: { borderWidth: 2, borderColor: COLORS.action },
  wrong: { borderColor: COLORS.danger },
  // iOS sends no touches to a view that is fully transparent.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: COLORS.card },
});
