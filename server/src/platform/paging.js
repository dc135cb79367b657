import { PAGE_SIZE } from '@nogoya/rules';
import { sql } from 'kysely';
import { badCursor } from './refusals.js';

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

/** Fetches the page after `cursor`. The columns of `by` are selected, never null, and unique together. */
export async function fetchPage(query, { by, direction = 'desc', cursor, size = PAGE_SIZE }) {
  let ordered = by.reduce((sorted, column) => sorted.orderBy(column, direction), query);
  if (cursor) {
    const columns = sql`(${sql.join(by.map(column => sql.ref(column)))})`;
    const values = sql`(${sql.join(readCursor(cursor, by.length))})`;
    ordered = ordered.where(columns, direction === 'desc' ? '<' : '>', values);
  }
  const rows = await ordered.limit(size + 1).execute();
  return toPage(rows, row => by.map(column => row[column.split('.').at(-1)]), size);
}
