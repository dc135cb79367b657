import { NOTICE_KINDS, PAST_STATUSES, PLAN_NOTICE_KINDS, toMs } from '@nogoya/rules';
import { savePreferences, usePreferences } from '@store/preferences';
import { serverNow } from '@store/settings';

// A newer server may have more kinds. Their SMS tells of them.
const isWorded = ({ kind }) => NOTICE_KINDS.includes(kind);

/** The server's list is the truth: what it leaves out is withdrawn, and spent at the next. */
export async function adoptList(ledger, { items, listedAt }) {
  for (const [id, entry] of Object.entries(ledger)) {
    const isListed = items.some(notice => notice.id === id);
    entry.isSpent = entry.isWithdrawn && !isListed;
    entry.isWithdrawn = !isListed;
  }
  for (const { shownAt, ...notice } of items.filter(isWorded)) {
    ledger[notice.id] = {
      ...ledger[notice.id],
      notice,
      ...(shownAt && { isShown: true, isReported: true }),
    };
  }
  await savePreferences({ noticesListedAt: listedAt }).catch(() => {});
}

/** A push stands in for a list that cannot be fetched, unless the last list already knew better. */
export function adoptPush(ledger, { id, kind, appointmentId, details, sendAt, expiresAt }) {
  const isNews = toMs(sendAt) > toMs(usePreferences.getState().noticesListedAt ?? 0);
  if (!isNews || !isWorded({ kind })) return;
  // It is due, whatever this phone believes the time to be.
  const notice = { id, kind, appointmentId, details, expiresAt, sendAt: serverNow() };
  ledger[id] = { ...ledger[id], notice };
}

/** A withdrawal is kept even for a notice not met yet, whose push may still be on its way. */
export function adoptWithdrawal(ledger, ids) {
  for (const id of ids)
    ledger[id] = { notice: { id, sendAt: 0 }, ...ledger[id], isWithdrawn: true };
}

const planOf = (ledger, id) =>
  Object.values(ledger)
    .filter(({ isWithdrawn }) => !isWithdrawn)
    .map(({ notice }) => notice)
    .filter(({ appointmentId, kind }) => appointmentId === id && PLAN_NOTICE_KINDS.includes(kind));

const isFor = (startsAt, { details }) => toMs(details.startsAt) === toMs(startsAt);

export const holdsPlan = (ledger, { id, startsAt }) =>
  planOf(ledger, id).some(notice => isFor(startsAt, notice) && ledger[notice.id].hasAlarm);

/** The notices that an appointment's latest state makes untrue. */
export const idsOutdatedBy = (ledger, { id, status, startsAt }) =>
  planOf(ledger, id)
    .filter(notice => PAST_STATUSES.includes(status) || !isFor(startsAt, notice))
    .map(notice => notice.id);
