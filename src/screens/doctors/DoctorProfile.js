import { mdiCheckDecagram, mdiMapMarkerOutline, mdiTranslate } from '@mdi/js';
import { searchKey } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Portrait from '@components/Portrait';
import { Badge, Icon, Row, Stack, Text } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { formatDoctor, formatSpecialty } from '@i18n/format';
import { GAPS } from '@theme';

function Detail({ icon, text }) {
  return (
    <Row gap="xs" style={styles.detail}>
      <Icon path={icon} size={16} color="soft" />
      <Text variant="note" color="soft" style={styles.words}>
        {text}
      </Text>
    </Row>
  );
}

export default function DoctorProfile({ doctor }) {
  const { t } = useTranslation();
  const languages = doctor.languages
    .map(name => t(`doctors.language.${searchKey(name)}`, { defaultValue: '' }) || name)
    .join(', ');

  return (
    <>
      <Row>
        {!useLargeText() && <Portrait doctor={doctor} size={72} />}
        <Stack grow style={styles.identity}>
          <Text variant="heading" role="heading">
            {formatDoctor(doctor)}
          </Text>
          <Text variant="small" color="soft">
            {`${formatSpecialty(doctor.specialty)} · ${doctor.hospitalName}`}
          </Text>
          <Badge
            tone="good"
            icon={mdiCheckDecagram}
            label={t('doctors.licence', { number: doctor.licenceNo })}
            style={styles.licence}
          />
        </Stack>
      </Row>
      {doctor.bio ? <Text variant="small">{doctor.bio}</Text> : null}
      <Row wrap style={styles.details}>
        <Detail icon={mdiMapMarkerOutline} text={doctor.city} />
        {languages ? <Detail icon={mdiTranslate} text={languages} /> : null}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { gap: 2 },
  licence: { alignSelf: 'flex-start', marginTop: 2 },
  details: { rowGap: GAPS.xs },
  detail: { maxWidth: '100%' },
  words: { flexShrink: 1 },
});
