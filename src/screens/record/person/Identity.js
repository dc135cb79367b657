import { mdiAlertOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import PersonAvatar from '@components/PersonAvatar';
import { Card, Notice, Row, Stack, Text } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { useNow } from '@hooks/useNow';
import { formatAge, formatDate, formatSex, formatShortDate, formatWeight } from '@i18n/format';
import { COLORS, CORNERS, GAPS } from '@theme';

function Measure({ label, value, note }) {
  return (
    <Stack accessible style={styles.measure}>
      <Text variant="label" color="soft">
        {label}
      </Text>
      <Text variant="figure">{value}</Text>
      <Text variant="caption" color="soft">
        {note}
      </Text>
    </Stack>
  );
}

/** What a nurse asks first. */
export default function Identity({ person }) {
  const { t } = useTranslation();
  const now = useNow();
  const isLarge = useLargeText();
  const { fullName, birthDate, weightKg, weighedOn, notes } = person;

  return (
    <Card>
      <Row>
        {!isLarge && <PersonAvatar person={person} size={56} />}
        <Stack grow>
          <Text variant="figure" role="heading">
            {fullName}
          </Text>
          <Text variant="small" color="soft">
            {formatSex(person, now)}
          </Text>
        </Stack>
      </Row>
      <Row gap="sm" wrap style={styles.measures}>
        <Measure
          label={t('family.age')}
          value={formatAge(birthDate, now)}
          note={formatDate(birthDate)}
        />
        <Measure
          label={t('family.weight')}
          value={weightKg ? formatWeight(weightKg) : '—'}
          note={
            weightKg
              ? t('common.person.weighedOn', { date: formatShortDate(weighedOn, now) })
              : t('family.noWeight')
          }
        />
      </Row>
      {notes ? (
        <Notice tone="danger" icon={mdiAlertOutline} title={t('family.allergies')}>
          <Text variant="strong" color="danger" selectable>
            {notes}
          </Text>
        </Notice>
      ) : (
        <Notice text={t('family.noAllergies')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  measures: { alignItems: 'stretch' },
  measure: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    padding: GAPS.md,
    borderRadius: CORNERS.md,
    backgroundColor: COLORS.page,
  },
});
