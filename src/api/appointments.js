import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { findInLists } from './findInLists';
import { pagesOf, queryClient } from './queryClient';

const ALL = ['appointments'];
const LISTS = [...ALL, 'list'];
const keyOf = id => [...ALL, 'one', id];

function refresh(queryKey) {
  // A first load that is under way may have been answered before the change.
  queryClient.cancelQueries({ queryKey });
  return queryClient.invalidateQueries({ queryKey });
}

/** Reads the lists again, with one appointment or with all. */
export function refreshAppointments(id) {
  (id ? [LISTS, keyOf(id)] : [ALL]).forEach(refresh);
}

/** `when` is 'upcoming', soonest first, or 'past', latest first. */
export const appointmentsQuery = when => ({
  queryKey: [...LISTS, when],
  ...pagesOf('/appointments', { when }),
  meta: when === 'upcoming' ? { saved: 'first' } : undefined,
});

export const useAppointments = when => useInfiniteQuery(appointmentsQuery(when));

export const findListedAppointment = id => findInLists(LISTS, id);

// All that can change on a list's card, which shows nothing of the price or the payment.
const ON_CARDS = ['status', 'startsAt', 'heldUntil', 'mode', 'dependantId'];
const differsInList = (listed, appointment) =>
  ON_CARDS.some(field => listed?.[field] !== appointment[field]);

async function fetchAppointment(id) {
  const appointment = await api.get(`/appointments/${id}`);
  const listed = findListedAppointment(id);
  if (listed && differsInList(listed, appointment)) refresh(LISTS);
  return appointment;
}

/** Until it has loaded once, `data` is a list's copy, which has no payments, refunds or reminders. */
export function useAppointment(id, options) {
  const query = useQuery({
    queryKey: keyOf(id),
    queryFn: () => fetchAppointment(id),
    enabled: Boolean(id),
    ...options,
  });
  return query.data ? query : { ...query, data: findListedAppointment(id) };
}

const useChange = mutationFn =>
  useMutation({
    mutationFn,
    onSuccess(appointment) {
      const queryKey = keyOf(appointment.id);
      // A read that is under way may be older than this answer, or newer.
      const isReading = queryClient.isFetching({ queryKey }) > 0;
      queryClient.setQueryData(queryKey, known => ({ ...known, ...appointment }));
      if (isReading) refresh(queryKey);
      if (differsInList(findListedAppointment(appointment.id), appointment)) refresh(LISTS);
    },
    // After a timeout the change may have been made, and after a refusal the copy may be stale.
    onError: error => error.status !== 400 && refreshAppointments(),
  });

export const useHoldSlot = () => useChange(choice => api.post('/appointments', choice));

/** `action` is 'release', 'cancel', 'reschedule' or 'problem'. */
export const useAppointmentAction = (id, action) =>
  useChange(body => api.post(`/appointments/${id}/${action}`, body));

/** Applies a code, or with null takes the code off. */
export const usePromo = id =>
  useChange(code =>
    code
      ? api.post(`/appointments/${id}/promo`, { code })
      : api.delete(`/appointments/${id}/promo`),
  );

export const usePay = id =>
  useMutation({
    mutationFn: order => api.post(`/appointments/${id}/pay`, order),
    onSettled: () => void refresh(keyOf(id)),
  });
