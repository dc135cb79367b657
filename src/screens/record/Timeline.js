import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { itemsOf } from '@api/queryClient';
import PagedList from '@components/PagedList';
import { Card, Text } from '@components/ui';
import { formatMonth, formatShortDate } from '@i18n/format';
import { GAPS } from '@theme';
import PartLine from './PartLine';
import Visit from './Visit';

const FIRST_CARDS = 3;

const monthOf = entry => entry?.at.slice(0, 7);

const Entry = memo(function Entry({ entry, opensMonth, isOfOnePerson }) {
  const { t } = useTranslation();
  const { kind, at, personName } = entry;
  const byline = {
    who: !isOfOnePerson && (personName ?? t('record.me')),
    when: formatShortDate(at, at).replace(' ', '\u00a0'),
  };
  return (
    <>
      {opensMonth && (
        <Text variant="label" color="soft" role="heading" style={styles.month}>
          {formatMonth(at)}
        </Text>
      )}
      <Card style={styles.card}>
        {kind === 'consultation' ? (
          <Visit entry={entry} {...byline} />
        ) : (
          <PartLine part={entry} {...byline} />
        )}
      </Card>
    </>
  );
});

/** The cards of a record by month: one for each consultation, and the lone documents between them. */
export default function Timeline({ query, isOfOnePerson, ...list }) {
  const entries = useMemo(() => itemsOf(query.data), [query.data]);
  return (
    <PagedList
      query={query}
      initialNumToRender={FIRST_CARDS}
      maxToRenderPerBatch={FIRST_CARDS}
      renderItem={({ item, index }) => (
        <Entry
          entry={item}
          opensMonth={monthOf(item) !== monthOf(entries[index - 1])}
          isOfOnePerson={isOfOnePerson}
        />
      )}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  month: { marginBottom: GAPS.sm },
  card: { paddingVertical: GAPS.md },
});
