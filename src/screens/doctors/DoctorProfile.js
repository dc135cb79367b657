import { mdiCheckDecagram, mdiTranslate } from '@mdi/js';
import { searchKey } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Portrait from '@components/Portrait';
import { Icon, Row, Stack, Text } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { formatDoctor, formatSpecialty } from '@i18n/format';
import { COLORS, CORNERS, GAPS, toneOfSpecialty, TONES } from '@theme';
import { formatLanguages, formatPlace } from './words';

const PORTRAIT = 88;
const FRAME = 4;

/** The top of a doctor's page, which carries on the colour of the screen's head. */
export default function DoctorProfile({ doctor }) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  const { specialty, licenceNo, bio, languages } = doctor;
  const { ink, ground } = TONES[toneOfSpecialty(specialty)];
  const caresFor = t(`doctors.caresFor.${searchKey(specialty)}`, { defaultValue: '' });

  return (
    <>
      <Stack gap="md" style={[styles.band, !isLarge && styles.row, { backgroundColor: ground }]}>
        <View style={styles.frame}>
          <Portrait doctor={doctor} size={PORTRAIT} />
        </View>
        <Stack grow={!isLarge} style={styles.identity}>
          <Text variant="heading" role="heading">
            {formatDoctor(doctor)}
          </Text>
          <Text variant="smallStrong" color={ink}>
            {[formatSpecialty(specialty), caresFor].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="small">{formatPlace(doctor)}</Text>
          <Row gap="xs">
            <Icon path={mdiCheckDecagram} size={16} color={ink} />
            <Text variant="caption" grow>
              {t('doctors.licence', { number: licenceNo })}
            </Text>
          </Row>
        </Stack>
      </Stack>
      <Stack gap="xs">
        {bio ? <Text variant="small">{bio}</Text> : null}
        {languages.length > 0 && (
          <Row gap="xs">
            <Icon path={mdiTranslate} size={16} color="soft" />
            <Text variant="small" color="soft" grow>
              {formatLanguages(doctor)}
            </Text>
          </Row>
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  band: {
    marginTop: -GAPS.xs,
    marginHorizontal: -GAPS.lg,
    paddingHorizontal: GAPS.lg,
    paddingBottom: GAPS.lg,
    borderBottomLeftRadius: CORNERS.xxl,
    borderBottomRightRadius: CORNERS.xxl,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  frame: {
    alignSelf: 'flex-start',
    padding: FRAME,
    borderRadius: PORTRAIT * 0.3 + FRAME,
    backgroundColor: COLORS.card,
  },
  identity: { gap: 2 },
});
