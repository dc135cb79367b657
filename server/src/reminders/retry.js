import { sql } from 'kysely';

/** Longer than any gateway is waited for, so that a second process never takes work under way. */
export const FIRST_RETRY_SECONDS = 15;
const MOST_DOUBLINGS = 7;

/** When to try again: 15 seconds after the first try, doubling up to 32 minutes. */
export const retryTime = (now, triesColumn) =>
  sql`${now}::timestamptz + ${sql.lit(FIRST_RETRY_SECONDS)} * 2 ^ least(${sql.ref(triesColumn)}, ${sql.lit(MOST_DOUBLINGS)}) * interval '1 second'`;
