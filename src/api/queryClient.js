import { SECOND } from '@nogoya/rules';
import { QueryClient } from '@tanstack/react-query';
import { api } from './client';

/**
 * Every query is saved on the phone, unless its `meta.saved` is false. With 'first' it is read
 * back before the first screen, and with 'first' or 'whole' it is the last to be dropped.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    // A failed call shows the saved copy at once, and is made again when the server is back.
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      staleTime: 30 * SECOND,
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** The options of `useInfiniteQuery` for one of the server's lists. */
export const pagesOf = (url, params) => ({
  queryFn: ({ pageParam }) => api.get(url, { ...params, cursor: pageParam }),
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
});

export const itemsOf = data => data?.pages.flatMap(page => page.items) ?? [];

/** Reads again what is on screen, and the rest when it next is. */
export function refresh(queryKey) {
  // A first load that is under way may have been answered before the change.
  queryClient.cancelQueries({ queryKey, type: 'active' });
  return queryClient.invalidateQueries({ queryKey });
}
