import { queryOptions, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { api } from './client';
import { queryClient, refresh } from './queryClient';

/**
 * Any prescription may be needed at a pharmacy with no network, so the phone holds them all.
 * One is only ever added or revoked: pages are read until the two totals agree with the server's.
 */
async function fetchAll({ client, queryKey }) {
  const known = client.getQueryData(queryKey) ?? [];
  const fetched = new Map();
  let cursor;
  do {
    const page = await api.get('/prescriptions', { cursor });
    for (const item of page.items) fetched.set(item.id, item);
    const merged = [...fetched.values(), ...known.filter(({ id }) => !fetched.has(id))];
    const revoked = merged.filter(({ revokedAt }) => revokedAt);
    cursor = page.nextCursor;
    if (cursor && merged.length === page.total && revoked.length === page.revokedTotal)
      return merged;
  } while (cursor);
  return [...fetched.values()];
}

const prescriptionsQuery = queryOptions({
  queryKey: ['prescriptions'],
  queryFn: fetchAll,
  meta: { saved: 'first' },
});

export async function renewPrescriptions() {
  await refresh(prescriptionsQuery.queryKey);
  await queryClient.fetchQuery(prescriptionsQuery);
}

/** Its `data` is an array, newest first. */
export const usePrescriptions = select => useQuery({ ...prescriptionsQuery, select });

export const usePrescriptionsOf = appointmentId =>
  usePrescriptions(
    useCallback(all => all.filter(one => one.appointmentId === appointmentId), [appointmentId]),
  );
