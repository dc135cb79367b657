import { searchKey } from './search.js';

const inAnyOrder = name =>
  name
    .split(/[\s,]+/)
    .map(searchKey)
    .sort()
    .join('');

/** One person's name is written with or without accents and capitals, and surname first or last. */
export const isSameName = (one, other) =>
  [searchKey, inAnyOrder].some(keyOf => keyOf(one) === keyOf(other));

export const isSamePerson = (one, other) =>
  one.birthDate === other.birthDate && isSameName(one.fullName, other.fullName);
