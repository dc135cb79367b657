import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrescriptions } from '@api/prescriptions';
import Vignette from '@components/art/Vignette';
import PagedList from '@components/PagedList';
import { Outcome, Screen, TopBar } from '@components/ui';
import PrescriptionCard from './PrescriptionCard';

const drawCard = ({ item }) => <PrescriptionCard prescription={item} />;

export default function PrescriptionsScreen() {
  const { t } = useTranslation();
  const query = usePrescriptions();
  const data = useMemo(() => query.data && { pages: [{ items: query.data }] }, [query.data]);

  return (
    <Screen scroll={false} head={<TopBar title={t('prescriptions.title')} />}>
      <PagedList
        query={{ ...query, data }}
        renderItem={drawCard}
        empty={
          <Outcome
            picture={<Vignette of="prescription" />}
            title={t('prescriptions.empty')}
            hint={t('prescriptions.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
