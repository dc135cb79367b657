import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './queryClient';

async function fetchAll(cursor) {
  const { items, nextCursor } = await api.get('/tasks', { cursor });
  return nextCursor ? [...items, ...(await fetchAll(nextCursor))] : items;
}

// The socket keeps it current, and each catch-up reads it again.
const TASKS = queryOptions({
  queryKey: ['tasks'],
  queryFn: () => fetchAll(),
  staleTime: Infinity,
  meta: { saved: 'first' },
});

/** Its `data` is an array. */
export const useTaskList = () => useQuery(TASKS);

export async function refreshTasks() {
  // A read that is under way may predate the cause.
  await queryClient.cancelQueries(TASKS);
  await queryClient.fetchQuery({ ...TASKS, staleTime: 0 });
}

export async function sendDismissal(id) {
  await api.post(`/tasks/${id}/dismiss`).catch(error => {
    if (error.status !== 404) throw error;
  });
  queryClient.setQueryData(TASKS.queryKey, tasks =>
    tasks?.map(task => (task.id === id ? { ...task, state: 'dismissed' } : task)),
  );
}
