import { DAY, HOLD_MS, HOUR, MINUTE, PROVIDERS, SECOND, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { onDueRows } from '../platform/jobs/dueRows.js';
import { nextTryByAge } from '../platform/jobs/nextTry.js';
import { checkQuietly } from './checkPayment.js';

export const HOLD_POLL_MS = 30 * SECOND;
const POLL_FOR_MS = DAY;

const POLLS = {
  pace: [
    [HOLD_MS, HOLD_POLL_MS],
    [HOUR, 2 * MINUTE],
  ],
  thenMs: HOUR,
};

const handOverStale = ({ db, now }, payments) =>
  db
    .updateTable('payments')
    .set({ nextPollAt: null, doubt: sql`case when status = 'pending' then 'unanswered' end` })
    .where(
      'id',
      'in',
      payments.map(({ id }) => id),
    )
    .where('nextPollAt', 'is not', null)
    .where('createdAt', '<=', shift(now, -POLL_FOR_MS))
    .execute();

/** A job for each wallet, so that one that hangs holds up no payment of the other's. */
export default PROVIDERS.map(provider => ({
  name: `poll open payments at ${provider}`,
  everyMs: 2 * SECOND,
  run: onDueRows({
    table: 'payments',
    batchSize: 25,
    due: (payments, now) =>
      payments
        .where('provider', '=', provider)
        .where('nextPollAt', '<=', now)
        .orderBy('nextPollAt'),
    claim: now => ({ nextPollAt: nextTryByAge(now, 'createdAt', POLLS) }),
    async deliver(ctx, payments) {
      await checkQuietly(ctx, payments);
      await handOverStale(ctx, payments);
    },
  }),
}));
