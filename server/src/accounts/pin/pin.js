import { createHmac, randomBytes } from 'node:crypto';
import { cleanText, readPin } from '@nogoya/rules';
import { pagedList } from '../../platform/database/paging.js';
import { uuid } from '../../platform/input/shapes.js';
import { isSameSecret } from '../../platform/keys.js';
import { updatePatient } from '../contactChanges.js';
import { announceFamily } from '../person.js';
import { pinRequired, pinWrong } from '../refusals.js';
import { cancelReset } from './reset.js';
import { checkPinBlock, countWrongPin } from './tries.js';

const PURPOSE = 'PIN key';

const hashOf = (key, pin) => createHmac('sha256', key).update(pin).digest('base64url');
const seal = ({ keys }, key) => keys.seal(PURPOSE, key).toString('base64');
const keyOf = ({ keys }, { pinKey }) => keys.open(PURPOSE, Buffer.from(pinKey, 'base64'));

/** A null `pin` removes it. */
export function storePin(ctx, { id, pinVersion }, pin) {
  const key = randomBytes(32);
  announceFamily(ctx, id);
  return updatePatient(ctx, id, {
    pinHash: pin && hashOf(key, pin),
    pinKey: pin && seal(ctx, key),
    pinVersion: pinVersion + 1,
  });
}

/**
 * Gives null for the right PIN, which cancels a reset, or when the account has none. The refusal is
 * returned, not thrown, so that the transaction commits the wrong try that it counted.
 */
export async function pinRefusal(ctx, patient, typed) {
  if (!patient.pinHash) return null;
  if (!cleanText(typed)) return pinRequired({ resetAt: patient.pinResetAt });
  await checkPinBlock(ctx, patient);
  if (!isSameSecret(patient.pinHash, hashOf(keyOf(ctx, patient), readPin(typed))))
    return pinWrong({ triesLeft: await countWrongPin(ctx, patient) });
  await cancelReset(ctx, patient);
  return null;
}

const fetchKeys = pagedList({ by: { id: uuid }, size: 500 }, ({ db }) =>
  db.selectFrom('patients').select(['id', 'pinKey']).where('pinKey', 'is not', null),
);

/** Seals every PIN's key again with the first secret. Gives their `count`, and the `lostIds`. */
export async function resealPins(ctx, cursor, outcome = { count: 0, lostIds: [] }) {
  const { items, nextCursor } = await fetchKeys(ctx, { cursor });
  for (const unchanged of items) {
    let pinKey;
    try {
      pinKey = seal(ctx, keyOf(ctx, unchanged));
    } catch {
      outcome.lostIds.push(unchanged.id);
      continue;
    }
    await ctx.db
      .updateTable('patients')
      .set({ pinKey })
      .where(eb => eb.and(unchanged))
      .execute();
    outcome.count++;
  }
  return nextCursor ? resealPins(ctx, nextCursor, outcome) : outcome;
}
