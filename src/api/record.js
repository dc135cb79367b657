import { recordSearch } from '@nogoya/rules';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { itemsOf, pagesOf, queryClient, refresh } from './queryClient';

export const RECORD = ['record'];

const NOTHING = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

/** The family's record and each person's are kept on the phone. */
const recordQuery = ({ person, kind, type, q } = {}) => ({
  queryKey: [...RECORD, person ?? 'all', ...(kind || q ? [{ kind, type, q }] : [])],
  ...pagesOf('/record', { person, kind, type, q: q || undefined, grouped: true }),
  meta: { saved: !kind && !q && 'whole' },
});

const isComplete = data => data?.pages.at(-1).nextCursor === null;

export const refreshRecord = () => refresh(RECORD);

export const emptyRecord = () => queryClient.setQueryData(recordQuery().queryKey, NOTHING);

/** Reads the family's record again, and if it runs on, that of each of these `people`. */
export async function renewRecord(people) {
  await refreshRecord();
  if (isComplete(await queryClient.fetchInfiniteQuery(recordQuery()))) return;
  for (const person of people) await queryClient.fetchInfiniteQuery(recordQuery({ person }));
}

const withItsParts = ({ parts = [], ...entry }) => [
  entry,
  ...parts.map(part => ({
    dependantId: entry.dependantId,
    personName: entry.personName,
    doctor: part.kind === 'prescription' ? entry.doctor : null,
    ...part,
  })),
];

function filterCopy(data, { person, kind, type, q }) {
  const listsParts = kind && kind !== 'consultation';
  const items = (listsParts ? itemsOf(data).flatMap(withItsParts) : itemsOf(data))
    .filter(entry => !person || (entry.dependantId ?? 'self') === person)
    .filter(entry => (!kind || entry.kind === kind) && (!type || entry.type === type))
    .filter(recordSearch(q))
    .sort((a, b) => b.at.localeCompare(a.at));
  return { pages: [{ items }] };
}

/**
 * The timeline. The phone filters its own copy when that is complete, and otherwise until the server
 * answers, or when it cannot.
 */
export function useRecord({ person, kind, type, q }) {
  const isFiltered = Boolean(person || kind || q);
  const whole = useInfiniteQuery(recordQuery());
  const isHeld = isComplete(whole.data);
  const filtered = useInfiniteQuery({
    ...recordQuery({ person, kind, type, q }),
    enabled: isFiltered && !isHeld,
  });
  const fromCopy = useMemo(
    () => isFiltered && whole.data && filterCopy(whole.data, { person, kind, type, q }),
    [isFiltered, whole.data, person, kind, type, q],
  );

  if (!isFiltered) return whole;
  if (isHeld) return { ...whole, data: fromCopy };
  const isAwaited = filtered.isPending && itemsOf(fromCopy).length === 0;
  return filtered.data || isAwaited
    ? filtered
    : { ...filtered, data: fromCopy, dataUpdatedAt: whole.dataUpdatedAt };
}
