import {
  searchKey,
  SPECIALTIES,
  specialtyKey,
  withoutAccents,
  withPlainDashes,
} from '@nogoya/rules';
import { SLOT_DURATIONS } from '../slots.js';
import { toTime } from './calendars.js';

/** What is wrong with a cell or a row, for the operator to read. */
export class RowProblem extends Error {}

const MAX_FEE_XOF = 10_000_000;
const NO_VALUE =
  /^(n[ ./]*[acdr]\.?|s\/o|null|none|neant|aucune?|inconnue?|non (renseignee?|disponible)|[-?./_]+)$/;
const WEEKDAYS = [
  'dimanche sunday',
  'lundi monday',
  'mardi tuesday',
  'mercredi wednesday',
  'jeudi thursday',
  'vendredi friday',
  'samedi saturday',
];

function refuse(cell, expected) {
  throw new RowProblem(`"${cell}" is not ${expected}`);
}

export const plain = cell => withPlainDashes(withoutAccents(cell)).toLowerCase();

const readList = cell =>
  cell
    .replace(/#?(?<!\p{L})n\/[ad]\b/giu, '')
    .split(/[,;/+|&]| et | and /i)
    .map(item => contentOf(item.trim()))
    .filter(Boolean);

/** What a cell holds: nothing where a mark stands for "no value", and no quotes typed around it. */
export function contentOf(cell = '') {
  if (/^#(n\/[ad]|[a-z/0]+[!?]|#+)$/.test(plain(cell)))
    refuse(cell, 'a value, but the error of a formula');
  if (NO_VALUE.test(plain(cell))) return '';
  return cell.replace(/^['"“«] ?([^"“”«»]*?) ?['"”»]?$|^([^"“”«»]*?) ?["”»]$/, '$1$2');
}

export function readSex(cell) {
  if (/^(f|femme|feminin|female|woman)$/.test(plain(cell))) return 'F';
  return /^([hm]|homme|masculin|male|man)$/.test(plain(cell)) ? 'M' : refuse(cell, '"F" or "M"');
}

export function readYesNo(cell) {
  if (/^(oui|o|yes|y|vrai|true|1|x)$/i.test(cell)) return true;
  return /^(non|n|no|faux|false|0)$/i.test(cell) ? false : refuse(cell, '"oui" or "non"');
}

/** The franc has no cents, so a dot or a comma before three digits can only group thousands. */
export function readFee(cell) {
  const [, digits] =
    cell
      .replace(/ ?(f? ?cfa|xof|francs?( cfa)?|f) ?/i, '')
      .match(/^(\d{1,3}(?:[ .,']\d{3})+|\d+)(?:[.,]00?)?$/) ?? [];
  const fee = Number(digits?.replace(/\D/g, ''));
  return fee <= MAX_FEE_XOF ? fee : refuse(cell, 'a fee in whole francs, such as 10 000');
}

export function readTime(cell) {
  const [, hours, minutes = 0, half] =
    plain(cell).match(/^(\d\d?)(?: ?[h:] ?(?:([0-5]\d)(?::00)?)?)? ?([ap]m)?$/) ?? [];
  const total = (half ? (hours % 12) + (half === 'pm' ? 12 : 0) : hours) * 60 + Number(minutes);
  return total <= 24 * 60 ? total : refuse(cell, 'a time, such as 8h30 or 08:30');
}

/** Weekly hours as the operator would write them. */
export function writeHours(spans) {
  return spans
    .toSorted((one, other) => one.weekday - other.weekday || one.fromMin - other.fromMin)
    .map(
      ({ weekday, fromMin, untilMin, durationMin }) =>
        `${WEEKDAYS[weekday].split(' ')[0]} ${toTime(fromMin)}-${toTime(untilMin)} by ${durationMin}`,
    )
    .join(', ');
}

export function readDuration(cell) {
  const [, minutes] =
    plain(cell).match(/^(?:00?:)?(\d\d)(?:[:.,]00?| ?(?:mn|min|minutes)\.?)?$/) ?? [];
  return SLOT_DURATIONS.includes(Number(minutes))
    ? Number(minutes)
    : refuse(cell, '15 or 30 minutes');
}

/** Reads "lundi", "lun, mer" or "du lundi au vendredi". */
export function readWeekdays(cell) {
  function readOne(word) {
    const key = searchKey(word);
    const weekday = WEEKDAYS.findIndex(names => ` ${names}`.includes(` ${key}`));
    return key.length >= 3 && weekday >= 0
      ? weekday
      : refuse(cell, 'a day of the week, such as lundi or lundi-vendredi');
  }
  return readList(plain(cell)).flatMap(part => {
    const days = part
      .replace(/^(du|de) /, '')
      .split(/ ?- ?| au? | to /)
      .map(readOne);
    if (days.length !== 2) return days;
    const [first, last] = days;
    return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, index) => (first + index) % 7);
  });
}

export function readModes(cell) {
  const modeOf = word =>
    /^(video|visio)$/.test(word)
      ? 'video'
      : /^(t?chat|messages?|messagerie|(par )?ecrit)$/.test(word)
        ? 'chat'
        : refuse(cell, '"vidéo", "chat" or both');
  return [...new Set(readList(plain(cell)).map(modeOf))].sort().reverse();
}

export function readLanguages(cell) {
  const names = readList(cell).map(name => name[0].toUpperCase() + name.slice(1).toLowerCase());
  return names.length > 0 ? names : undefined;
}

export const readSpecialty = cell =>
  SPECIALTIES.find(({ fr }) => specialtyKey(fr) === specialtyKey(cell))?.fr ?? cell;

// A spreadsheet turns a long number into 1,23E+11, and its last digits are then lost.
export const readLicence = cell =>
  /^[\d.,]+e\+\d+$/i.test(cell)
    ? refuse(cell, 'a whole licence number: format the column as text')
    : cell;

/** A column of first names may stand beside the surname alone, or beside the whole name. */
export function joinNames(firstNames, name) {
  if (!firstNames) return name;
  const isWhole =
    name.length > firstNames.length && ` ${plain(name)} `.includes(` ${plain(firstNames)} `);
  return isWhole ? name : `${firstNames} ${name}`;
}
