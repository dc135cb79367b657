import { mdiPill } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrescriptions } from '@api/prescriptions';
import { ListRow, RowGroup } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatDoctor, formatShortDate } from '@i18n/format';

export default function LatestPrescription() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const latest = usePrescriptions().data?.[0];
  if (!latest) return null;

  const { id, revokedAt, issuedAt, dependantId, person, doctor } = latest;
  const whose = dependantId ? t('home.next.for', { name: person.fullName }) : formatDoctor(doctor);
  return (
    <RowGroup>
      <ListRow
        square
        icon={mdiPill}
        tone={revokedAt ? 'danger' : 'leaf'}
        title={t('home.latestPrescription')}
        detail={
          revokedAt
            ? t('prescriptions.state.revoked')
            : `${whose} · ${formatShortDate(issuedAt, now)}`
        }
        onPress={() => navigation.navigate('Prescription', { prescriptionId: id })}
      />
    </RowGroup>
  );
}
