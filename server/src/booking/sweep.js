/**
 * Runs `change(tx, row)` on each appointment that `narrow` selects, one transaction each. The
 * conditions are checked again under the row's lock, so several processes may sweep at once.
 */
export async function sweep(ctx, narrow, change) {
  const due = await narrow(ctx.db.selectFrom('appointments')).select('id').execute();
  const failures = [];
  for (const { id } of due) {
    await ctx
      .transaction(async tx => {
        const appointment = await narrow(tx.db.selectFrom('appointments'))
          .selectAll()
          .where('id', '=', id)
          .forNoKeyUpdate()
          .executeTakeFirst();
        if (appointment) await change(tx, appointment);
      })
      .catch(error => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}
