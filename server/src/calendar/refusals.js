import { badInput, refusal } from '@nogoya/rules';

export const hoursTooShort = badInput('hours_too_short', {
  fr: ({ from, until }) => `La plage de ${from} à ${until} ne contient aucun créneau.`,
  en: ({ from, until }) => `The hours from ${from} to ${until} hold no slot.`,
});
export const hoursOverlap = badInput('hours_overlap', {
  fr: ({ from, until }) => `La plage de ${from} à ${until} en chevauche une autre du même jour.`,
  en: ({ from, until }) => `The hours from ${from} to ${until} overlap others of the same day.`,
});
export const wrongDays = badInput('wrong_days', {
  fr: 'Ces jours (firstDay, lastDay) doivent être dans l’ordre, entre aujourd’hui et dans deux ans.',
  en: 'These days (firstDay, lastDay) must be in order, between today and two years from now.',
});
export const bookingsInTheWay = refusal(409, 'bookings_in_the_way', {
  fr: ({ count }) =>
    `Rendez-vous déjà pris ces jours-là : ${count}. Annulez-les ou gardez-les (bookings).`,
  en: ({ count }) =>
    `Appointments already made on these days: ${count}. Cancel or keep them (bookings).`,
});
