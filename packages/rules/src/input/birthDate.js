import { badInput } from '../refusal.js';
import { ageInYears, dayOf, isChild } from '../time.js';
import { cleanLine, withoutAccents, withPlainDashes } from './text.js';

const MAX_AGE_YEARS = 120;
export const MONTH_NAMES = [
  ['janvier', 'january'],
  ['fevrier', 'february'],
  ['mars', 'march'],
  ['avril', 'april'],
  ['mai', 'may'],
  ['juin', 'june'],
  ['juillet', 'july'],
  ['aout', 'august'],
  ['septembre', 'september'],
  ['octobre', 'october'],
  ['novembre', 'november'],
  ['decembre', 'december'],
];
const ISO = /^(\d{4})[ ./-]+(\d{1,2})[ ./-]+(\d{1,2})$/;
const DAY_FIRST = [
  /^(\d{1,2})[ ./-]+(\d{1,2})[ ./-]+(\d{4}|\d{2})$/,
  /^(\d{2})(\d{2})(\d{4}|\d{2})$/,
  /^(?:le )?(\d{1,2})(?: ?er|st|nd|rd|th)?[ ./-]*([a-z]{3,9})[ .,/-]*(\d{4}|\d{2})$/,
];
const YEAR_ALONE =
  /^(?:(?:nee?|ne\(e\)|born) )?(?:(?:vers|environ|en|about|around|circa|in|~) ?)?((?:1[89]|2\d)\d\d)(?: environ)?$/;

const dateEmpty = badInput('birth_date_empty', {
  fr: 'Entrez la date de naissance.',
  en: 'Enter the date of birth.',
});
const dateMalformed = badInput('birth_date_malformed', {
  fr: 'Écrivez le jour, le mois puis l’année, par exemple 03/04/1985.',
  en: 'Write the day, the month, then the year, such as 03/04/1985.',
});
const dateImpossible = badInput('birth_date_impossible', {
  fr: 'Cette date n’existe pas. Vérifiez le jour et le mois.',
  en: 'This date does not exist. Check the day and the month.',
});
const dayMissing = badInput('birth_date_needs_day', {
  fr: 'Pour un enfant, il faut aussi le jour et le mois, par exemple 03/04/2020.',
  en: 'For a child, the day and month are needed too, such as 03/04/2020.',
});
const dateFuture = badInput('birth_date_future', {
  fr: 'Cette date de naissance est dans le futur.',
  en: 'This date of birth is in the future.',
});
const dateTooOld = badInput('birth_date_too_old', {
  fr: 'Cette date donne un âge de plus de 120 ans. Vérifiez l’année.',
  en: 'This date gives an age over 120. Check the year.',
});

function readMonth(month) {
  if (/^\d/.test(month)) return Number(month);
  const matches = MONTH_NAMES.filter(names => names.some(name => name.startsWith(month)));
  if (matches.length !== 1) throw dateMalformed();
  return MONTH_NAMES.indexOf(matches[0]) + 1;
}

function splitDate(text) {
  const [, year] = text.match(YEAR_ALONE) ?? [];
  if (year) return { year, month: 1, day: 1, isYearAlone: true };
  const iso = text.match(ISO);
  if (iso) return { year: iso[1], month: Number(iso[2]), day: Number(iso[3]) };
  const parts = DAY_FIRST.map(pattern => text.match(pattern)).find(Boolean);
  if (!parts) throw dateMalformed();
  return { year: parts[3], month: readMonth(parts[2]), day: Number(parts[1]) };
}

const twoDigits = number => String(number).padStart(2, '0');

/** A two-digit year is the latest one that is not in the future. */
function wholeYear(year, monthAndDay, today) {
  if (year.length === 4) return year;
  const thisCentury = today.slice(0, 2) + year;
  return `${thisCentury}-${monthAndDay}` > today ? String(thisCentury - 100) : thisCentury;
}

/** Gives YYYY-MM-DD. A birth date is a calendar date, never an instant. */
export function readBirthDate(typed, now) {
  const text = withoutAccents(withPlainDashes(cleanLine(typed))).toLowerCase();
  if (!text) throw dateEmpty();

  const today = dayOf(now);
  const { year: typedYear, month, day, isYearAlone } = splitDate(text);
  const monthAndDay = `${twoDigits(month)}-${twoDigits(day)}`;
  const year = wholeYear(typedYear, monthAndDay, today);
  if (!dayOf(Date.UTC(year, month - 1, day)).endsWith(monthAndDay)) throw dateImpossible();

  const birthDate = `${year}-${monthAndDay}`;
  if (birthDate > today) throw dateFuture();
  if (ageInYears(birthDate, now) > MAX_AGE_YEARS) throw dateTooOld();
  // Many adults know only their year. A child's doses depend on the exact age.
  if (isYearAlone && isChild(birthDate, now)) throw dayMissing();
  return birthDate;
}
