/** The account holder or the dependant whom an appointment is for, unless they have been deleted. */
export const findPersonSeen = ({ db }, { patientId, dependantId }) =>
  db
    .selectFrom(dependantId ? 'dependants' : 'patients')
    .selectAll()
    .where('id', '=', dependantId ?? patientId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
