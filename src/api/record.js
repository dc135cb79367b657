import { recordSearch } from '@nogoya/rules';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { itemsOf, pagesOf, refresh } from './queryClient';

export const recordQuery = {
  queryKey: ['record', 'all'],
  ...pagesOf('/record'),
  meta: { saved: 'whole' },
};

export const RECORD = ['record'];

export const refreshRecord = () => refresh(RECORD);

const passes =
  ({ kind, person, q }) =>
  entry =>
    (!kind || entry.kind === kind) &&
    (!person || (entry.dependantId ?? 'self') === person) &&
    recordSearch(q)(entry);

/** The timeline. Until the server answers a filter, or when it cannot, the saved copy is filtered. */
export function useRecord({ kind, person, q }) {
  const isFiltered = Boolean(kind || person || q);
  const whole = useInfiniteQuery(recordQuery);
  const filtered = useInfiniteQuery({
    queryKey: ['record', { kind, person, q }],
    ...pagesOf('/record', { kind, person, q }),
    enabled: isFiltered,
    meta: { saved: false },
  });
  const fromCopy = useMemo(
    () =>
      whole.data && { pages: [{ items: itemsOf(whole.data).filter(passes({ kind, person, q })) }] },
    [whole.data, kind, person, q],
  );

  if (!isFiltered) return whole;
  const isAwaited = filtered.isPending && itemsOf(fromCopy).length === 0;
  return filtered.data || isAwaited
    ? filtered
    : { ...filtered, data: fromCopy, dataUpdatedAt: whole.dataUpdatedAt };
}
