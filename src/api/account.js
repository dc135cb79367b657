import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { api } from './client';
import { keepProfile } from './profile';
import { pagesOf } from './queryClient';
import { orCodeOnItsWay } from './signIn';

export const requestPhoneCode = change =>
  api.post('/me/phone/code', change).catch(orCodeOnItsWay(change.phone));

export const changePhone = change => api.put('/me/phone', change).then(keepProfile);

/** Each of these leaves the profile as it now is. */
export const accountPin = {
  put: (pin, currentPin) => api.put('/me/pin', { pin, currentPin }).then(keepProfile),
  check: pin => api.post('/me/pin/check', { pin }).then(keepProfile),
  askReset: () => api.post('/me/pin/reset').then(keepProfile),
  cancelReset: () => api.delete('/me/pin/reset').then(keepProfile),
};

export const useSignOutOthers = () =>
  useMutation({ mutationFn: () => api.post('/me/sign-out-others') });

export const useAccessLog = () =>
  useInfiniteQuery({ queryKey: ['accessLog'], ...pagesOf('/me/access-log') });
