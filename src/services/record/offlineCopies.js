import { DAY } from '@nogoya/rules';
import pLimit from 'p-limit';
import { appointmentsQuery, fetchConclusions } from '@api/appointments';
import { refreshDocumentList } from '@api/documents';
import { fetchFamily, heldStamps } from '@api/family';
import { renewPrescriptions } from '@api/prescriptions';
import { queryClient } from '@api/queryClient';
import { emptyRecord, renewRecord } from '@api/record';
import { socket } from '@api/socket';
import { useSession } from '@store/session';
import { eraseGoneFiles } from '../files/downloads';
import { whenCacheRestored } from '../session/savedCache';
import { fileWaitingUploads } from './filing';
import { forgetRemovedPeople } from './removal';

const RECORDED_STATUSES = ['in_progress', 'completed', 'cancelled'];

const hasProfile = ({ account }) => Boolean(account?.hasProfile);

async function keepPastAppointments(maxAgeMs) {
  const query = appointmentsQuery('past');
  const ageMs = Date.now() - (queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0);
  if (ageMs >= maxAgeMs) await queryClient.fetchInfiniteQuery({ ...query, staleTime: 0 });
}

const whoseDiffer = (held, latest) =>
  Object.keys({ ...held, ...latest }).filter(person => held?.[person] !== latest[person]);

async function followFamily() {
  const { dependants, stamps } = await fetchFamily();
  await whenCacheRestored();
  await forgetRemovedPeople(dependants);
  fileWaitingUploads(dependants);

  const held = heldStamps.get();
  const [cared, filed] = ['care', 'documents'].map(part => whoseDiffer(held?.[part], stamps[part]));
  const people = Object.keys({ ...stamps.care, ...stamps.documents });
  const changed = [...cared, ...filed];

  if (people.length === 0) emptyRecord();
  await Promise.all([
    changed.length > 0 && renewRecord(people.filter(person => changed.includes(person))),
    keepPastAppointments(cared.length > 0 ? 0 : DAY),
    ...(cared.length > 0 ? [renewPrescriptions(), fetchConclusions()] : []),
  ]);
  if (!held || filed.length > 0) await eraseGoneFiles().then(refreshDocumentList);
  heldStamps.set(stamps);
}

/** Keeps the family, its record, prescriptions, conclusions and past appointments ready for no network. */
export function startOfflineCopies({ onCatchUp }) {
  const inTurn = pLimit(1);
  let lastTurn;
  // A turn that is under way may predate the cause, and one that has not started cannot.
  const follow = onCatchUp(() => {
    if (!hasProfile(useSession.getState())) return undefined;
    return (lastTurn = inTurn.pendingCount > 0 ? lastTurn : inTurn(followFamily));
  });
  return [
    socket.on('family', follow),
    socket.on('prescription', follow),
    socket.on('message', ({ message }) => message.attachment && follow()),
    socket.on('status', ({ status }) => RECORDED_STATUSES.includes(status) && follow()),
    socket.on('notice', ({ kind }) => kind === 'conclusion' && follow()),
    useSession.subscribe((now, before) => hasProfile(now) && !hasProfile(before) && follow()),
  ];
}
