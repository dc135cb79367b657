import { useInfiniteQuery } from '@tanstack/react-query';
import { createInbox } from './inbox';
import { itemsOf, pagesOf, queryClient } from './queryClient';

// The socket keeps it current, and each catch-up reads it again.
const THREADS = {
  queryKey: ['threads'],
  ...pagesOf('/threads'),
  staleTime: Infinity,
  meta: { saved: 'first' },
};

const selectUnreadCount = data => data.pages[0].unreadCount;

/** The inbox. A thread's `id` is its appointment's. */
export const useThreads = () => useInfiniteQuery(THREADS);

export const useUnreadCount = () =>
  useInfiniteQuery({ ...THREADS, select: selectUnreadCount }).data ?? 0;

export const useListedThread = id =>
  useInfiniteQuery({ ...THREADS, select: data => itemsOf(data).find(thread => thread.id === id) })
    .data;

export const inbox = createInbox(queryClient, THREADS);
