import { PDF } from './files.js';
import { MONTH_NAMES } from './input/birthDate.js';
import { readSearchTerms, searchKey } from './search.js';
import { LANGUAGES } from './service.js';
import { SPECIALTIES } from './specialties.js';
import { dayFirst } from './time.js';

export const RECORD_KINDS = ['prescription', 'document', 'consultation'];

const counted = (count, word) => `${count}\u00a0${word}${count > 1 ? 's' : ''}`;

/** The record's own words are here, so that the server's search finds all that the phone shows. */
export const RECORD_WORDS = {
  fr: {
    me: 'Moi',
    modes: { video: 'Consultation vidéo', chat: 'Consultation par écrit' },
    types: {
      lab: 'Analyse',
      imaging: 'Imagerie',
      report: 'Compte rendu',
      photo: 'Photo',
      other: 'Autre',
    },
    advice: 'Conseils du médecin',
    prescription: 'Ordonnance',
    revoked: 'Annulée, ne pas utiliser',
    treatment: days => `${counted(days, 'jour')} de traitement`,
  },
  en: {
    me: 'Me',
    modes: { video: 'Video consultation', chat: 'Chat consultation' },
    types: {
      lab: 'Lab result',
      imaging: 'Imaging',
      report: 'Report',
      photo: 'Photo',
      other: 'Other',
    },
    advice: 'The doctor’s advice',
    prescription: 'Prescription',
    revoked: 'Revoked, do not use',
    treatment: days => `${counted(days, 'day')} of treatment`,
  },
};

const WORDING = {
  consultation: ({ reason, mode }, words) => [reason ?? words.modes[mode], words.modes[mode]],
  prescription: ({ drugNames, drugDays, revokedAt }, words) => [
    drugNames.join(', '),
    words.prescription,
    revokedAt ? words.revoked : drugDays && words.treatment(Math.max(...drugDays)),
  ],
  document: ({ title, type, mimeType, pageCount }, words) => [
    title,
    type === 'other' ? 'Document' : words.types[type],
    mimeType === PDF && (pageCount ? counted(pageCount, 'page') : 'PDF'),
  ],
};

/** The `title` of an entry, and the `facts` that say what it is. */
export function wordEntry(entry, language) {
  const [title, ...facts] = WORDING[entry.kind](entry, RECORD_WORDS[language]);
  return { title, facts: facts.filter(Boolean) };
}

const SPECIALTY_NAMES = new Map(SPECIALTIES.map(({ fr, en, titles }) => [fr, [fr, en, titles]]));

const ownWordsOf = entry => [
  entry.kind,
  entry.advice,
  LANGUAGES.map(language => [
    Object.values(wordEntry(entry, language)),
    RECORD_WORDS[language].types[entry.type],
    entry.advice && RECORD_WORDS[language].advice,
  ]),
];

const wordsOf = entry => [
  [entry, ...(entry.parts ?? [])].map(ownWordsOf),
  entry.personName ?? LANGUAGES.map(language => RECORD_WORDS[language].me),
  entry.doctor?.fullName,
  SPECIALTY_NAMES.get(entry.doctor?.specialty) ?? entry.doctor?.specialty,
  dayFirst(entry.at),
  MONTH_NAMES[new Date(entry.at).getUTCMonth()],
];

/** Gives the test that an entry of the record holds each term of a typed search, plural or not. */
export function recordSearch(typed) {
  const terms = readSearchTerms(typed).map(term => term.replace(/(...)s$|^·$/, '$1'));
  if (terms.length === 0) return () => true;
  return entry => {
    const key = searchKey(wordsOf(entry).flat(Infinity).join('|'));
    return terms.every(term => key.includes(term));
  };
}

/** An upload to the record can be filed under somebody else, even after a doctor was shown it. */
export const canMoveDocument = ({ canChange, uploadedBy, appointmentId }) =>
  canChange || (uploadedBy === 'patient' && !appointmentId);
