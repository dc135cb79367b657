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

async function readPage({ by, size }, cursor, fetchRows) {
  const rows = await fetchRows(cursor ? readCursor(cursor, by.length) : undefined);
  return toPage(rows, row => by.map(column => row[column.split('.').at(-1)]), size);
}

/** Fetches the page after `cursor`. The columns of `by` are selected, never null, and unique together. */
export const fetchPage = (query, { cursor, ...order }) =>
  readPage(order, cursor, after => selectPage(query, order, after).execute());

/** `fetchPage` as a `statement`. Gives `fetch(ctx, { cursor, ...values })`. */
export function pagedStatement(order, build) {
  const run = statement((ctx, values) => selectPage(build(ctx, values), order, values.after));
  return (ctx, { cursor, ...values }) =>
    readPage(order, cursor, after => run(ctx, { ...values, after }));
}
