import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { COLORS, CORNERS, GAPS, SIZES, TYPE } from '@theme';
import Labelled from './Labelled';
import { Row } from './Stack';

/** A text input. `before` and `after` sit inside its outline; other props go to the TextInput. */
export default function Field({
  label,
  hint,
  error,
  before,
  after,
  onChange,
  onBlur,
  isShort,
  style,
  ...props
}) {
  const [isFocused, setFocused] = useState(false);

  return (
    <Labelled label={label} hint={hint} error={error} style={style}>
      <Row gap="sm" style={[styles.box, isFocused && styles.focused, error && styles.wrong]}>
        {before}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={COLORS.soft}
          cursorColor={COLORS.action}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            isShort && styles.short,
            props.readOnly && styles.readOnly,
          ]}
          {...props}
        />
        {after}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZES.control,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderRadius: CORNERS.md,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.card,
  },
  focused: {
    borderWidth: 2,
    paddingHorizontal: 13,
    paddingVertical: 0,
    borderColor: COLORS.action,
  },
  wrong: { borderColor: COLORS.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.target,
    padding: 0,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: COLORS.text,
  },
  multiline: { minHeight: 88, paddingVertical: GAPS.md, textAlignVertical: 'top' },
  short: { minHeight: SIZES.target },
  readOnly: { color: COLORS.soft },
});
