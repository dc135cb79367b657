export const ownDependants = ctx =>
  ctx
    .own('dependants')
    .selectAll()
    .where('deletedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('fullName');

/** Leaves out the rows that the hospital keeps about a dependant who has been removed. */
export const ofPresentPeople = table => eb =>
  eb.not(
    eb.exists(
      eb
        .selectFrom('dependants as removed')
        .select('removed.id')
        .whereRef('removed.id', '=', `${table}.dependantId`)
        .where('removed.deletedAt', 'is not', null),
    ),
  );
