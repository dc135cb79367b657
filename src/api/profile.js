import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { updateAccount } from '@store/session';
import { api } from './client';
import { keepEdit, profileQuery } from './family';
import { queryClient } from './queryClient';

export const useProfile = () => useQuery(profileQuery);

export const heldProfile = () => queryClient.getQueryData(profileQuery.queryKey);

export const keepProfile = profile => keepEdit(profileQuery, profile);

/** Tells of each new copy of the profile. Gives the function that stops. */
export const watchProfile = watcher =>
  queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type === 'success' && query.queryKey[0] === profileQuery.queryKey[0]) watcher();
  });

export async function createProfile(profile) {
  keepProfile(await api.put('/me', profile));
  await updateAccount({ hasProfile: true });
}

/** Changes the given fields, and no other. */
export const editProfile = changes => api.patch('/me', changes).then(keepProfile);

const CHOICES = { mutationKey: ['choices'] };

export const useSaveChoices = () =>
  useMutation({ ...CHOICES, mutationFn: editProfile, scope: { id: 'choices' } });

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
