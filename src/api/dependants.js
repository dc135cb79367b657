import { useQuery } from '@tanstack/react-query';
import { api } from './client';
import { dependantsQuery, keepEdit } from './family';
import { queryClient } from './queryClient';

/** Its `data` is an array. */
export const useDependants = () => useQuery(dependantsQuery);

async function keep({ wasKnown, ...saved }) {
  const known = await queryClient.ensureQueryData(dependantsQuery);
  const isIt = other => other.id === saved.id;
  keepEdit(
    dependantsQuery,
    known.some(isIt) ? known.map(other => (isIt(other) ? saved : other)) : [...known, saved],
  );
  return { ...saved, wasKnown };
}

/** Somebody who `wasKnown` already is given back as they were. */
export const addDependant = person => api.post('/dependants', person).then(keep);

export const editDependant = (id, changes) => api.patch(`/dependants/${id}`, changes).then(keep);

/** Gives those who are left. */
export async function deleteDependant(id) {
  await api.delete(`/dependants/${id}`);
  const left = queryClient.getQueryData(dependantsQuery.queryKey).filter(other => other.id !== id);
  keepEdit(dependantsQuery, left);
  return left;
}
