import { DAY } from '@nogoya/rules';
import { appointmentsQuery } from '@api/appointments';
import { prescriptionsQuery } from '@api/prescriptions';
import { queryClient } from '@api/queryClient';
import { recordQuery } from '@api/record';
import { socket } from '@api/socket';
import { whenCacheRestored } from './savedCache';

const refresh = ({ queryKey }) => queryClient.invalidateQueries({ queryKey: queryKey.slice(0, 1) });

/** Fetches the lists that the patient may never have opened, unless their copy is recent. */
async function keepCopies(maxAgeMs) {
  await whenCacheRestored();
  for (const query of [recordQuery, appointmentsQuery('past')]) {
    const ageMs = Date.now() - (queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0);
    if (socket.isReady() && ageMs >= maxAgeMs)
      queryClient.prefetchInfiniteQuery({ ...query, staleTime: 0 });
  }
}

/** Keeps the prescriptions, the record and past appointments on the phone, ready for no network. */
export function startOfflineCopies() {
  let hasConnected = false;

  function onReady() {
    if (hasConnected) refresh(prescriptionsQuery);
    hasConnected = true;
    keepCopies(DAY);
  }

  function onChange() {
    refresh(recordQuery);
    keepCopies(0);
  }

  const stops = [
    socket.on('ready', onReady),
    socket.on('status', ({ status }) => status === 'completed' && onChange()),
    socket.on('prescription', () => {
      refresh(prescriptionsQuery);
      onChange();
    }),
  ];
  return () => stops.forEach(stop => stop());
}
