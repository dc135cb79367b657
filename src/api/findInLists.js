import { itemsOf, queryClient } from './queryClient';

/** An item as one of the paged lists under `queryKey` has it, which also works offline. */
export const findInLists = (queryKey, id) =>
  queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, data]) => itemsOf(data))
    .find(item => item.id === id);
