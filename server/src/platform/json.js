import { sql } from 'kysely';

/** The busiest lists are written by the database: reading rows only to write them again costs more. */

export const isoText = column =>
  sql`to_char(${sql.ref(column)} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The JSON of a `record` shape, from the columns named as its fields. */
export function jsonOf({ properties }) {
  const fields = Object.entries(properties).map(
    ([name, { format }]) =>
      sql`${format === 'date-time' ? isoText(name) : sql.ref(name)} as "${sql.raw(name)}"`,
  );
  return sql`(select row_to_json(fields) from (select ${sql.join(fields)}) as fields)`;
}

/** Selects `json`, as text that the driver leaves alone. */
export const selectJson = shape => sql`${jsonOf(shape)}::text`.as('json');

/** The answer for a page whose items each have their `json`. */
export function answerList(reply, { items, ...rest }) {
  reply.type('application/json; charset=utf-8');
  return `{"items":[${items.map(item => item.json)}],${JSON.stringify(rest).slice(1)}`;
}
