// What a change of status asks of the payments area, as rows that its jobs take.

/** Marks an appointment's payable checkouts for closing at their next poll, and gives them. */
export const giveUpCheckouts = ({ db, now }, appointmentId) =>
  db
    .updateTable('payments')
    .set({ unwanted: true, nextPollAt: now })
    .where('appointmentId', '=', appointmentId)
    .where('unwanted', '=', false)
    .where('nextPollAt', 'is not', null)
    .returningAll()
    .execute();

/** Asks for a payment to go back whole. The table allows one refund for each payment. */
export const requestRefund = ({ db, now, wallets }, payment, cause) =>
  db
    .insertInto('refunds')
    .values({
      paymentId: payment.id,
      amountXof: payment.amountXof,
      cause,
      status: 'requested',
      requestedAt: now,
      nextTryAt: wallets[payment.provider].refund ? now : null,
    })
    .onConflict(conflict => conflict.column('paymentId').doNothing())
    .execute();

/** Refunds the payment that confirmed an appointment. Gives false for a free booking. */
export async function refundAppointment(ctx, appointmentId, cause) {
  const payment = await ctx.db
    .selectFrom('payments')
    .selectAll()
    .where('appointmentId', '=', appointmentId)
    .where('confirming', '=', true)
    .executeTakeFirst();
  if (payment) await requestRefund(ctx, payment, cause);
  return Boolean(payment);
}
