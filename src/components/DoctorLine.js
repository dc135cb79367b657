import { useLargeText } from '@hooks/useLargeText';
import { formatDoctor, formatSpecialty } from '@i18n/format';
import Portrait from './Portrait';
import { Row, Stack, Text } from './ui';

/** A doctor, `{ fullName, specialty, hospitalName }`. `detail` replaces the second line. */
export default function DoctorLine({ doctor, detail, dark }) {
  const isLarge = useLargeText();
  return (
    <Row>
      {!isLarge && <Portrait doctor={doctor} />}
      <Stack grow>
        <Text variant="strong" color={dark ? 'inverse' : 'text'}>
          {formatDoctor(doctor)}
        </Text>
        <Text variant="small" color={dark ? 'mist' : 'soft'}>
          {detail ?? `${formatSpecialty(doctor.specialty)} · ${doctor.hospitalName}`}
        </Text>
      </Stack>
    </Row>
  );
}
