import { refreshAppointments } from '@api/appointments';
import { api } from '@api/client';
import { isOnline } from '@store/connection';
import { withLedger } from './ledger';
import { adoptList, reconcile } from './reconcile';

// Whatever fails here is done again at the next sync, and the server's SMS covers the gap.
const ignore = () => {};

async function reportShown() {
  const ids = await withLedger(ledger =>
    Object.keys(ledger).filter(id => ledger[id].isShown && !ledger[id].isReported),
  );
  if (!ids?.length) return;
  await api.post('/notices/shown', { ids });
  await withLedger(ledger => ids.forEach(id => ledger[id] && (ledger[id].isReported = true)));
  refreshAppointments();
}

/** Applies `change` to the ledger, brings the phone in line with it, and reports what was shown. */
export function updateNotices(change) {
  return withLedger(async ledger => {
    await change?.(ledger);
    await reconcile(ledger);
  })
    .then(reportShown)
    .catch(ignore);
}

let waitingSync = null;

/** Fetches the server's list inside a turn, so that it is never older than a push already shown. */
export function syncNotices() {
  waitingSync ??= updateNotices(async ledger => {
    waitingSync = null;
    const list = isOnline() && (await api.get('/notices').catch(ignore));
    if (list) await adoptList(ledger, list.items);
  }).finally(() => (waitingSync = null));
  return waitingSync;
}
