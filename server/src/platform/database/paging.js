import { PAGE_SIZE } from '@nogoya/rules';
import { sql } from 'kysely';
import { arrayOf } from '../input/shapes.js';
import { compileShape } from '../input/validation.js';
import { badCursor } from '../refusals.js';
import { statement } from './statement.js';

/** `by` maps the columns that order a list to their shapes. They are never null, and unique together. */
export function pagingBy(by, size = PAGE_SIZE) {
  const names = Object.keys(by).map(column => column.split('.').at(-1));
  const isKey = compileShape(
    arrayOf(Object.values(by), { minItems: names.length, maxItems: names.length }),
  );

  return {
    /** Gives the fields of the item that the page starts after, or nothing for the first page. */
    readCursor(cursor) {
      if (!cursor) return undefined;
      try {
        const key = JSON.parse(Buffer.from(cursor, 'base64url'));
        if (isKey(key)) return Object.fromEntries(names.map((name, index) => [name, key[index]]));
      } catch {
        // Refused below, like any other cursor that the server did not make.
      }
      throw badCursor();
    },

    /** `rows` holds more than a page when there is more. */
    toPage(rows, length = size) {
      const items = rows.slice(0, length);
      if (rows.length <= length) return { items, nextCursor: null };
      const key = JSON.stringify(names.map(name => items.at(-1)[name]));
      return { items, nextCursor: Buffer.from(key).toString('base64url') };
    },
  };
}

/**
 * Declares a list from a `statement` that selects the columns of `by`.
 * Gives `fetchPage(ctx, { cursor, ...values })`.
 */
export function pagedList({ by, direction = 'desc', size = PAGE_SIZE }, build) {
  const { readCursor, toPage } = pagingBy(by, size);
  const run = statement((ctx, { after, ...values }) =>
    selectPage(build(ctx, values), { by, direction, size, after }),
  );
  return async (ctx, { cursor, ...values } = {}) =>
    toPage(await run(ctx, { after: readCursor(cursor), ...values }));
}

export function selectPage(query, { by, direction = 'desc', size, after }) {
  const columns = Object.keys(by);
  return columns
    .reduce((sorted, column) => sorted.orderBy(column, direction), query)
    .$if(Boolean(after), rest =>
      rest.where(
        sql`(${sql.join(columns.map(column => sql.ref(column)))})`,
        direction === 'desc' ? '<' : '>',
        sql`(${sql.join(Object.values(after))})`,
      ),
    )
    .limit(sql.lit(size + 1));
}
