import { DAY, SECOND } from '@nogoya/rules';
import { refreshAppointments } from '@api/appointments';
import { api } from '@api/client';
import { readLedger, withLedger } from './ledger';
import { adoptList, adoptWithdrawal, holdsPlan, idsOutdatedBy } from './news';
import { isBeingOpened, reconcile } from './reconcile';

// Whatever fails here is done again at the next sync, and the server's SMS covers the gap.
const ignore = () => {};

/** Gives true when there was something to report. */
async function report(what, isOwed, settled) {
  const ids = await withLedger(ledger => Object.keys(ledger).filter(id => isOwed(ledger[id])));
  if (!ids?.length) return false;
  await api.post(`/notices/${what}`, { ids });
  await withLedger(ledger => ids.forEach(id => Object.assign(ledger[id] ?? {}, settled)));
  return true;
}

async function reportAll() {
  if (await report('shown', entry => entry.isShown && !entry.isReported, { isReported: true }))
    refreshAppointments();
  await report('opened', entry => entry.isOpened && !entry.isWithdrawn, { isWithdrawn: true });
}

let nextTurn;

export const stopTurns = () => clearTimeout(nextTurn);

/** Applies `change` to the ledger, brings the phone in line with it, and reports what was shown. */
export function updateNotices(change) {
  return withLedger(async ledger => {
    await change?.(ledger);
    const waitMs = await reconcile(ledger);
    // A running app leaves nothing to its alarm, which may be late and knows nothing of the screen.
    stopTurns();
    if (waitMs < DAY) nextTurn = setTimeout(() => updateNotices(), Math.max(waitMs, SECOND));
  })
    .then(reportAll)
    .catch(ignore);
}

export const withdrawNotices = ids => updateNotices(ledger => adoptWithdrawal(ledger, ids));

let waitingSync = null;

/**
 * Fetches the server's list inside a turn, so that it is never older than what the ledger holds.
 * Gives false when the server could not be asked.
 */
export function syncNotices() {
  let list;
  waitingSync ??= updateNotices(async ledger => {
    waitingSync = null;
    list = await api.get('/notices').catch(ignore);
    if (list) await adoptList(ledger, list);
  }).then(() => {
    waitingSync = null;
    return Boolean(list);
  });
  return waitingSync;
}

/** Sets a confirmed appointment's alarms, unless the socket has already brought them. */
export async function ensureAlarms(appointment) {
  if (!(await withLedger(ledger => holdsPlan(ledger, appointment)).catch(ignore))) syncNotices();
}

/** Follows a move or a cancellation from its own answer, since the link may die right after it. */
export async function followAppointment(appointment) {
  const ids = idsOutdatedBy(readLedger(), appointment);
  if (ids.length > 0) await withdrawNotices(ids).then(syncNotices);
}

export const followScreen = () =>
  Object.values(readLedger()).some(isBeingOpened) && updateNotices();
