import { shift } from '@nogoya/rules';
import { sql } from 'kysely';

const BATCH_SIZE = 25;

/**
 * Yields a table's rows in batches as `dueAt` comes, having moved it on first, so that no other
 * process takes them and a crash only delays them. `pace` lists `[ageMs, waitMs]` by rising age.
 */
export async function* claimDue({ db, now }, { table, dueAt, bornAt, pace, thenMs }) {
  const steps = pace.map(
    ([ageMs, waitMs]) =>
      sql`when ${sql.ref(bornAt)} > ${shift(now, -ageMs)} then ${shift(now, waitMs)}::timestamptz`,
  );
  const claim = db
    .with('due', query =>
      query
        .selectFrom(table)
        .select('id')
        .where(dueAt, '<=', now)
        .orderBy(dueAt)
        .limit(BATCH_SIZE)
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .updateTable(table)
    .set(dueAt, sql`case ${sql.join(steps, sql` `)} else ${shift(now, thenMs)} end`)
    .where('id', 'in', eb => eb.selectFrom('due').select('id'))
    .returningAll();

  for (let rows = await claim.execute(); rows.length > 0; rows = await claim.execute()) yield rows;
}
