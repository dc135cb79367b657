import { queryOptions, useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { updateAccount } from '@store/session';
import { api } from './client';
import { queryClient } from './queryClient';

export const profileQuery = queryOptions({
  queryKey: ['profile'],
  queryFn: () => api.get('/me'),
  meta: { saved: 'first' },
});

export const useProfile = () => useQuery(profileQuery);

export const useSaveProfile = () =>
  useMutation({
    mutationFn: profile => api.put('/me', profile),
    onSuccess(profile) {
      queryClient.setQueryData(profileQuery.queryKey, profile);
      return updateAccount({ hasProfile: true });
    },
  });

/** Changes any of `language`, `smsReminders` and `messageNotices`. */
export async function saveChoices(choices) {
  queryClient.setQueryData(profileQuery.queryKey, await api.patch('/me', choices));
}

const CHOICES = { mutationKey: ['choices'] };

export const useSaveChoices = () =>
  useMutation({ ...CHOICES, mutationFn: saveChoices, scope: { id: 'choices' } });

/** The choices that the server has not answered for yet. The latest of each wins. */
export const useChoicesBeingSaved = () =>
  Object.assign(
    {},
    ...useMutationState({
      filters: { ...CHOICES, status: 'pending' },
      select: ({ state }) => state.variables,
    }),
  );

/** Leaves Profile Setup when another phone, or a save whose answer was lost, has made the profile. */
export const useProfileMadeElsewhere = () =>
  useQuery({
    queryKey: ['profileExists'],
    queryFn: () =>
      api
        .get('/me')
        .then(() => updateAccount({ hasProfile: true }))
        .then(() => true),
    meta: { saved: false },
  });
