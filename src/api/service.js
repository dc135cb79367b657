import { DAY } from '@nogoya/rules';
import { useQuery } from '@tanstack/react-query';
import { useSettings } from '@store/settings';
import { publicApi } from './client';

async function fetchService() {
  const service = await publicApi.get('/service');
  // Kept with the phone's settings, because Welcome shows it with nobody signed in.
  useSettings.setState({ service });
  return service;
}

/** `{ supportPhone, orangeUssd }`, or null until the server has been reached once. */
export function useService() {
  useQuery({
    queryKey: ['service'],
    queryFn: fetchService,
    staleTime: DAY,
    meta: { saved: false },
  });
  return useSettings(settings => settings.service);
}
