import { cleanText, withoutAccents, withoutSeparators } from './input/text.js';
import { SPECIALTIES } from './specialties.js';

const COURTESY_TITLES = ['dr', 'dre', 'docteur', 'docteure', 'doctor', 'pr'];
const SEARCH_PUNCTUATION = /['’‘ʼ`´"«»“”.,;:!?()/]/g;

/** Drops case, accents, spaces and punctuation, which people type in every way. */
export const searchKey = text =>
  withoutSeparators(withoutAccents(cleanText(text)))
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(SEARCH_PUNCTUATION, '');

const wordsFor = ({ fr, en, titles }) => [fr, en, ...titles];

const BY_ANY_NAME = new Map(
  SPECIALTIES.flatMap(known => wordsFor(known).map(word => [searchKey(word), known])),
);

/** The same key for each name of a specialty, in either language. */
export const specialtyKey = name => searchKey(BY_ANY_NAME.get(searchKey(name))?.fr ?? name);

export const readSearchTerms = typed =>
  cleanText(typed)
    .split(/[\s.,]+/)
    .map(searchKey)
    .filter(term => term && !COURTESY_TITLES.includes(term));
