import { DAY, HOLD_MS, HOUR, MINUTE, SECOND, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { checkQuietly } from './checkPayment.js';
import { claimDue } from './claimDue.js';

export const HOLD_POLL_MS = 30 * SECOND;
const POLL_FOR_MS = DAY;

const POLLS = {
  table: 'payments',
  dueAt: 'nextPollAt',
  bornAt: 'createdAt',
  pace: [
    [HOLD_MS, HOLD_POLL_MS],
    [HOUR, 2 * MINUTE],
  ],
  thenMs: HOUR,
};

const handOverStale = ({ db, now }, ids) =>
  db
    .updateTable('payments')
    .set({ nextPollAt: null, doubt: sql`case when status = 'pending' then 'unanswered' end` })
    .where('id', 'in', ids)
    .where('nextPollAt', 'is not', null)
    .where('createdAt', '<=', shift(now, -POLL_FOR_MS))
    .execute();

export default {
  name: 'poll open payments',
  everyMs: 2 * SECOND,
  async run(ctx) {
    for await (const payments of claimDue(ctx, POLLS)) {
      await checkQuietly(ctx, payments);
      await handOverStale(
        ctx,
        payments.map(payment => payment.id),
      );
    }
  },
};
