import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { renewSearch, useDoctors } from '@api/doctors';
import { itemsOf } from '@api/queryClient';
import Vignette from '@components/art/Vignette';
import PagedList from '@components/PagedList';
import { Button, Screen, SearchField, Stack, Text, TopBar } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { useSettled } from '@hooks/useSettled';
import { GAPS } from '@theme';
import DoctorCard from './DoctorCard';
import FilterBar from './FilterBar';
import FirstFree from './FirstFree';

const renderDoctor = ({ item }) => <DoctorCard doctor={item} />;

function Nobody({ onShowAll }) {
  const { t } = useTranslation();
  return (
    <Stack gap="md">
      <Stack gap="xs" center>
        {!onShowAll && <Vignette of="search" />}
        <Text variant="heading" role="heading" center>
          {t('doctors.none.title')}
        </Text>
        <Text variant="small" color="soft" center>
          {t(onShowAll ? 'doctors.none.hint' : 'doctors.none.later')}
        </Text>
      </Stack>
      <FirstFree />
      {onShowAll && (
        <Button variant="tinted" label={t('doctors.none.showAll')} onPress={onShowAll} />
      )}
    </Stack>
  );
}

/** Opened with params, even empty ones, it starts a new search with them as its filters. */
export default function DoctorsScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  const list = useRef(null);
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState(params ?? {});
  const [shortcut, setShortcut] = useState(params);
  const settled = useSettled(typed.trim());
  const q = (typed && settled) || undefined;
  // Asked and not watched, so that leaving the tab does not draw it again.
  const query = useDoctors({ q, ...filters }, { enabled: () => navigation.isFocused() });
  useFocusEffect(renewSearch);
  const count = itemsOf(query.data).length;
  const isNarrowed = Boolean(q) || Object.values(filters).some(Boolean);

  function startAnew(chosen) {
    setTyped('');
    setFilters(chosen);
  }

  if (params && params !== shortcut) {
    setShortcut(params);
    startAnew(params);
  }

  useEffect(() => {
    const shown = list.current;
    return () => shown.scrollToOffset({ offset: 0, animated: false });
  }, [q, filters]);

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
        // Each card that is drawn fetches a portrait, so few are drawn ahead.
        initialNumToRender={4}
        windowSize={3}
        header={
          <Stack style={styles.header}>
            <FilterBar filters={filters} onChange={setFilters} />
            {count > 0 && isNarrowed && (
              <Text variant="note" color="soft" aria-live="polite">
                {query.isPlaceholderData
                  ? t('doctors.searching')
                  : t(query.hasNextPage ? 'doctors.countMore' : 'doctors.count', { count })}
              </Text>
            )}
          </Stack>
        }
        empty={<Nobody onShowAll={isNarrowed ? () => startAnew({}) : null} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GAPS.lg, paddingBottom: GAPS.xs },
  header: { marginBottom: -GAPS.xs },
});
