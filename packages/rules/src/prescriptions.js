import { dayOf } from './time.js';

/** 'valid' through the whole of its last day, then 'expired'; or 'revoked'. */
export function prescriptionState({ revokedAt, validUntil }, now) {
  if (revokedAt) return 'revoked';
  return dayOf(now) > validUntil ? 'expired' : 'valid';
}
