import { badInput, formatMoney, refusal } from '@nogoya/rules';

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
