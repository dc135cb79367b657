import { create } from 'zustand';
import { useSession } from './session';

const NAME = 'preferences';

/** Small choices of the signed-in account on this phone, such as a tip that was dismissed. */
export const usePreferences = create(() => ({}));

export async function loadPreferences(vault) {
  usePreferences.setState((await vault?.get(NAME)) ?? {}, true);
}

export async function savePreferences(changes) {
  usePreferences.setState(changes);
  await useSession.getState().vault?.set(NAME, usePreferences.getState());
}
