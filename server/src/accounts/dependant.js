import { SEXES } from '@nogoya/rules';
import { day, nullable, number, oneOf, record, text, uuid } from '../platform/input/shapes.js';

export const DEPENDANT = record({
  id: uuid,
  fullName: text,
  birthDate: day,
  sex: oneOf(SEXES),
  weightKg: nullable(number),
  weighedOn: nullable(day),
  notes: nullable(text),
});

export const ownDependants = ctx =>
  ctx.own('dependants').selectAll().where('deletedAt', 'is', null);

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
