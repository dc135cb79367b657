import { queryOptions, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { api } from './client';
import { queryClient } from './queryClient';

// Every page is fetched, because any prescription may be needed at a pharmacy with no network.
async function fetchAll(cursor) {
  const { items, nextCursor } = await api.get('/prescriptions', { cursor });
  return nextCursor ? [...items, ...(await fetchAll(nextCursor))] : items;
}

export const prescriptionsQuery = queryOptions({
  queryKey: ['prescriptions'],
  queryFn: () => fetchAll(),
  meta: { saved: 'first' },
});

/** Its `data` is an array, newest first. */
export const usePrescriptions = select => useQuery({ ...prescriptionsQuery, select });

export const usePrescriptionsOf = appointmentId =>
  usePrescriptions(
    useCallback(all => all.filter(one => one.appointmentId === appointmentId), [appointmentId]),
  );

export function notePrescription(prescription) {
  queryClient.setQueryData(
    prescriptionsQuery.queryKey,
    known =>
      known &&
      [prescription, ...known.filter(({ id }) => id !== prescription.id)].sort((a, b) =>
        a.issuedAt < b.issuedAt ? 1 : -1,
      ),
  );
}
