import { mdiPill } from '@mdi/js';
import { runningTreatments } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrescriptions } from '@api/prescriptions';
import NotLoaded from '@components/NotLoaded';
import { ListRow, RowGroup, Text } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatLongDate } from '@i18n/format';

export default function Treatments({ dependantId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const query = usePrescriptions();
  if (!query.data) return <NotLoaded query={query} cards={1} />;

  const lines = runningTreatments(
    query.data.filter(one => one.dependantId === dependantId),
    now,
  );
  if (lines.length === 0)
    return (
      <Text variant="small" color="soft">
        {t('family.noTreatment')}
      </Text>
    );

  return (
    <RowGroup>
      {lines.map(({ prescriptionId, drugName, dosage, frequency, endsAt }, index) => (
        <ListRow
          key={index}
          square
          icon={mdiPill}
          tone="leaf"
          title={drugName}
          detail={`${dosage}, ${frequency}\n${t('family.until', { date: formatLongDate(endsAt, now) })}`}
          onPress={() => navigation.navigate('Prescription', { prescriptionId })}
        />
      ))}
    </RowGroup>
  );
}
