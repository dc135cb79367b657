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
