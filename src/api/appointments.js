import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { itemsOf, pagesOf, queryClient } from './queryClient';

const ALL = ['appointments'];
const LISTS = [...ALL, 'list'];
const keyOf = id => [...ALL, 'one', id];

/** `when` is 'upcoming', soonest first, or 'past', latest first. */
export const appointmentsQuery = when => ({
  queryKey: [...LISTS, when],
  ...pagesOf('/appointments', { when }),
  meta: when === 'upcoming' ? { saved: 'first' } : undefined,
});

export const useAppointments = when => useInfiniteQuery(appointmentsQuery(when));

const findListed = id =>
  queryClient
    .getQueriesData({ queryKey: LISTS })
    .flatMap(([, data]) => itemsOf(data))
    .find(appointment => appointment.id === id);

/** Until it has loaded once, `data` is a list's copy, which has no payments, refunds or reminders. */
export function useAppointment(id, options) {
  const query = useQuery({
    queryKey: keyOf(id),
    queryFn: () => api.get(`/appointments/${id}`),
    enabled: Boolean(id),
    ...options,
  });
  return query.data ? query : { ...query, data: findListed(id) };
}

/** Reads the lists again, with one appointment or with all. */
export function refreshAppointments(id) {
  for (const queryKey of id ? [LISTS, keyOf(id)] : [ALL]) {
    // A first load that is under way may have been answered before the change.
    queryClient.cancelQueries({ queryKey });
    queryClient.invalidateQueries({ queryKey });
  }
}
