import { TEST_DATABASE_URL } from '@nogoya/dev/testing/postgres.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { createLog } from '../log.js';
import { openPostgres } from './postgres.js';
import { statement } from './statement.js';

const world = serverUnderTest();

describe('a statement', () => {
  it('is built once for each form, and runs with each call’s own values', async () => {
    const build = vi.fn(
      ({ caller }, { words }) =>
        sql`select concat(${caller.id}::text, ${sql.join(Object.values(words), sql`::text, `)}::text) as said`,
    );
    const run = statement(build);
    const say = (id, words) =>
      run(world.newContext({ caller: { role: 'patient', id } }), { words: { ...words } });
    expect(await say('a', ['b'])).toEqual([{ said: 'ab' }]);
    expect(await say('c', ['d'])).toEqual([{ said: 'cd' }]);
    expect(await say('e', ['f', 'g'])).toEqual([{ said: 'efg' }]);
    expect(build).toHaveBeenCalledTimes(2);
  });

  it('fails when its text would keep one call’s value', async () => {
    const run = statement((ctx, { word }) => sql`select ${`%${word}%`}`);
    await expect(run(world.newContext(), { word: 'a' })).rejects.toThrow(TypeError);
  });
});

it('is not ready while it does not hear the other processes', async () => {
  vi.spyOn(world.newContext().bus, 'isDeaf').mockReturnValueOnce(true);
  expect((await world.anonymous.get('/health')).status).toBe(503);
  expect((await world.anonymous.get('/health')).status).toBe(200);
});

describe.runIf(TEST_DATABASE_URL)('on PostgreSQL', () => {
  const run = text => sql.raw(text).execute(world.db);

  it('runs a deadlocked transaction again, and publishes its frames once', async () => {
    const ctx = world.newContext();
    const frames = [];
    ctx.bus.subscribe('test', frame => frames.push(frame));
    let tries = 0;
    const lockBoth = (first, second) =>
      ctx.transaction(async tx => {
        const lock = key => sql`select pg_advisory_xact_lock(${key})`.execute(tx.db);
        tx.publish('test', first);
        await lock(first);
        tries++;
        await vi.waitUntil(() => tries > 1, 20_000);
        await lock(second);
      });
    await Promise.all([lockBoth(1, 2), lockBoth(2, 1)]);
    expect(tries).toBeGreaterThan(2);
    expect(frames.sort()).toEqual([1, 2]);
  });

  it('listens again once its connection is dropped', async () => {
    const database = openPostgres(world.newContext().settings.database, createLog('silent'));
    const [onPayload, onGap] = [vi.fn(), vi.fn()];
    await database.listen({ onPayload, onGap });

    database.dropListener();
    await vi.waitUntil(() => onGap.mock.calls.length === 1, 20_000);
    onPayload.mockClear();
    world.newContext().publish('test', {});
    await expect.poll(() => onPayload).toHaveBeenCalled();
    await database.close();
  });

  it('goes on answering when a migration adds a column under it', async () => {
    await run('create table growing as select 1 as id');
    const read = ({ db }) => db.selectFrom('growing').selectAll().where('id', '=', 1).execute();
    await world.db.connection().execute(async db => {
      const ctx = world.newContext({ db });
      await read(ctx);
      await run('alter table growing add a integer');
      expect(await read(ctx)).toEqual([{ id: 1, a: null }]);
      await run('alter table growing add b integer');
      expect(await ctx.transaction(read)).toEqual([{ id: 1, a: null, b: null }]);
    });
  });
});
