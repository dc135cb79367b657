import { toMs, UPCOMING_STATUSES } from '@nogoya/rules';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { findInLists } from './findInLists';
import { itemsOf, pagesOf, queryClient, refresh } from './queryClient';
import { inbox } from './threads';

const ALL = ['appointments'];
const LISTS = [...ALL, 'list'];
const UPCOMING = [...LISTS, 'upcoming'];
const keyOf = id => [...ALL, 'one', id];

/** Reads the lists again, with one appointment or with all. */
export const refreshAppointments = id =>
  Promise.all((id ? [LISTS, keyOf(id)] : [ALL]).map(refresh));

// Holding and paying each end with the appointment as it then is.
const HOLDING = { mutationKey: ['holding'] };

const isBeingBooked = id =>
  findInLists(UPCOMING, id)?.status === 'pending_payment' &&
  queryClient
    .getQueryCache()
    .find({ queryKey: keyOf(id) })
    ?.isActive();

/** Follows a change that the server has announced, with the fewest reads that show it everywhere. */
export function followChange({ appointmentId: id, status }) {
  if (status === 'pending_payment' && queryClient.isMutating(HOLDING) > 0) return;
  if (isBeingBooked(id)) refresh(keyOf(id));
  else refreshAppointments(id);
}

/** `when` is 'upcoming', soonest first, or 'past', latest first. */
export const appointmentsQuery = when => ({
  queryKey: [...LISTS, when],
  ...pagesOf('/appointments', { when }),
  meta: when === 'upcoming' ? { saved: 'first' } : undefined,
});

export const useAppointments = when => useInfiniteQuery(appointmentsQuery(when));

// All that can change on a list's card, which shows nothing of the price or the payment.
const ON_CARDS = [
  'status',
  'startsAt',
  'heldUntil',
  'mode',
  'dependantId',
  'expectedAt',
  'isDoctorWaiting',
];

const appointmentsIn = data => (data?.id ? [data] : itemsOf(data));

const fieldsOf = (copy, latest) =>
  Object.fromEntries(Object.entries(latest).filter(([field]) => field in copy));

const watchers = new Set();
const tellWatchers = appointment => watchers.forEach(watcher => watcher(appointment));

queryClient.getQueryCache().subscribe(({ query, action }) => {
  if (action?.type === 'success' && !action.manual && query.queryKey[0] === ALL[0])
    appointmentsIn(action.data).forEach(tellWatchers);
});

/** Tells of each appointment that the server has just given. Gives the function that stops. */
export function watchAppointments(watcher) {
  watchers.add(watcher);
  return () => void watchers.delete(watcher);
}

/** Every answer about an appointment comes through here, so that all that shows it agrees. */
export function noteAppointment(latest) {
  const isOlder = copy =>
    copy.id === latest.id && ON_CARDS.some(field => copy[field] !== latest[field]);
  const update = copy => (isOlder(copy) ? { ...copy, ...fieldsOf(copy, latest) } : copy);
  const updatePage = page => ({ ...page, items: page.items.map(update) });

  for (const [queryKey, data] of queryClient.getQueriesData({ queryKey: ALL })) {
    if (!appointmentsIn(data).some(isOlder)) continue;
    queryClient.setQueryData(
      queryKey,
      data.pages ? { ...data, pages: data.pages.map(updatePage) } : update(data),
    );
    // Its place in the lists, or its payments, may have changed with it. A paid hold keeps its place.
    const wasHold = appointmentsIn(data).find(isOlder).status === 'pending_payment';
    if (!data.pages) refresh(queryKey);
    else if (!wasHold || !UPCOMING_STATUSES.includes(latest.status)) refresh(LISTS);
  }
}

/** Offline, the inbox may be all that the phone knows of an appointment. */
export const findAppointment = id =>
  queryClient.getQueryData(keyOf(id)) ?? findInLists(LISTS, id) ?? inbox.findThread(id);

const detailQuery = id => ({ queryKey: keyOf(id), queryFn: () => api.get(`/appointments/${id}`) });

/**
 * A conclusion may be needed with no network, so the phone holds each appointment that has one.
 * Gives true when there was a new one.
 */
export async function fetchConclusions(cursor) {
  const { items, nextCursor } = await api.get('/conclusions', { cursor });
  const missing = items.filter(
    ({ appointmentId, version }) =>
      queryClient.getQueryData(keyOf(appointmentId))?.conclusion?.version !== version,
  );
  // The oldest come first, so that holding one means holding all before it.
  if (nextCursor && missing.length > 0) await fetchConclusions(nextCursor);
  for (const { appointmentId } of missing.reverse())
    await queryClient.fetchQuery({
      ...detailQuery(appointmentId),
      staleTime: 0,
      meta: { saved: 'whole' },
    });
  return missing.length > 0;
}

/** Until it has loaded once, `data` is a list's copy, which has no payments, refunds or reminders. */
export function useAppointment(id, options) {
  const query = useQuery({
    ...detailQuery(id),
    enabled: Boolean(id),
    ...options,
  });
  return query.data ? query : { ...query, data: findInLists(LISTS, id) };
}

function keepAnswer(appointment) {
  const queryKey = keyOf(appointment.id);
  // A read that is under way may be older than this answer, or newer.
  const isReading = queryClient.isFetching({ queryKey }) > 0;
  const isListedRightly = findInLists(LISTS, appointment.id)?.status === appointment.status;
  queryClient.setQueryData(queryKey, known => ({ ...known, ...appointment }));
  if (isReading) refresh(queryKey);
  tellWatchers(appointment);
  if (!isListedRightly) refresh(LISTS);
}

export const reportAttempt = (id, at) =>
  api.post(`/appointments/${id}/attempt`, { at }).then(keepAnswer);

/** A new hold takes the place of the account's other one, in a list that the phone has whole. */
function listHold({ payments, refunds, reminders, ...hold }) {
  const data = queryClient.getQueryData(UPCOMING);
  if (data?.pages[0].nextCursor !== null || queryClient.isFetching({ queryKey: UPCOMING })) return;
  const items = [...itemsOf(data).filter(({ status }) => status !== 'pending_payment'), hold].sort(
    (a, b) => toMs(a.startsAt) - toMs(b.startsAt),
  );
  queryClient.setQueryData(UPCOMING, { ...data, pages: [{ items, nextCursor: null }] });
}

const useChange = (mutationFn, options) =>
  useMutation({
    mutationFn,
    onSuccess: keepAnswer,
    // After a timeout the change may have been made, and after a refusal the copy may be stale.
    onError(error) {
      if (error.status !== 400) refreshAppointments();
    },
    ...options,
  });

export const useHoldSlot = () =>
  useChange(choice => api.post('/appointments', choice), {
    ...HOLDING,
    onSuccess(hold) {
      listHold(hold);
      keepAnswer(hold);
    },
  });

/** `action` is 'visit', 'release', 'cancel', 'reschedule' or 'problem'. */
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
    ...HOLDING,
    mutationFn: order => api.post(`/appointments/${id}/pay`, order),
    onSettled: () => void refresh(keyOf(id)),
  });
