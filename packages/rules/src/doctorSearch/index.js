// Apart from the package's main entry, so that the vocabulary stays out of the app's bundle.
import { cleanText, withPlainDashes } from '../input/text.js';
import { searchKey, specialtyKey } from '../search.js';
import { SPECIALTIES } from '../specialties.js';
import { ASIDES, COMPLAINTS, FILLERS, PEOPLE, TELLING } from './vocabulary.js';

// A shorter start of a patient's word is too often the start of a name.
const SHORTEST_START = 4;
const LONGEST_PHRASE = 4;

const ELISION = /(^|\s)(?:[ldjcs]|qu)['’‘ʼ`´]/gi;
// "N Guessan", typed with no apostrophe.
const LONE_NASAL = /(^|\s)([nm])['’‘ʼ`´]?\s+(?=\S)/gi;
// Anywhere else it is French, and a filler.
const SON = /\b(?:my|our)\s+sons?\b/gi;

const singular = key => key.replace(/(...)s$|(....)x$/, '$1$2').replace(/ie$/, 'y');
const keysOf = (text, gaps) => withPlainDashes(text).split(gaps).map(searchKey).filter(Boolean);

/**
 * What a name is found by, each from its start: every word, alone and run into those that follow.
 * "Paul N'Guessan" gives "guessan" and "nguessan" among others.
 */
export function searchWordsOf(name) {
  const words = keysOf(name, /[\s'’‘ʼ`´.,/()-]+/);
  return [...new Set(words.flatMap((word, at) => [word, words.slice(at).join('')]))];
}

const [FILLER_KEYS, TELLING_KEYS, ASIDE_KEYS] = [FILLERS, TELLING, ASIDES].map(
  words => new Set(words.map(searchKey).flatMap(key => [key, `${key}s`])),
);

const wordsOf = typed =>
  keysOf(
    cleanText(typed).replace(ELISION, '$1').replace(LONE_NASAL, '$1$2').replace(SON, 'boy'),
    /[\s.,;:!?/()&+-]+/,
  );
const termsOf = words => words.filter(key => !FILLER_KEYS.has(key));

const phraseOf = terms => terms.map(singular).join('');

const RANKS = { title: 0, person: 1, complaint: 2 };
const TITLES = SPECIALTIES.map(({ fr, en, titles }) => [fr, [fr, en, ...titles]]);

function addTo(meanings, key, rank, specialty) {
  if (!meanings.has(key)) meanings.set(key, { rank, specialties: new Set() });
  meanings.get(key).specialties.add(specialtyKey(specialty));
}

/** The meaning of each whole phrase, and that of each start of one, for a word still being typed. */
const [WHOLE, BEGUN] = [new Map(), new Map()];
for (const [rank, lists] of [
  [RANKS.title, TITLES],
  [RANKS.person, Object.entries(PEOPLE)],
  [RANKS.complaint, Object.entries(COMPLAINTS)],
]) {
  const isTitle = rank === RANKS.title;
  for (const [specialty, phrases] of lists) {
    for (const terms of phrases.map(wordsOf).map(termsOf)) {
      addTo(WHOLE, phraseOf(terms), rank, specialty);
      for (const word of isTitle ? searchWordsOf(terms.join(' ')) : [terms.join('')]) {
        for (let end = isTitle ? 1 : SHORTEST_START; end <= word.length; end++)
          addTo(BEGUN, word.slice(0, end), rank, specialty);
      }
    }
  }
}

/** Joins the terms that make a phrase of the vocabulary, longest first, and gives each its meaning. */
function readPhrases(terms) {
  if (terms.length === 0) return [];
  let length = Math.min(LONGEST_PHRASE, terms.length);
  while (length > 1 && !WHOLE.has(phraseOf(terms.slice(0, length)))) length--;
  const phrase = terms.slice(0, length);
  return [
    { term: phrase.join(''), ...WHOLE.get(phraseOf(phrase)) },
    ...readPhrases(terms.slice(length)),
  ];
}

/** Those that the weightiest words agree on, or else all that they name. */
function specialtiesFor(needs) {
  const best = Math.min(...needs.map(({ rank }) => rank));
  const lists = needs.filter(({ rank }) => rank === best).map(need => [...need.specialties]);
  const agreed = lists.flat().filter(key => lists.every(list => list.includes(key)));
  return [...new Set(agreed.length > 0 ? agreed : lists.flat())];
}

/**
 * Reads a typed search as a list of `{ term, specialties }`. A doctor is found when, for each, one
 * of their search words starts with the term, if there is one, or their specialty's key is listed.
 * `isSearchWord` tells whether any doctor has a word: in a patient's sentence, the others are
 * passed over.
 */
export function readDoctorSearch(typed, isSearchWord) {
  const words = wordsOf(typed);
  const phrases = readPhrases(termsOf(words));
  const needs = phrases.filter(({ specialties }) => specialties);
  const isSentence = needs.some(({ rank }) => rank > RANKS.title);
  const isTelling = words.some(key => TELLING_KEYS.has(key));
  const isName = term => isSearchWord(term) && !(isTelling && ASIDE_KEYS.has(term));
  const wanted = specialtiesFor(needs);
  return phrases.flatMap(({ term, specialties }) => {
    if (specialties) return { term: isTelling ? null : term, specialties: wanted };
    if (isSentence) return isName(term) ? { term, specialties: [] } : [];
    return { term, specialties: [...(BEGUN.get(term)?.specialties ?? [])] };
  });
}
