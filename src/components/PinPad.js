import { mdiBackspaceOutline } from '@mdi/js';
import { PIN_LENGTH } from '@nogoya/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buzz } from '@device/haptics';
import { COLORS, CORNERS, GAPS } from '@theme';
import { IconButton, Row, Stack, Text, Touchable } from './ui';

const ROWS = ['123', '456', '789'];

/** Takes four digits, hands them to `onComplete` and starts again. `corner` sits left of the 0. */
export default function PinPad({ problem, corner, busy, onComplete }) {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');

  function press(digit) {
    buzz.tap();
    const isComplete = pin.length + 1 === PIN_LENGTH;
    setPin(isComplete ? '' : pin + digit);
    if (isComplete) onComplete(pin + digit);
  }

  const keyOf = digit => (
    <Touchable
      key={digit}
      disabled={busy}
      onPress={() => press(digit)}
      style={[styles.place, styles.key]}
    >
      <Text variant="title">{digit}</Text>
    </Touchable>
  );

  return (
    <Stack gap="sm" center>
      <Row
        gap="lg"
        accessible
        role="img"
        aria-label={t('lock.typed', { typed: pin.length })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, (busy || index < pin.length) && styles.filled]} />
        ))}
      </Row>
      <Text variant="note" color={busy ? 'soft' : 'danger'} center aria-live="polite">
        {busy ? t('lock.checking') : (problem ?? ' ')}
      </Text>
      {ROWS.map(digits => (
        <Row key={digits}>{[...digits].map(keyOf)}</Row>
      ))}
      <Row>
        <View style={styles.place}>{corner}</View>
        {keyOf('0')}
        <View style={styles.place}>
          <IconButton
            icon={mdiBackspaceOutline}
            label={t('lock.erase')}
            onPress={() => setPin(pin.slice(0, -1))}
          />
        </View>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  dots: { paddingVertical: GAPS.sm },
  dot: {
    width: 16,
    height: 16,
    borderRadius: CORNERS.pill,
    borderWidth: 2,
    borderColor: COLORS.action,
  },
  filled: { backgroundColor: COLORS.action },
  place: { width: 84, height: 60, alignItems: 'center', justifyContent: 'center' },
  key: {
    borderRadius: CORNERS.xl,
    borderWidth: 1,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
});
