import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { api } from './client';
import { profileQuery } from './profile';
import { pagesOf, queryClient } from './queryClient';
import { orCodeOnItsWay } from './signIn';

export const requestPhoneCode = change =>
  api.post('/me/phone/code', change).catch(orCodeOnItsWay(change.phone));

export async function changePhone(change) {
  queryClient.setQueryData(profileQuery.queryKey, await api.put('/me/phone', change));
}

export const useSignOutOthers = () =>
  useMutation({ mutationFn: () => api.post('/me/sign-out-others') });

export const useAccessLog = () =>
  useInfiniteQuery({ queryKey: ['accessLog'], ...pagesOf('/me/access-log') });
