import { mdiClockOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { Badge, Row, Stack, Text, Touchable } from '@components/ui';
import { COLORS, CORNERS, GAPS } from '@theme';

/** The dark card of a consultation that is soon: a `summary` that opens it, then what to do. */
export default function Spotlight({ title, badge, summary, onPress, children }) {
  return (
    <Stack gap="md" style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        <Row spread>
          <Text variant="small" color="mist" style={styles.words}>
            {title}
          </Text>
          <Badge tone="onDark" icon={mdiClockOutline} label={badge} />
        </Row>
        {summary}
      </Touchable>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAPS.lg, borderRadius: CORNERS.xl, backgroundColor: COLORS.deep },
  summary: { gap: GAPS.md },
  words: { flexShrink: 1 },
});
