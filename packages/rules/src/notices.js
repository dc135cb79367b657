import { formatMoney } from './money.js';
import { dayFirst, HOUR, hourOf, MINUTE, SECOND, toMs } from './time.js';
import { JOIN_EARLY_MS } from './windows.js';

export const RING_MS = 45 * SECOND;
export const REMINDER_LEADS = { h24: 24 * HOUR, min15: 15 * MINUTE };
export const REMINDER_KINDS = Object.keys(REMINDER_LEADS);

/** These speak of an appointment as planned, and are untrue once it has been moved or has ended. */
export const PLAN_NOTICE_KINDS = [
  ...REMINDER_KINDS,
  'starting',
  'doctor_late',
  'doctor_waiting',
  'paid_late',
];

/** Whether a notice has done its work once the patient opens what it calls her to. */
export const isAnsweredByOpening = ({ kind, sendAt }, now) =>
  ['starting', 'prescription', 'conclusion'].includes(kind) &&
  toMs(now) >= toMs(sendAt) - JOIN_EARLY_MS;

const NOT_HELD = {
  fr: ['Consultation annulée', 'La consultation du {when} n’a pas pu avoir lieu.{refund}'],
  en: ['Consultation cancelled', 'The consultation of {when} could not take place.{refund}'],
};

/**
 * The title and the text of each kind of notice. They show on a locked, shared phone and go out by
 * SMS, so they name no person, place or medical detail, and use only letters that GSM-7 has.
 * Details: `startsAt`, `refund` (true when one was requested), `amountXof`, `dueOn` and `resetAt`.
 */
const WORDING = {
  h24: {
    fr: ['Rappel de rendez-vous', 'Votre rendez-vous a lieu le {when} (heure d’Abidjan).'],
    en: ['Appointment reminder', 'Your appointment is on {when} (Abidjan time).'],
  },
  min15: {
    fr: [
      'Votre rendez-vous approche',
      'Il commence le {when} (heure d’Abidjan). Ouvrez l’application pour vous préparer.',
    ],
    en: [
      'Your appointment is near',
      'It starts on {when} (Abidjan time). Open the app to get ready.',
    ],
  },
  starting: {
    fr: ['C’est l’heure', 'Votre rendez-vous du {when} commence.'],
    en: ['It is time', 'Your appointment of {when} is starting.'],
  },
  follow_up: {
    fr: [
      'Pensez à votre suivi',
      'Un rendez-vous est conseillé vers le {day}. Ouvrez l’application pour le réserver.',
    ],
    en: [
      'Time for your follow-up',
      'An appointment is advised around {day}. Open the app to book it.',
    ],
  },
  renewal: {
    fr: [
      'Ordonnance à renouveler',
      'Elle couvre jusqu’au {day}. Ouvrez l’application pour revoir le médecin.',
    ],
    en: ['Prescription to renew', 'It lasts until {day}. Open the app to see the doctor again.'],
  },
  doctor_late: {
    fr: [
      'Le médecin a du retard',
      'Votre rendez-vous du {when} commencera vers {expected} (heure d’Abidjan).',
    ],
    en: [
      'The doctor is running late',
      'Your appointment of {when} will start at about {expected} (Abidjan time).',
    ],
  },
  doctor_waiting: {
    fr: ['Le médecin vous attend', 'Ouvrez l’application pour rejoindre votre rendez-vous.'],
    en: ['The doctor is waiting', 'Open the app to join your appointment.'],
  },
  message: {
    fr: ['Nouveau message', 'Ouvrez l’application pour le lire.'],
    en: ['New message', 'Open the app to read it.'],
  },
  prescription: {
    fr: ['Nouveau document', 'Un document vous attend dans votre dossier.'],
    en: ['New document', 'A document is waiting in your record.'],
  },
  conclusion: {
    fr: ['Conseils du médecin', 'Ils vous attendent dans votre dossier.'],
    en: ['The doctor’s advice', 'It is waiting in your record.'],
  },
  prescription_revoked: {
    fr: ['Ordonnance annulée', 'Ne l’utilisez plus. Ouvrez l’application pour savoir laquelle.'],
    en: ['Prescription revoked', 'Do not use it. Open the app to see which one.'],
  },
  slot_withdrawn: {
    fr: ['Place retirée', 'La place du {when} n’est plus proposée.'],
    en: ['Slot withdrawn', 'The slot of {when} is no longer offered.'],
  },
  doctor_cancelled: {
    fr: ['Rendez-vous annulé', 'Le médecin a annulé votre rendez-vous du {when}.{refund}'],
    en: ['Appointment cancelled', 'The doctor had to cancel your appointment of {when}.{refund}'],
  },
  doctor_absent: {
    fr: [
      'Rendez-vous annulé',
      'Le médecin n’a pas pu assurer votre rendez-vous du {when}.{refund}',
    ],
    en: [
      'Appointment cancelled',
      'The doctor could not attend your appointment of {when}.{refund}',
    ],
  },
  missed_each_other: NOT_HELD,
  service_down: NOT_HELD,
  tried_offline: NOT_HELD,
  not_held: NOT_HELD,
  patient_absent: {
    fr: ['Rendez-vous manqué', 'Vous avez manqué votre rendez-vous du {when}.'],
    en: ['Appointment missed', 'You missed your appointment of {when}.'],
  },
  paid_late: {
    fr: ['Rendez-vous confirmé', 'Votre paiement est arrivé. Votre rendez-vous a lieu le {when}.'],
    en: ['Appointment confirmed', 'Your payment arrived. Your appointment is on {when}.'],
  },
  paid_too_late: {
    fr: ['Remboursement demandé', 'Votre paiement est arrivé trop tard pour garder la place.'],
    en: ['Refund requested', 'Your payment arrived too late to keep the slot.'],
  },
  paid_when_closed: {
    fr: [
      'Remboursement demandé',
      'Votre paiement est arrivé après la fermeture de la réservation.',
    ],
    en: ['Refund requested', 'Your payment arrived after the booking was closed.'],
  },
  paid_twice: {
    fr: ['Remboursement demandé', 'Vous avez payé deux fois. Le second paiement vous sera rendu.'],
    en: ['Refund requested', 'You paid twice. The second payment will be returned.'],
  },
  paid_when_free: {
    fr: ['Remboursement demandé', 'Ce rendez-vous est gratuit. Votre paiement vous sera rendu.'],
    en: ['Refund requested', 'This appointment is free. Your payment will be returned.'],
  },
  problem_decided: {
    fr: ['Réponse à votre signalement', 'Ouvrez l’application pour la lire.{refund}'],
    en: ['Answer to your report', 'Open the app to read it.{refund}'],
  },
  refund_paid: {
    fr: ['Remboursement effectué', '{amount} ont été renvoyés sur le compte qui a payé.'],
    en: ['Refund paid', '{amount} went back to the wallet that paid.'],
  },
  phone_changed: {
    fr: [
      'Numéro modifié',
      'Le numéro de votre compte a changé. Si ce n’est pas vous, appelez l’assistance.',
    ],
    en: [
      'Number changed',
      'The number of your account has changed. If this was not you, call support.',
    ],
  },
  birth_date_changed: {
    fr: [
      'Profil modifié',
      'La date de naissance de votre compte a changé. Si ce n’est pas vous, appelez l’assistance.',
    ],
    en: [
      'Profile changed',
      'The date of birth on your account has changed. If this was not you, call support.',
    ],
  },
  pin_reset_asked: {
    fr: [
      'Code secret oublié',
      'Il sera effacé le {reset}. Ce n’est pas vous ? Entrez votre code dans l’application pour le garder.',
    ],
    en: [
      'Forgotten PIN',
      'It will be erased on {reset}. If this was not you, enter your PIN in the app to keep it.',
    ],
  },
  pin_kept: {
    fr: ['Code secret conservé', 'Le bon code a été saisi. Il ne sera pas effacé.'],
    en: ['PIN kept', 'The right PIN was entered. It will not be erased.'],
  },
  pin_reset: {
    fr: [
      'Code secret effacé',
      'Reconnectez-vous pour en choisir un autre. Si ce n’est pas vous, appelez l’assistance.',
    ],
    en: ['PIN erased', 'Sign in again to choose another. If this was not you, call support.'],
  },
};

const PHRASES = {
  fr: { at: 'à', refund: ' Remboursement demandé.', sender: 'Nogoya :' },
  en: { at: 'at', refund: ' Refund requested.', sender: 'Nogoya:' },
};

const dayAndTime = (instant, language) =>
  `${dayFirst(instant)} ${PHRASES[language].at} ${hourOf(instant, language)}`;

const BLANKS = {
  when: ({ startsAt }, language) => dayAndTime(startsAt, language),
  reset: ({ resetAt }, language) => dayAndTime(resetAt, language),
  expected: ({ expectedAt }, language) => hourOf(expectedAt, language),
  refund: ({ refund }, language) => (refund ? PHRASES[language].refund : ''),
  day: ({ dueOn }) => dayFirst(dueOn),
  amount: ({ amountXof }) => formatMoney(amountXof),
};

export const NOTICE_KINDS = Object.keys(WORDING);

/** Gives `{ title, body }`. */
export function wordNotice({ kind, details }, language) {
  const [title, body] = WORDING[kind][language];
  return {
    title,
    body: body.replace(/{(\w+)}/g, (blank, name) => BLANKS[name](details, language)),
  };
}

export function wordNoticeAsSms(notice, language) {
  const { title, body } = wordNotice(notice, language);
  return `${PHRASES[language].sender} ${title}. ${body}`.replace(/’/g, "'");
}
