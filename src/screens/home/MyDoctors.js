import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSuggestedDoctors } from '@api/doctors';
import { itemsOf } from '@api/queryClient';
import { useThreads } from '@api/threads';
import Portrait from '@components/Portrait';
import { Card, ChipStrip, Stack, Text } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { formatDoctor, formatSpecialty } from '@i18n/format';
import { GAPS, toneOfSpecialty, TONES } from '@theme';
import NextSlot from '../doctors/NextSlot';

function SeenDoctor({ doctor }) {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('Doctor', { doctorId: doctor.id })}
      style={styles.card}
    >
      {!useLargeText() && <Portrait doctor={doctor} size={64} />}
      <Stack style={styles.words}>
        <Text variant="smallStrong">{formatDoctor(doctor)}</Text>
        <Text variant="label" color={TONES[toneOfSpecialty(doctor.specialty)].ink}>
          {formatSpecialty(doctor.specialty)}
        </Text>
        <NextSlot at={doctor.nextSlotAt} />
      </Stack>
    </Card>
  );
}

export default function MyDoctors() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const hasConsulted = itemsOf(useThreads().data).some(({ status }) => status === 'completed');
  const seen = useSuggestedDoctors({ enabled: isFocused && hasConsulted }).data?.seen;
  if (!seen?.length) return null;

  return (
    <Stack gap="sm">
      <Text variant="strong" role="heading">
        {t('home.myDoctors')}
      </Text>
      <ChipStrip>
        {seen.map(doctor => (
          <SeenDoctor key={doctor.id} doctor={doctor} />
        ))}
      </ChipStrip>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: GAPS.md },
  words: { maxWidth: 250, alignItems: 'flex-start', gap: 2 },
});
