import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { COLORS, CORNERS, GAPS } from '@theme';
import Card from './Card';
import { Row, Stack } from './Stack';

const BREATH_MS = 800;

/** Grey cards that hold the place of what is loading. */
export default function Skeleton({ cards = 3 }) {
  const { t } = useTranslation();
  const isStill = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isStill) return undefined;
    const fade = toValue =>
      Animated.timing(opacity, { toValue, duration: BREATH_MS, useNativeDriver: true });
    const breathing = Animated.loop(Animated.sequence([fade(0.5), fade(1)]));
    breathing.start();
    return () => breathing.stop();
  }, [isStill, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={styles.disc} />
            <Stack gap="sm" grow>
              <View style={[styles.bar, styles.short]} />
              <View style={styles.bar} />
            </Stack>
          </Row>
          <View style={styles.bar} />
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAPS.md },
  disc: { width: 48, height: 48, borderRadius: CORNERS.pill, backgroundColor: COLORS.line },
  bar: { height: 14, borderRadius: CORNERS.sm, backgroundColor: COLORS.line },
  short: { width: '60%' },
});
