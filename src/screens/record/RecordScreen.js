import { mdiMagnify, mdiPill, mdiPlus } from '@mdi/js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePrescriptions } from '@api/prescriptions';
import { itemsOf } from '@api/queryClient';
import { useRecord } from '@api/record';
import AddDocumentSheet from '@components/AddDocumentSheet';
import Vignette from '@components/art/Vignette';
import PagedList from '@components/PagedList';
import {
  Button,
  Chip,
  ListRow,
  Outcome,
  RowGroup,
  Screen,
  TopBar,
  usePagePadding,
} from '@components/ui';
import { useSettled } from '@hooks/useSettled';
import PendingUploads from './PendingUploads';
import RecordEntry from './RecordEntry';
import RecordFilters from './RecordFilters';

const NO_FILTERS = { q: '' };

const isOtherMonth = (entry, other) => entry.at.slice(0, 7) !== other?.at.slice(0, 7);

export default function RecordScreen({ navigation }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isPicking, setPicking] = useState(false);
  const query = useRecord({ ...filters, q: useSettled(filters.q.trim()) });
  const entries = useMemo(() => itemsOf(query.data), [query.data]);
  const prescriptionCount = usePrescriptions().data?.length;
  const isFiltered = Object.values(filters).some(Boolean);

  const header = (
    <>
      <RowGroup>
        <ListRow
          icon={mdiPill}
          title={t('record.myPrescriptions')}
          detail={
            prescriptionCount ? t('record.prescriptionsSaved', { count: prescriptionCount }) : null
          }
          onPress={() => navigation.navigate('Prescriptions')}
        />
      </RowGroup>
      <PendingUploads />
      {(filters !== NO_FILTERS || entries.length > 0) && (
        <RecordFilters
          filters={filters}
          onChange={changes => setFilters({ ...filters, ...changes })}
        />
      )}
    </>
  );
  const empty = isFiltered ? (
    <Outcome icon={mdiMagnify} title={t('record.nothingFound')}>
      <Button variant="tinted" label={t('record.showAll')} onPress={() => setFilters({ q: '' })} />
    </Outcome>
  ) : (
    <Outcome
      picture={<Vignette of="folder" />}
      title={t('record.empty')}
      hint={t('record.emptyHint')}
    />
  );

  return (
    <Screen
      scroll={false}
      head={
        <TopBar
          large
          title={t('record.title')}
          end={
            <Chip
              selected
              icon={mdiPlus}
              label={t('record.upload')}
              onPress={() => setPicking(true)}
            />
          }
        />
      }
    >
      <PagedList
        query={query}
        header={header}
        empty={empty}
        contentContainerStyle={[usePagePadding(), styles.joined]}
        renderItem={({ item, index }) => (
          <RecordEntry
            entry={item}
            opensMonth={isOtherMonth(item, entries[index - 1])}
            closesMonth={isOtherMonth(item, entries[index + 1])}
          />
        )}
      />
      <AddDocumentSheet
        open={isPicking}
        title={t('record.upload')}
        onClose={() => setPicking(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  joined: { gap: 0 },
});
