import { HOUR } from '@nogoya/rules';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { findInLists } from './findInLists';
import { pagesOf, queryClient } from './queryClient';

const SEARCHES = ['doctors', 'search'];
const SUGGESTED = ['doctors', 'suggested'];

export const useDoctors = (search, options) =>
  useInfiniteQuery({
    queryKey: [...SEARCHES, search],
    ...pagesOf('/doctors', search),
    placeholderData: keepPreviousData,
    meta: search.q ? { saved: false } : undefined,
    ...options,
  });

export const useDoctorFilters = options =>
  useQuery({
    queryKey: ['doctors', 'filters'],
    queryFn: () => api.get('/doctors/filters'),
    staleTime: HOUR,
    ...options,
  });

/** `{ firstFree: { doctor, slot }, seen }` */
export const useSuggestedDoctors = options =>
  useQuery({
    queryKey: SUGGESTED,
    queryFn: () => api.get('/doctors/suggested'),
    meta: { saved: 'first' },
    ...options,
  });

function findSuggested(id) {
  const { firstFree, seen = [] } = queryClient.getQueryData(SUGGESTED) ?? {};
  return [firstFree?.doctor, ...seen].find(doctor => doctor?.id === id);
}

export function useDoctor(id) {
  const query = useQuery({
    queryKey: ['doctors', 'one', id],
    queryFn: () => api.get(`/doctors/${id}`),
  });
  return query.data ? query : { ...query, data: findInLists(SEARCHES, id) ?? findSuggested(id) };
}

/** Its `data` is an array, soonest first. */
export const useFreeSlots = (doctorId, options) =>
  useQuery({
    queryKey: ['doctors', 'slots', doctorId],
    queryFn: async () => (await api.get(`/doctors/${doctorId}/slots`)).items,
    staleTime: 0,
    ...options,
  });
