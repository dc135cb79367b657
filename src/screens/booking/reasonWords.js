import { i18n } from '@i18n';
import { capitalised } from '@i18n/format';

const EVERYDAY = ['fever', 'cough', 'rash', 'pain', 'diarrhoea', 'vomiting', 'tiredness'];
const BY_SPECIALTY = {
  Gynécologie: ['pregnancy', 'periods', 'pain', 'contraception'],
  Cardiologie: ['pressure', 'palpitations', 'breath', 'pain'],
  Dermatologie: ['rash', 'itching', 'marks', 'wound'],
  Diabétologie: ['diabetes', 'tiredness', 'wound'],
  'Gastro-entérologie': ['pain', 'diarrhoea', 'vomiting', 'constipation'],
  Neurologie: ['headache', 'dizziness', 'pain'],
  Ophtalmologie: ['sight', 'redEye', 'pain', 'itching'],
  ORL: ['ear', 'throat', 'nose', 'dizziness'],
  Pneumologie: ['cough', 'breath', 'fever'],
  Psychiatrie: ['stress', 'sleep', 'sadness'],
  Rhumatologie: ['back', 'pain', 'swelling'],
  Urologie: ['urine', 'pain', 'fever'],
};

export const DURATIONS = ['today', 'days', 'week', 'longer'];

export const complaintsFor = specialty => [
  ...(BY_SPECIALTY[specialty] ?? EVERYDAY),
  'results',
  'renewal',
];

const word = (key, values) => i18n.t(`booking.reason.${key}`, values);

export const nameOfComplaint = key => word(`complaint.${key}`);

function sentenceOf({ complaints, duration }) {
  const names = complaints.map(nameOfComplaint);
  const list = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(word('and'));
  // One word alone would be too short for a reason.
  if (!duration) return list && word('about', { list });
  return capitalised(`${list} ${word(`since.${duration}`)}`.trim());
}

/**
 * The chips that wrote the start of a reason, and the `rest`, which is in her own words. The text is
 * the only state, so the chips cannot disagree with what the doctor will read.
 */
export function readChips(reason, offered) {
  const start = reason.split(/[.\n]/)[0].toLowerCase();
  const duration = DURATIONS.find(key => start.includes(word(`since.${key}`)));
  const listed = duration ? start.split(word(`since.${duration}`))[0] : start;
  const complaints = offered.filter(key => listed.includes(nameOfComplaint(key)));
  const sentence = sentenceOf({ complaints, duration });
  return sentence && reason.startsWith(sentence)
    ? { complaints, duration, rest: reason.slice(sentence.length) }
    : { complaints: [], rest: reason.trim() && `. ${reason}` };
}

export function writeReason({ rest, ...chips }) {
  const sentence = sentenceOf(chips);
  return sentence ? sentence + rest : rest.replace(/^[.,\s]+/, '');
}
