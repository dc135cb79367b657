import { MINUTE, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { tooManyRequests } from './refusals.js';

/**
 * Declares a limit of `max` uses per subject in `windowMs`, shared by every process. With
 * `pauseMs`, the last allowed use starts a pause of that length. `refuse` gets `{ retryAt }`.
 * A use spent in a transaction is given back when that transaction fails.
 * The count of a subject that `isId` outlives a rotation of the secrets.
 */
export function limit({ name, max, windowMs, pauseMs, isId, refuse = tooManyRequests }) {
  // Other subjects are phone numbers and network addresses, which the table has no need to hold.
  const keyOf = (ctx, subject) =>
    isId ? `${name} ${subject}` : ctx.keys.sign('limit', `${name} ${subject}`);
  const maxOf = ctx => (typeof max === 'function' ? max(ctx.settings) : max);

  return {
    /** Refuses when no use is left, and spends none. */
    async check(ctx, subject) {
      const full = await ctx.db
        .selectFrom('rateLimits')
        .select('resetsAt')
        .where('key', '=', keyOf(ctx, subject))
        .where('used', '>=', maxOf(ctx))
        .where('resetsAt', '>', ctx.now)
        .executeTakeFirst();
      if (full) throw refuse({ retryAt: full.resetsAt });
    },

    /** Spends one use and gives the number left, or refuses. */
    async spend(ctx, subject) {
      const lapsed = sql`rate_limits.resets_at <= ${ctx.now}`;
      const pausedUntil = pauseMs ? shift(ctx.now, pauseMs) : sql`rate_limits.resets_at`;
      const { used, resetsAt } = await ctx.db
        .insertInto('rateLimits')
        .values({ key: keyOf(ctx, subject), used: 1, resetsAt: shift(ctx.now, windowMs) })
        .onConflict(conflict =>
          conflict.column('key').doUpdateSet({
            used: sql`case when ${lapsed} then 1 else rate_limits.used + 1 end`,
            resetsAt: sql`case when ${lapsed} then excluded.resets_at
              when rate_limits.used + 1 = ${maxOf(ctx)} then ${pausedUntil}
              else rate_limits.resets_at end`,
          }),
        )
        .returning(['used', 'resetsAt'])
        .executeTakeFirstOrThrow();
      if (used > maxOf(ctx)) throw refuse({ retryAt: resetsAt });
      return maxOf(ctx) - used;
    },

    giveBack: (ctx, subject) =>
      ctx.db
        .updateTable('rateLimits')
        .set({ used: sql`greatest(used - 1, 0)` })
        .where('key', '=', keyOf(ctx, subject))
        .execute(),

    reset: (ctx, subject) =>
      ctx.db.deleteFrom('rateLimits').where('key', '=', keyOf(ctx, subject)).execute(),
  };
}

/** A limit on the client's network address, which a whole carrier may share. */
export function addressLimit(definition) {
  const { check, spend } = limit(definition);
  const onAddress = use => async ctx => ctx.settings.limitAddresses && use(ctx, ctx.address);
  return { check: onAddress(check), spend: onAddress(spend) };
}

export const forgetLapsedLimits = {
  name: 'forget lapsed limits',
  everyMs: 10 * MINUTE,
  run: ({ db, now }) => db.deleteFrom('rateLimits').where('resetsAt', '<=', now).execute(),
};
