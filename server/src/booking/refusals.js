import { badInput, formatMoney, refusal } from '@nogoya/rules';

export const slotTaken = refusal(409, 'slot_taken', {
  fr: 'Ce créneau vient d’être pris',
  en: 'This slot was just taken',
});
export const slotNotOffered = refusal(409, 'slot_not_offered', {
  fr: 'Ce créneau n’est plus proposé',
  en: 'This slot is no longer offered',
});
export const slotTooSoon = refusal(409, 'slot_too_soon', {
  fr: 'Un créneau se réserve au plus tard 10 minutes avant son début.',
  en: 'A slot can be chosen until 10 minutes before it starts.',
});
export const slotOverlaps = refusal(409, 'slot_overlaps', {
  fr: 'Vous avez déjà un rendez-vous à cette heure.',
  en: 'You already have an appointment at that time.',
});
export const slotOfAnotherDoctor = refusal(409, 'slot_of_another_doctor', {
  fr: 'Un rendez-vous se déplace uniquement chez le même médecin.',
  en: 'An appointment can only be moved to a slot of the same doctor.',
});
export const modeNotOffered = badInput('mode_not_offered', {
  fr: 'Ce médecin ne propose pas ce mode de consultation.',
  en: 'This doctor does not offer that kind of consultation.',
});
export const tooManyHolds = refusal(429, 'too_many_holds', {
  fr: 'Vous avez retenu 10 créneaux sans payer en une heure. Réessayez plus tard.',
  en: 'You have held 10 slots without paying in an hour. Try again later.',
});
export const holdExpired = refusal(409, 'hold_expired', {
  fr: 'Les 10 minutes sont écoulées. Choisissez à nouveau un créneau.',
  en: 'The 10 minutes are over. Choose a slot again.',
});
export const tooLateToChange = refusal(409, 'too_late_to_change', {
  fr: 'Un rendez-vous ne peut plus être annulé ni déplacé moins de 2 heures avant son début.',
  en: 'An appointment cannot be cancelled or moved less than 2 hours before it starts.',
});
export const outsideStartWindow = refusal(409, 'outside_start_window', {
  fr: 'Une consultation commence entre 5 minutes avant et 30 minutes après l’heure prévue.',
  en: 'A consultation starts between 5 minutes before and 30 minutes after its time.',
});
export const problemNotReportable = refusal(409, 'problem_not_reportable', {
  fr: 'Un problème se signale dans les 7 jours qui suivent la consultation.',
  en: 'A problem can be reported in the 7 days after the consultation.',
});
export const problemAlreadyDecided = refusal(409, 'problem_already_decided', {
  fr: 'Une autre décision a déjà été prise sur ce signalement.',
  en: 'This report has already been decided otherwise.',
});

export const promoUnknown = badInput('promo_unknown', { fr: 'Code inconnu', en: 'Unknown code' });
export const promoNotYetValid = badInput('promo_not_yet_valid', {
  fr: 'Code pas encore valable',
  en: 'Code not valid yet',
});
export const promoExpired = badInput('promo_expired', { fr: 'Code expiré', en: 'Code expired' });
export const promoFullyUsed = badInput('promo_fully_used', {
  fr: 'Code épuisé',
  en: 'Code fully used',
});
export const promoAlreadyUsed = badInput('promo_already_used', {
  fr: 'Vous avez déjà utilisé ce code',
  en: 'You have already used this code',
});
export const promoPaused = refusal(429, 'promo_paused', {
  fr: 'Trop de codes inconnus. Réessayez dans une heure.',
  en: 'Too many unknown codes. Try again in an hour.',
});
export const promoCodeTaken = refusal(409, 'promo_code_taken', {
  fr: 'Ce code promo existe déjà.',
  en: 'This promo code already exists.',
});
export const percentTooHigh = badInput('percent_too_high', {
  fr: 'Un pourcentage (value) ne peut pas dépasser 100.',
  en: 'A percentage (value) cannot be over 100.',
});
export const promoDatesReversed = badInput('promo_dates_reversed', {
  fr: 'La fin de validité (validTo) précède son début (validFrom).',
  en: 'The end date (validTo) is before the start date (validFrom).',
});

const NEW_TOTAL = {
  fr: ({ totalXof }) => `Le total est maintenant de ${formatMoney(totalXof)}.`,
  en: ({ totalXof }) => `The total is now ${formatMoney(totalXof)}.`,
};
export const totalChanged = refusal(409, 'total_changed', NEW_TOTAL);

/** A code that passed at Apply and fails at Pay: its own refusal, then the total without it. */
export function promoDropped(cause, totalXof) {
  const wording = language => details =>
    `${cause.messageIn(language)}. ${NEW_TOTAL[language](details)}`;
  return refusal(409, cause.code, { fr: wording('fr'), en: wording('en') })({ totalXof });
}
