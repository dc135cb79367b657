/**
 * A transaction that can refuse and still commit the wrong answer that it has counted: `work` then
 * returns the refusal in place of throwing it.
 */
export async function counting(ctx, work) {
  const outcome = await ctx.transaction(work);
  if (outcome instanceof Error) throw outcome;
  return outcome;
}
