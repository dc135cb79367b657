import { readSearchTerms } from './search.js';

export const RECORD_KINDS = ['prescription', 'document', 'consultation'];

/** Whether each term of a typed search is in one of the `texts`. */
export function matchesSearch(texts, typed) {
  const words = texts.map(text => readSearchTerms(text).join('')).join('|');
  return readSearchTerms(typed).every(term => words.includes(term));
}
