import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { DAY, shift } from '@nogoya/rules';
import { expect, it } from 'vitest';
import { createKeys } from './keys.js';
import { limit } from './limits.js';

const world = serverUnderTest();
const tries = limit({ name: 'tries', max: 1, windowMs: DAY });

it('keeps a lockout through a change of secret', async () => {
  await tries.spend(world.newContext(), '+2250700000012');
  const rotated = world.newContext({ keys: createKeys(['n'.repeat(32)]) });
  await expect(tries.check(rotated, '+2250700000012')).rejects.toThrow('too_many_requests');
});

it('keeps a lockout that 1.0.0 stored, and can lift it', async () => {
  const ctx = world.newContext();
  await world.db
    .insertInto('rateLimits')
    .values({ key: ctx.keys.sign('limit', 'tries awa'), used: 1, resetsAt: shift(ctx.now, DAY) })
    .execute();
  await expect(tries.spend(ctx, 'awa')).rejects.toThrow('too_many_requests');
  await tries.reset(ctx, 'awa');
  expect(await tries.spend(ctx, 'awa')).toBe(0);
});
