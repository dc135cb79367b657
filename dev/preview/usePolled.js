import { useQuery } from '@tanstack/react-query';
import { devApi } from './serverCalls.js';

/** The answer of a dev route, kept current. */
export const usePolled = path =>
  useQuery({ queryKey: [path], queryFn: () => devApi.get(path), refetchInterval: 1500 }).data;
