import { cleanText, withoutAccents } from './input/text.js';
import { findSpecialty } from './specialties.js';

const COURTESY_TITLES = ['dr', 'dre', 'docteur', 'docteure', 'doctor', 'pr'];

const fold = text =>
  withoutAccents(text)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

/** The text that a doctor is found by. A search matches when it holds each of the search's terms. */
export function searchTextOf({ fullName, specialty, hospitalName, city }) {
  const known = findSpecialty(specialty);
  const otherWords = known ? [known.en, ...known.titles] : [];
  return [fullName, specialty, hospitalName, city, ...otherWords].map(fold).join(' ');
}

export const readSearchTerms = typed =>
  cleanText(typed)
    .split(/[\s.,]+/)
    .map(fold)
    .filter(term => term && !COURTESY_TITLES.includes(term));
