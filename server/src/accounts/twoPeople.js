import { DAY, isSameName, shift } from '@nogoya/rules';
import { colleagueNeeded } from './refusals.js';

const APART_MS = 30 * DAY;

// One side gives the SMS code, and the other what sign-in asks after it.
const SIDES = [['number_moved'], ['birth_date_corrected', 'pin_reset', 'block_lifted']];

/** No member of staff may open an account alone. A member is a name, whatever its credentials. */
export async function checkTwoPeople({ db, caller, now }, patientId, action) {
  if (!SIDES.flat().includes(action)) return;
  const holders = db.selectFrom('credentials').select('holder');
  const { holder } = await holders.where('id', '=', caller.sessionId).executeTakeFirstOrThrow();
  const earlier = await holders
    .innerJoin('accessLog', 'credentialId', 'credentials.id')
    .where('patientId', '=', patientId)
    .where('at', '>=', shift(now, -APART_MS))
    .where(
      'action',
      'in',
      SIDES.find(side => !side.includes(action)),
    )
    .execute();
  if (earlier.some(other => isSameName(other.holder, holder))) throw colleagueNeeded();
}
