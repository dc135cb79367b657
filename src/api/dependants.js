import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './queryClient';

const queryKey = ['dependants'];

/** Its `data` is an array. */
export const useDependants = () =>
  useQuery({
    queryKey,
    queryFn: async () => (await api.get('/dependants')).items,
    meta: { saved: 'whole' },
  });

export const useSaveDependant = id =>
  useMutation({
    mutationFn: dependant =>
      id ? api.put(`/dependants/${id}`, dependant) : api.post('/dependants', dependant),
    onSuccess(saved) {
      queryClient.setQueryData(queryKey, (known = []) =>
        known.some(other => other.id === saved.id)
          ? known.map(other => (other.id === saved.id ? saved : other))
          : [...known, saved],
      );
      queryClient.invalidateQueries({ queryKey });
    },
  });

export const useRemoveDependant = () =>
  useMutation({
    mutationFn: id => api.delete(`/dependants/${id}`),
    // Their appointments, threads and documents may be in any saved copy.
    onSuccess() {
      queryClient.removeQueries({ type: 'inactive' });
      return queryClient.invalidateQueries();
    },
  });
