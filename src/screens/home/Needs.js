import {
  mdiBabyFaceOutline,
  mdiHandBackRightOutline,
  mdiHeartPulse,
  mdiHumanPregnant,
  mdiStethoscope,
  mdiWaterOutline,
} from '@mdi/js';
import { GENERAL_PRACTICE } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconDisc, Stack, Text } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { GAPS, toneOfSpecialty } from '@theme';

const NEEDS = [
  { key: 'child', specialty: 'Pédiatrie', icon: mdiBabyFaceOutline },
  { key: 'pregnancy', specialty: 'Gynécologie', icon: mdiHumanPregnant },
  { key: 'pressure', specialty: 'Cardiologie', icon: mdiHeartPulse },
  { key: 'skin', specialty: 'Dermatologie', icon: mdiHandBackRightOutline },
  { key: 'diabetes', specialty: 'Diabétologie', icon: mdiWaterOutline },
  { key: 'unsure', specialty: GENERAL_PRACTICE, icon: mdiStethoscope },
];

export default memo(function Needs() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLarge = useLargeText();

  return (
    <Stack gap="sm">
      <Text variant="strong" role="heading">
        {t('home.needs.title')}
      </Text>
      <Stack gap="sm" style={!isLarge && styles.grid}>
        {NEEDS.map(({ key, specialty, icon }) => (
          <Card
            key={key}
            onPress={() => navigation.navigate('Doctors', { specialty })}
            style={isLarge ? styles.line : styles.tile}
          >
            <IconDisc square icon={icon} tone={toneOfSpecialty(specialty)} />
            <Text variant="captionStrong" center={!isLarge} grow={isLarge}>
              {t(`home.needs.${key}`)}
            </Text>
          </Card>
        ))}
      </Stack>
    </Stack>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: 10,
  },
  line: { flexDirection: 'row', alignItems: 'center', padding: GAPS.md },
});
