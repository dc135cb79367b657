import { SECOND } from '@nogoya/rules';

async function ageOfOldest({ now }, rows, column) {
  const { oldest } = await rows.select(eb => eb.fn.min(column).as('oldest')).executeTakeFirst();
  return Math.max(0, now - (oldest ?? now)) / SECOND;
}

export default [
  {
    name: 'payment_polls_late_seconds',
    help: 'How long ago the most overdue open payment should have been checked',
    read: ctx =>
      ageOfOldest(
        ctx,
        ctx.db.selectFrom('payments').where('nextPollAt', 'is not', null),
        'nextPollAt',
      ),
  },
  {
    name: 'oldest_refund_seconds',
    help: 'The age of the oldest refund that is not paid',
    read: ctx =>
      ageOfOldest(
        ctx,
        ctx.db.selectFrom('refunds').where('status', '=', 'requested'),
        'requestedAt',
      ),
  },
];
