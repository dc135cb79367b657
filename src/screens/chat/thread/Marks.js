import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Row, Text } from '@components/ui';
import { formatDay } from '@i18n/format';
import { COLORS, GAPS } from '@theme';

export const DayMark = ({ day, today }) => (
  <Badge tone="neutral" label={formatDay(day, new Date(today))} style={styles.day} />
);

export function UnreadMark() {
  const { t } = useTranslation();
  return (
    <Row style={styles.unread}>
      <View style={styles.line} />
      <Text variant="captionStrong" color="action">
        {t('chat.firstUnread')}
      </Text>
      <View style={styles.line} />
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'center', marginVertical: GAPS.sm },
  unread: { paddingVertical: GAPS.sm },
  line: { flex: 1, height: 1, backgroundColor: COLORS.accent },
});
