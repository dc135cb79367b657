import { PAGE_SIZE } from '@nogoya/rules';
import { sql } from 'kysely';
import { badCursor } from './refusals.js';
import { statement } from './statement.js';

export function readCursor(cursor, length) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (values.length === length && values.every(value => typeof value !== 'object')) return values;
  } catch {
    // Refused below, like any other cursor that the server did not make.
  }
  throw badCursor();
}

/** Makes a page of `size + 1` fetched rows. `keyOf` gives the values that the next one starts after. */
export function toPage(rows, keyOf, size = PAGE_SIZE) {
  const items = rows.slice(0, size);
  const nextCursor =
    rows.length > size
      ? Buffer.from(JSON.stringify(keyOf(items.at(-1)))).toString('base64url')
      : null;
  return { items, nextCursor };
}

function selectPage(query, { by, direction = 'desc', size = PAGE_SIZE }, after) {
  const columns = sql`(${sql.join(by.map(column => sql.ref(column)))})`;
  return by
    .reduce((sorted, column) => sorted.orderBy(column, direction), query)
    .$if(Boolean(after), rest =>
      rest.where(columns, direction === 'desc' ? '<' : '>', sql`(${sql.join(after)})`),
    )
    .limit(sql.lit(size + 1));
}

const afterOf = (cursor, { by }) => (cursor ? readCursor(cursor, by.length) : undefined);
const keyOf = (item, { by }) => by.map(column => item[column.split('.').at(-1)]);

/** Fetches the page after `cursor`. The columns of `by` are selected, never null, and unique together. */
export async function fetchPage(query, { cursor, ...order }) {
  const rows = await selectPage(query, order, afterOf(cursor, order)).execute();
  return toPage(rows, row => keyOf(row, order), order.size);
}

/** `fetchPage` as a `statement` whose rows have their `json`. Gives `fetch(ctx, { cursor, ...values })`. */
export function pagedStatement(order, build) {
  const run = statement((ctx, values) => selectPage(build(ctx, values), order, values.after));
  return async (ctx, { cursor, ...values }) => {
    const rows = await run(ctx, { after: afterOf(cursor, order), ...values });
    return toPage(rows, row => keyOf(JSON.parse(row.json), order), order.size);
  };
}
