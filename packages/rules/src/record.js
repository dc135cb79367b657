import { readSearchTerms, searchKey } from './search.js';

export const RECORD_KINDS = ['prescription', 'document', 'consultation'];

const textsOf = ({ title, advice, drugNames = [], doctor, personName }) => [
  title,
  advice,
  ...drugNames,
  doctor?.fullName,
  doctor?.specialty,
  personName,
];

/** Gives the test that an entry of the record holds each term of a typed search. */
export function recordSearch(typed) {
  const terms = readSearchTerms(typed);
  return entry => terms.every(term => textsOf(entry).some(text => searchKey(text).includes(term)));
}
