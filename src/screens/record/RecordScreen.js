import { mdiCardAccountDetailsOutline, mdiPill, mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecord } from '@api/record';
import AddDocumentSheet from '@components/AddDocumentSheet';
import Vignette from '@components/art/Vignette';
import { Button, Chip, Icon, Outcome, Row, Screen, Text, TopBar, Touchable } from '@components/ui';
import { usePeople } from '@hooks/usePeople';
import { useSettled } from '@hooks/useSettled';
import { CORNERS, GAPS, SIZES, TONES } from '@theme';
import PendingUploads from './PendingUploads';
import RecordFilters from './RecordFilters';
import Timeline from './Timeline';

const NO_FILTERS = { q: '' };

function Shortcut({ icon, tone, label, onPress }) {
  const { ink, ground } = TONES[tone];
  return (
    <Touchable style={[styles.shortcut, { backgroundColor: ground }]} onPress={onPress}>
      <Icon path={icon} size={20} color={ink} />
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export default function RecordScreen({ navigation }) {
  const { t } = useTranslation();
  const people = usePeople();
  const [chosen, setChosen] = useState(NO_FILTERS);
  const [isPicking, setPicking] = useState(false);
  // The person chosen may have been removed since.
  const filters = { ...chosen, person: people.find(({ value }) => value === chosen.person)?.value };
  const query = useRecord({ ...filters, q: useSettled(filters.q.trim()) });

  const header = (
    <>
      <Row gap="sm" wrap>
        <Shortcut
          icon={mdiCardAccountDetailsOutline}
          tone="sun"
          label={t('record.pages', { count: people.length })}
          onPress={() => navigation.navigate('Person', { person: filters.person })}
        />
        <Shortcut
          icon={mdiPill}
          tone="leaf"
          label={t('record.myPrescriptions')}
          onPress={() => navigation.navigate('Prescriptions')}
        />
      </Row>
      <PendingUploads />
      {(chosen !== NO_FILTERS || query.data?.pages[0].items.length > 0) && (
        <RecordFilters
          people={people}
          filters={filters}
          onChange={changes => setChosen({ ...filters, ...changes })}
        />
      )}
    </>
  );
  const empty = Object.values(filters).some(Boolean) ? (
    <Outcome picture={<Vignette of="search" />} title={t('record.nothingFound')}>
      <Button variant="tinted" label={t('record.showAll')} onPress={() => setChosen({ q: '' })} />
    </Outcome>
  ) : (
    <Outcome
      picture={<Vignette of="folder" />}
      title={t('record.empty')}
      hint={t('record.emptyHint')}
    />
  );
  const add = (
    <Chip selected icon={mdiPlus} label={t('record.upload')} onPress={() => setPicking(true)} />
  );

  return (
    <Screen scroll={false} head={<TopBar large title={t('record.title')} end={add} />}>
      <Timeline query={query} header={header} empty={empty} />
      <AddDocumentSheet
        open={isPicking}
        title={t('record.upload')}
        onClose={() => setPicking(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZES.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: GAPS.xs,
    borderRadius: CORNERS.md,
  },
  label: { flexShrink: 1 },
});
