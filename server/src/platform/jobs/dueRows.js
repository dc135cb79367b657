import { sql } from 'kysely';

function claimBatch(tx, { table, key = 'id', batchSize = 1, due, claim, select }, passedOver) {
  const batch = due(tx.db.selectFrom(table), tx.now)
    .select(key)
    .$if(passedOver.length > 0, rows => rows.where(key, 'not in', passedOver))
    .limit(sql.lit(batchSize))
    .forNoKeyUpdate()
    .skipLocked();
  return tx.db
    .updateTable(table)
    .set(claim?.(tx.now) ?? { [key]: sql.ref(key) })
    .where(key, '=', sql`any(array${batch})`)
    .$call(rows => (select ? rows.returning(select) : rows.returningAll()))
    .execute();
}

/**
 * Makes the `run` of a job that works through a table's due rows, which no two processes share.
 *
 * - `due(rows, now)` narrows `table` to them, and `batchSize` of them are taken at a time.
 * - `claim(now)` gives the columns to set on each. For work that a crash must only delay, that is
 *   the time of its next try. `select` lists the columns to read, when it is not all of them.
 * - `settle(tx, rows)` commits with the claim. Between them, they leave no row due.
 * - `deliver(ctx, rows)` follows the commit and may wait on the network. It clears the next try
 *   of a row that is done or given up, and gives false to leave the rest for the next run.
 *
 * A batch that fails holds up no other, and fails the run at its end.
 */
export const onDueRows = job => async started => {
  const passedOver = [];
  const failures = [];

  for (let goesOn = true; goesOn;) {
    const ctx = started.with({ now: started.clock.now() });
    let rows = [];
    try {
      await ctx.transaction(async tx => {
        rows = await claimBatch(tx, job, passedOver);
        if (rows.length > 0) await job.settle?.(tx, rows);
      });
      goesOn = rows.length > 0 && (await job.deliver?.(ctx, rows)) !== false;
    } catch (error) {
      failures.push(error);
      passedOver.push(...rows.map(row => row[job.key ?? 'id']));
      goesOn = rows.length > 0;
    }
  }
  if (failures.length > 0) throw failures[0];
};
