import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from './client';
import { queryClient } from './queryClient';

const ALL = ['messages'];
const keyOf = appointmentId => [...ALL, appointmentId];

// The saved cache keeps a query's first five pages, and so a thread's latest 200 messages.
const PAGE_LENGTH = 40;

const toPages = messages => ({
  pageParams: [],
  pages: Array.from({ length: Math.ceil(messages.length / PAGE_LENGTH) }, (_, page) =>
    messages.slice(page * PAGE_LENGTH, (page + 1) * PAGE_LENGTH),
  ),
});

// Sharing compares by position, so one new message would have every bubble drawn again.
queryClient.setQueryDefaults(ALL, { structuralSharing: false });

/** What the phone holds of each thread, newest first. */
export const messageCache = {
  get: id => queryClient.getQueryData(keyOf(id))?.pages.flat(),
  set: (id, messages) => queryClient.setQueryData(keyOf(id), toPages(messages)),
  remove: id => queryClient.removeQueries({ queryKey: keyOf(id) }),
  mountedIds: () =>
    queryClient.getQueriesData({ queryKey: ALL, type: 'active' }).map(([[, id]]) => id),
};

export const fetchMessages = (id, range) => api.get(`/appointments/${id}/messages`, range);

/** A thread's `messages`, and the `query` whose `catchUp(id)` brings them up to date. */
export function useMessages(id, catchUp) {
  const query = useQuery({
    queryKey: keyOf(id),
    queryFn: () => catchUp(id).then(() => queryClient.getQueryData(keyOf(id))),
    staleTime: 0,
    refetchOnReconnect: ({ state }) => state.status === 'error',
  });
  return { query, messages: useMemo(() => query.data?.pages.flat(), [query.data]) };
}
