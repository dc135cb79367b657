import { shift } from '@nogoya/rules';
import { sql } from 'kysely';

/** Longer than any gateway is waited for, so that a second process never takes work under way. */
const FIRST_RETRY_SECONDS = 15;
const MOST_DOUBLINGS = 7;

/** 15 seconds after the first try, doubling up to 32 minutes. */
export const nextTryByCount = (now, triesColumn) =>
  sql`${now}::timestamptz + ${sql.lit(FIRST_RETRY_SECONDS)} * 2 ^ least(${sql.ref(triesColumn)}, ${sql.lit(MOST_DOUBLINGS)}) * interval '1 second'`;

/** `pace` lists `[ageMs, waitMs]` by rising age, and `thenMs` is the wait of anything older. */
export function nextTryByAge(now, bornAtColumn, { pace, thenMs }) {
  const steps = pace.map(
    ([ageMs, waitMs]) =>
      sql`when ${sql.ref(bornAtColumn)} > ${shift(now, -ageMs)} then ${shift(now, waitMs)}::timestamptz`,
  );
  return sql`case ${sql.join(steps, sql` `)} else ${shift(now, thenMs)} end`;
}
