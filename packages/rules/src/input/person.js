import { badInput } from '../refusal.js';
import { cleanLine, countCharacters, withPlainDashes } from './text.js';

export const SEXES = ['F', 'M', 'other'];
const NAME_LENGTH = { min: 2, max: 100 };
const WEIGHT_KG = { min: 0.5, max: 300 };

const nameEmpty = badInput('name_empty', {
  fr: 'Entrez le nom complet.',
  en: 'Enter the full name.',
});
const nameHasDigits = badInput('name_has_digits', {
  fr: 'Un nom ne contient pas de chiffres.',
  en: 'A name cannot contain digits.',
});
const nameMalformed = badInput('name_malformed', {
  fr: 'Un nom s’écrit avec des lettres, des espaces, des traits d’union, des points, des virgules et des apostrophes.',
  en: 'A name is written with letters, spaces, hyphens, dots, commas and apostrophes.',
});
const nameLength = badInput('name_length', {
  fr: 'Un nom compte 2 à 100 caractères.',
  en: 'A name has 2 to 100 characters.',
});
const choiceMissing = badInput('choice_missing', {
  fr: 'Choisissez une réponse.',
  en: 'Choose an answer.',
});
const consentMissing = badInput('consent_missing', {
  fr: 'Cochez cette case pour continuer.',
  en: 'Tick this box to continue.',
});
const weightMalformed = badInput('weight_malformed', {
  fr: 'Entrez un poids entre 0,5 et 300 kg, par exemple 12,5.',
  en: 'Enter a weight between 0.5 and 300 kg, such as 12.5.',
});

export function readFullName(typed) {
  const name = withPlainDashes(cleanLine(typed)).replace(/[\u2018\u2019\u02bc\u00b4`]/g, "'");
  if (!name) throw nameEmpty();
  if (/\p{Nd}/u.test(name)) throw nameHasDigits();
  const signs = name.replace(/\p{L}\p{M}*/gu, '');
  if (signs === name || /[^ .,'-]/.test(signs)) throw nameMalformed();
  const length = countCharacters(name);
  if (length < NAME_LENGTH.min || length > NAME_LENGTH.max) throw nameLength();
  return name;
}

export function readChoice(chosen) {
  if (!chosen) throw choiceMissing();
  return chosen;
}

export function readConsent(isGiven) {
  if (!isGiven) throw consentMissing();
  return true;
}

/** Gives kilograms, or null when nothing was typed. */
export function readWeight(typed) {
  const text = cleanLine(typed);
  if (!text) return null;
  const [, number] = text.match(/^(\d{1,3}(?:[.,]\d{1,3})?) ?(?:kgs?|kilos?)?$/i) ?? [];
  const kg = Number(number?.replace(',', '.'));
  if (!(kg >= WEIGHT_KG.min && kg <= WEIGHT_KG.max)) throw weightMalformed();
  return kg;
}

/** The first letters of the first and last words: "AT" for Awa Traoré. */
export function initialsOf(fullName) {
  const words = fullName.split(' ');
  const ends = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return ends
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();
}
