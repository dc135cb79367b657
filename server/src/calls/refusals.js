import { dayFirst, hourOf, refusal } from '@nogoya/rules';

const dateOf = instant => dayFirst(instant).slice(0, 5);

export const notVideo = refusal(409, 'not_video', {
  fr: 'Cette consultation a lieu par écrit, sans appel vidéo.',
  en: 'This consultation is by chat and has no video call.',
});
export const callNotOpen = refusal(409, 'call_not_open', {
  fr: ({ opensAt }) =>
    `L’appel ouvre le ${dateOf(opensAt)} à ${hourOf(opensAt, 'fr')}, heure d’Abidjan.`,
  en: ({ opensAt }) =>
    `The call opens on ${dateOf(opensAt)} at ${hourOf(opensAt, 'en')}, Abidjan time.`,
});
export const callClosed = refusal(409, 'call_closed', {
  fr: 'L’appel de ce rendez-vous est fermé.',
  en: 'The call for this appointment is closed.',
});
export const notInCall = refusal(409, 'not_in_call', {
  fr: 'Cet appareil n’est pas dans l’appel.',
  en: 'This device is not in the call.',
});
