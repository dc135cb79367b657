/** The patient's latest stay in the call, if it began after `since`. */
export const findReturn = ({ db }, appointmentId, since) =>
  db
    .selectFrom('callStays')
    .select('endedAt')
    .where(eb => eb.and({ appointmentId, role: 'patient' }))
    .where('startedAt', '>', since)
    .orderBy('startedAt', 'desc')
    .executeTakeFirst();
