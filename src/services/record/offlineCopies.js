import { DAY } from '@nogoya/rules';
import { appointmentsQuery, fetchConclusions } from '@api/appointments';
import { refreshDocuments } from '@api/documents';
import { refreshPrescriptions } from '@api/prescriptions';
import { queryClient } from '@api/queryClient';
import { recordQuery } from '@api/record';
import { socket } from '@api/socket';
import { whenCacheRestored } from '../session/savedCache';

/** Fetches the lists that the patient may never have opened, unless their copy is recent. */
async function keepCopies(maxAgeMs) {
  await whenCacheRestored();
  for (const query of [recordQuery, appointmentsQuery('past')]) {
    const ageMs = Date.now() - (queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0);
    if (ageMs >= maxAgeMs) await queryClient.prefetchInfiniteQuery({ ...query, staleTime: 0 });
  }
}

const refreshAll = maxAgeMs =>
  Promise.all([refreshPrescriptions(), refreshDocuments(), keepCopies(maxAgeMs)]);

/** Keeps prescriptions, conclusions, the record and past appointments on the phone, ready for no network. */
export function startOfflineCopies({ onCatchUp }) {
  onCatchUp(() => refreshAll(DAY));
  const keepConclusions = onCatchUp(async () => {
    await whenCacheRestored();
    // The lists lead to them.
    if (await fetchConclusions()) await keepCopies(0);
  });
  return [
    socket.on('status', ({ status }) => status === 'completed' && refreshAll(0)),
    socket.on('notice', ({ kind }) => kind === 'conclusion' && keepConclusions()),
    socket.on('prescription', () => refreshAll(0)),
  ];
}
