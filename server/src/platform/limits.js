import { hash } from 'node:crypto';
import { MINUTE, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { tooManyRequests } from './refusals.js';

/**
 * Declares a limit of `max` uses per subject in `windowMs`, shared by every process. With
 * `pauseMs`, the last allowed use starts a pause of that length. `refuse` gets `{ retryAt }`.
 * A use spent in a transaction is given back when that transaction fails.
 */
export function limit({ name, max, windowMs, pauseMs, refuse = tooManyRequests }) {
  // No secret goes into a key, or a rotation would lift every lockout. One that 1.0.0 signed runs out.
  const keyOf = ({ keys, now }, subject) => sql`coalesce(
    (select key from rate_limits where key = ${keys.sign('limit', `${name} ${subject}`)} and resets_at > ${now}),
    ${hash('sha256', `${name} ${subject}`, 'base64url')}
  )`;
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
  // Signed, since the database holds no network address and a plain hash of one can be reversed.
  const onAddress = use => async ctx =>
    ctx.settings.limitAddresses && use(ctx, ctx.keys.sign('address', String(ctx.address)));
  return { check: onAddress(check), spend: onAddress(spend) };
}

export const forgetLapsedLimits = {
  name: 'forget lapsed limits',
  everyMs: 10 * MINUTE,
  run: ({ db, now }) => db.deleteFrom('rateLimits').where('resetsAt', '<=', now).execute(),
};
