/** The account holder or the dependant whom an appointment is for, unless they have been deleted. */
export async function findPersonSeen({ db }, { patientId, dependantId }) {
  const person = await db
    .selectFrom(dependantId ? 'dependants' : 'patients')
    .selectAll()
    .where('id', '=', dependantId ?? patientId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return person && { weightKg: null, weighedOn: null, ...person };
}
