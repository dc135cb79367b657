import { MINUTE, shift } from '@nogoya/rules';
import { addressLimit } from '../limits.js';

const BLOCK = 100;

const blocks = addressLimit({
  name: 'requests',
  max: settings => Math.ceil(settings.requestsPerMinute / BLOCK),
  windowMs: MINUTE,
});

/**
 * The limit on all requests from one network address. A process counts in memory, and spends from
 * the count that all share once for each block of requests. Gives `admit(ctx)`, which may refuse.
 */
export function createRequestLimit() {
  let tallies;
  let forgetAt = 0;

  return async ctx => {
    if (forgetAt <= ctx.now) [tallies, forgetAt] = [new Map(), shift(ctx.now, MINUTE)];
    if (!tallies.has(ctx.address)) tallies.set(ctx.address, { count: 0, refusal: null });
    const tally = tallies.get(ctx.address);
    if (tally.refusal?.details.retryAt > ctx.now) throw tally.refusal;
    if (++tally.count % BLOCK > 0) return;

    await blocks.spend(ctx).catch(error => {
      if (error.status === 429) tally.refusal = error;
      throw error;
    });
  };
}
