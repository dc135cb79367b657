import { DAY, dayOf, shift, toMs } from './time.js';

/** 'valid' through the whole of its last day, then 'expired'; or 'revoked'. */
export function prescriptionState({ revokedAt, validUntil }, now) {
  if (revokedAt) return 'revoked';
  return dayOf(now) > validUntil ? 'expired' : 'valid';
}

/** The lines that are still being taken, counted from their issue, each with when it ends. */
export const runningTreatments = (prescriptions, now) =>
  prescriptions
    .filter(({ revokedAt }) => !revokedAt)
    .flatMap(({ id, issuedAt, items }) =>
      items.map(item => ({
        ...item,
        prescriptionId: id,
        endsAt: shift(issuedAt, item.durationDays * DAY),
      })),
    )
    .filter(({ endsAt }) => endsAt > toMs(now));
