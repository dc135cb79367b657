import { DAY, isOlderVersion } from '@nogoya/rules';
import { useQuery } from '@tanstack/react-query';
import { appVersion } from '@device/details';
import { useSettings } from '@store/settings';
import { publicApi } from './client';

async function fetchService() {
  const service = await publicApi.get('/service');
  // Kept with the phone's settings, because Welcome shows it with nobody signed in.
  useSettings.setState({ service });
  return service;
}

export const useIsOutdated = () =>
  useSettings(({ service }) => isOlderVersion(appVersion(), service?.minAppVersion));

/** The answer of `GET /service`, or null until the server has been reached once. */
export function useService() {
  useQuery({
    queryKey: ['service'],
    queryFn: fetchService,
    // A minimum version that was set by mistake is soon taken back.
    staleTime: useIsOutdated() ? 0 : DAY,
    meta: { saved: false },
  });
  return useSettings(settings => settings.service);
}
