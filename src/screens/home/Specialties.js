import { mdiBabyFaceOutline, mdiHumanPregnant, mdiStethoscope } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconDisc, Stack, Text } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { GAPS } from '@theme';

const SHORTCUTS = [
  { key: 'general', specialty: 'Médecine générale', icon: mdiStethoscope },
  { key: 'children', specialty: 'Pédiatrie', icon: mdiBabyFaceOutline },
  { key: 'women', specialty: 'Gynécologie', icon: mdiHumanPregnant },
];

export default function Specialties() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLarge = useLargeText();

  return (
    <>
      <Text variant="strong" role="heading">
        {t('home.specialties.title')}
      </Text>
      <Stack gap="sm" style={!isLarge && styles.row}>
        {SHORTCUTS.map(({ key, specialty, icon }) => (
          <Card
            key={key}
            onPress={() => navigation.navigate('Doctors', { specialty })}
            style={[styles.tile, !isLarge && styles.third]}
          >
            <IconDisc icon={icon} size={44} />
            <Text variant="captionStrong" center>
              {t(`home.specialties.${key}`)}
            </Text>
          </Card>
        ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    gap: GAPS.sm,
    paddingHorizontal: GAPS.xs,
    paddingVertical: GAPS.md,
  },
  third: { flex: 1 },
});
