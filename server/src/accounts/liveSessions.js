import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { statement } from '../platform/statement.js';

const BATCHING = { cache: false, batchScheduleFn: setImmediate, maxBatchSize: 500 };

const loaders = new WeakMap();

const findSessions = statement(
  (ctx, { ids }) => sql`select id from sessions where id = any(${ids}::uuid[])`,
);

const loaderFor = ctx =>
  new DataLoader(async ids => {
    const found = new Set((await findSessions(ctx, { ids: `{${ids}}` })).map(({ id }) => id));
    return ids.map(id => found.has(id));
  }, BATCHING);

/**
 * Requests that arrive together share one query. Nothing is remembered, and the query starts after
 * they have all arrived, so an ended session is refused at once on every process.
 */
export function isSessionLive(ctx, id) {
  if (!loaders.has(ctx.db)) loaders.set(ctx.db, loaderFor(ctx));
  return loaders.get(ctx.db).load(id);
}
