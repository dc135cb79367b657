import { mdiAlertCircleOutline, mdiPhone } from '@mdi/js';
import { EMERGENCY_NUMBER } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeepClear } from '@hooks/useKeepClear';
import { useLargeText } from '@hooks/useLargeText';
import { callNumber } from '@services/navigation/phoneCall';
import { COLORS, CORNERS, GAPS } from '@theme';
import { Icon, Row, Stack, Text, Touchable } from './ui';

/** One tap dials the SAMU, with or without data. */
export default function EmergencyBanner() {
  const { t } = useTranslation();
  const isLarge = useLargeText();

  return (
    <Touchable
      ref={useKeepClear()}
      label={t('common.emergency.call')}
      onPress={() => callNumber(EMERGENCY_NUMBER)}
      style={styles.banner}
    >
      {!isLarge && <Icon path={mdiAlertCircleOutline} size={20} color="danger" />}
      <Stack style={styles.words}>
        <Text variant="label" color="danger">
          {t('common.emergency.title')}
        </Text>
        <Text variant="note" color="danger">
          {t('common.emergency.action')}
        </Text>
      </Stack>
      <Row gap="xs" style={styles.number}>
        <Icon path={mdiPhone} size={16} color="inverse" />
        <Text variant="smallStrong" color="inverse">
          {EMERGENCY_NUMBER}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GAPS.md,
    paddingVertical: 10,
    borderRadius: CORNERS.md,
    backgroundColor: COLORS.dangerWash,
  },
  words: { flexGrow: 1 },
  number: {
    paddingHorizontal: GAPS.md,
    paddingVertical: 6,
    borderRadius: CORNERS.pill,
    backgroundColor: COLORS.danger,
  },
});
