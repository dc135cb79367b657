import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { statement } from './statement.js';

/**
 * For a hot query that reads at most one row: up to `maxBatchSize` calls that come together share
 * one round trip. Nothing is remembered, and the query starts after them all, so no answer is stale.
 * `types` names each value's SQL type, which it must fit, and `build(values)` gives the query.
 * Gives `find(ctx, values)`.
 */
export function sharedLookup({ types, maxBatchSize }, build) {
  const names = Object.keys(types);
  const columns = sql.raw(names.map(name => `"${name}" ${types[name]}`).join());
  const query = build(Object.fromEntries(names.map(name => [name, sql.raw(`given."${name}"`)])));
  // The offset stops the planner from trading an index for a scan that all the calls would share.
  const run = statement(
    (ctx, { calls }) => sql`select given.ordinality as turn, found.*
      from rows from (json_to_recordset(${calls}::text::json) as (${columns})) with ordinality as given,
        lateral (${query} offset 0) as found`,
  );

  async function findAll(calls) {
    const rows = await run(calls[0].ctx, { calls: JSON.stringify(calls.map(call => call.values)) });
    const found = calls.map(() => undefined);
    for (const row of rows) found[row.turn - 1] = row;
    return found;
  }

  const options = { cache: false, batchScheduleFn: setImmediate, maxBatchSize };
  const loaders = new WeakMap();
  return (ctx, values) => {
    if (!loaders.has(ctx.db)) loaders.set(ctx.db, new DataLoader(findAll, options));
    return loaders.get(ctx.db).load({ ctx, values });
  };
}
