import { queryOptions } from '@tanstack/react-query';
import { api } from './client';
import { queryClient, refresh } from './queryClient';

// The socket keeps both current, and each catch-up reads them again.
export const profileQuery = queryOptions({
  queryKey: ['profile'],
  queryFn: () => api.get('/me'),
  staleTime: Infinity,
  meta: { saved: 'first' },
});
export const dependantsQuery = queryOptions({
  queryKey: ['dependants'],
  queryFn: async () => (await api.get('/dependants')).items,
  staleTime: Infinity,
  meta: { saved: 'whole' },
});
for (const { queryKey, meta } of [profileQuery, dependantsQuery])
  queryClient.setQueryDefaults(queryKey, { meta });

const STAMPS = ['recordStamps'];

let editCount = 0;

/** Keeps the answer to an edit, which a read that is under way must not undo. */
export function keepEdit({ queryKey }, data) {
  editCount++;
  queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
}

/** Reads the profile and the dependants again. Gives them, with the `stamps` of their records. */
export async function fetchFamily() {
  const editsBefore = editCount;
  const family = await api.get('/family');
  if (editCount !== editsBefore) return fetchFamily();
  queryClient.setQueryData(profileQuery.queryKey, family.profile);
  queryClient.setQueryData(dependantsQuery.queryKey, family.dependants);
  return family;
}

/** The stamps that the phone's copies answer to. They are saved with them, and lost with them. */
export const heldStamps = {
  get: () => queryClient.getQueryData(STAMPS),
  set: stamps => queryClient.setQueryData(STAMPS, stamps),
};

const mapLists = (data, map) => {
  if (Array.isArray(data)) return map(data);
  if (!data?.pages?.[0]?.items) return map([data])[0];
  return { ...data, pages: data.pages.map(page => ({ ...page, items: map(page.items) })) };
};

/**
 * Brings every copy in line with the list of dependants: a new name shows at once, and what was a
 * removed person's goes. Nobody else's copy is touched. Gives the ids of what has gone.
 */
export function keepToDependants(dependants) {
  const names = new Map(dependants.map(({ id, fullName }) => [id, fullName]));
  // The server goes on listing a removed person's appointments, with no name.
  const isGone = item =>
    item?.dependantId && !names.has(item.dependantId) && item.personName !== null;
  const isMisnamed = item =>
    item?.personName &&
    names.has(item.dependantId) &&
    item.personName !== names.get(item.dependantId);
  const named = item =>
    isMisnamed(item) ? { ...item, personName: names.get(item.dependantId) } : item;

  return queryClient.getQueriesData({}).flatMap(([queryKey, data]) => {
    const outdated = [];
    const kept = mapLists(data, items => {
      outdated.push(...items.filter(item => isGone(item) || isMisnamed(item)));
      return items.filter(item => !isGone(item)).map(named);
    });
    if (outdated.length === 0) return [];
    if (kept) queryClient.setQueryData(queryKey, kept);
    else queryClient.removeQueries({ queryKey, type: 'inactive' });
    refresh(queryKey);
    return outdated.filter(isGone).map(({ id }) => id);
  });
}
