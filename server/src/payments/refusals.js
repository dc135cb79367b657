import { badInput, PROVIDER_NAMES, refusal } from '@nogoya/rules';

export const providerRequired = badInput('provider_required', {
  fr: 'Choisissez Wave ou Orange Money.',
  en: 'Choose Wave or Orange Money.',
});
export const providerDown = refusal(503, 'provider_down', {
  fr: ({ provider }) =>
    `${PROVIDER_NAMES[provider]} ne répond pas. Votre place reste gardée : réessayez, ou choisissez l’autre moyen de paiement.`,
  en: ({ provider }) =>
    `${PROVIDER_NAMES[provider]} is not answering. Your slot is still held: try again, or choose the other way to pay.`,
});
export const notVerified = refusal(503, 'payment_not_verified', {
  fr: 'Le paiement n’a pas pu être vérifié auprès de l’opérateur.',
  en: 'The payment could not be verified with the provider.',
});
export const badSignature = refusal(401, 'bad_signature', {
  fr: 'La signature de cette notification n’est pas valide.',
  en: 'The signature of this callback is not valid.',
});
export const refundUnderWay = refusal(409, 'refund_under_way', {
  fr: 'Ce remboursement est encore tenté automatiquement. Ne le payez pas à la main.',
  en: 'This refund is still being tried automatically. Do not pay it by hand.',
});
export const refundAlreadyPaid = refusal(409, 'refund_already_paid', {
  fr: 'Ce remboursement a déjà été payé sous une autre référence.',
  en: 'This refund has already been paid under another reference.',
});
export const notInDoubt = refusal(409, 'payment_not_in_doubt', {
  fr: 'Ce paiement n’attend aucune décision.',
  en: 'This payment awaits no decision.',
});
