import { mdiAccountSearchOutline } from '@mdi/js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDoctors } from '@api/doctors';
import { itemsOf } from '@api/queryClient';
import PagedList from '@components/PagedList';
import { Button, Outcome, Screen, SearchField, Stack, Text, TopBar } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { useSettled } from '@hooks/useSettled';
import { GAPS } from '@theme';
import DoctorCard from './DoctorCard';
import FilterBar from './FilterBar';

const NO_FILTERS = { specialty: undefined, hospitalId: undefined, city: undefined };

const renderDoctor = ({ item }) => <DoctorCard doctor={item} />;

export default function DoctorsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  const list = useRef(null);
  const [typed, setTyped] = useState('');
  const settled = useSettled(typed.trim());
  const q = (typed && settled) || undefined;
  const { specialty, hospitalId, city } = route.params ?? NO_FILTERS;
  const filters = { specialty, hospitalId, city };
  const query = useDoctors({ q, ...filters }, { enabled: useIsFocused() });
  const count = itemsOf(query.data).length;
  const isNarrowed = Boolean(q || specialty || hospitalId || city);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [q, specialty, hospitalId, city]);

  function showAll() {
    setTyped('');
    navigation.setParams(NO_FILTERS);
  }

  return (
    <Screen scroll={false} head={<TopBar large title={t('doctors.title')} />}>
      <Stack style={styles.search}>
        <SearchField
          label={t(isLarge ? 'doctors.filter.search' : 'doctors.search')}
          value={typed}
          onChange={setTyped}
        />
      </Stack>
      <PagedList
        ref={list}
        query={query}
        renderItem={renderDoctor}
        keyboardDismissMode="on-drag"
        header={
          <Stack gap="xs">
            <FilterBar filters={filters} onChange={navigation.setParams} />
            {count > 0 && (
              <Text variant="note" color="soft" aria-live="polite">
                {query.isPlaceholderData
                  ? t('doctors.searching')
                  : t(query.hasNextPage ? 'doctors.countMore' : 'doctors.count', { count })}
              </Text>
            )}
          </Stack>
        }
        empty={
          <Outcome
            icon={mdiAccountSearchOutline}
            title={t('doctors.none.title')}
            hint={t(isNarrowed ? 'doctors.none.hint' : 'doctors.none.later')}
          >
            {isNarrowed && (
              <Button variant="tinted" label={t('doctors.none.showAll')} onPress={showAll} />
            )}
          </Outcome>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GAPS.lg, paddingBottom: GAPS.xs },
});
