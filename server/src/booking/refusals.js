import { badInput, refusal } from '@nogoya/rules';

export const slotOfAnotherDoctor = refusal(409, 'slot_of_another_doctor', {
  fr: 'Un rendez-vous se déplace uniquement chez le même médecin.',
  en: 'An appointment can only be moved to a slot of the same doctor.',
});
export const modeNotOffered = badInput('mode_not_offered', {
  fr: 'Ce médecin ne propose pas ce mode de consultation.',
  en: 'This doctor does not offer that kind of consultation.',
});
export const tooManyHolds = refusal(429, 'too_many_holds', {
  fr: 'Vous avez retenu 10 places sans payer en une heure. Réessayez plus tard.',
  en: 'You have held 10 slots without paying in an hour. Try again later.',
});
export const tooLateToChange = refusal(409, 'too_late_to_change', {
  fr: 'Un rendez-vous ne peut plus être annulé ni déplacé moins de 2 heures avant son début.',
  en: 'An appointment cannot be cancelled or moved less than 2 hours before it starts.',
});
