import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Portrait from '@components/Portrait';
import { Amount, Card, Row, Stack, Text } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { formatDoctor, formatSpecialty } from '@i18n/format';
import { toneOfSpecialty, TONES } from '@theme';
import NextSlot from './NextSlot';
import { formatLanguages, formatPlace } from './words';

export default memo(function DoctorCard({ doctor }) {
  // Its words follow a change of language.
  useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Doctor', { doctorId: doctor.id })}>
      <Row>
        {!useLargeText() && <Portrait doctor={doctor} size={68} />}
        <Stack grow>
          <Text variant="strong">{formatDoctor(doctor)}</Text>
          <Text variant="smallStrong" color={TONES[toneOfSpecialty(doctor.specialty)].ink}>
            {formatSpecialty(doctor.specialty)}
          </Text>
          <Text variant="note" color="soft">
            {[formatPlace(doctor), formatLanguages(doctor)].filter(Boolean).join('\n')}
          </Text>
        </Stack>
      </Row>
      <Row spread gap="sm">
        <NextSlot at={doctor.nextSlotAt} />
        <Amount xof={doctor.feeXof} />
      </Row>
    </Card>
  );
});
