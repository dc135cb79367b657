import { HOUR } from '@nogoya/rules';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { itemsOf, pagesOf, queryClient } from './queryClient';

const SEARCHES = ['doctors', 'search'];
const SUGGESTED = ['doctors', 'suggested'];
// Most patients choose among the first few.
const PAGE_LENGTH = 10;

export const useDoctors = (search, options) =>
  useInfiniteQuery({
    queryKey: [...SEARCHES, search],
    ...pagesOf('/doctors', { ...search, limit: PAGE_LENGTH }),
    placeholderData: keepPreviousData,
    meta: search.q ? { saved: false } : undefined,
    ...options,
  });

/** Reads the search on screen again, if it is stale. */
export const renewSearch = () =>
  void queryClient.refetchQueries(
    {
      queryKey: SEARCHES,
      type: 'active',
      predicate: query => query.isStaleByTime(query.options.staleTime),
    },
    { cancelRefetch: false },
  );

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

const doctorsIn = data => (data?.seen ? [data.firstFree?.doctor, ...data.seen] : itemsOf(data));

/** The newest copy that a list has of a doctor, which spares a read while it is fresh. */
const listedCopyOf = id =>
  [SEARCHES, SUGGESTED]
    .flatMap(queryKey => queryClient.getQueryCache().findAll({ queryKey }))
    .map(({ state }) => ({
      initialData: doctorsIn(state.data).find(doctor => doctor?.id === id),
      initialDataUpdatedAt: state.dataUpdatedAt,
    }))
    .filter(({ initialData }) => initialData)
    .sort((a, b) => b.initialDataUpdatedAt - a.initialDataUpdatedAt)[0];

export const useDoctor = id =>
  useQuery({
    queryKey: ['doctors', 'one', id],
    queryFn: () => api.get(`/doctors/${id}`),
    ...listedCopyOf(id),
  });

/** Its `data` is an array, soonest first. */
export const useFreeSlots = (doctorId, options) =>
  useQuery({
    queryKey: ['doctors', 'slots', doctorId],
    queryFn: async () => (await api.get(`/doctors/${doctorId}/slots`)).items,
    staleTime: 0,
    ...options,
  });
