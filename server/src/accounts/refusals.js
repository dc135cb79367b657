import { badInput, refusal } from '@nogoya/rules';

export const resendTooSoon = refusal(429, 'resend_too_soon', {
  fr: 'Un code vient d’être envoyé. Patientez une minute avant d’en redemander un.',
  en: 'A code has just been sent. Wait a minute before asking for another.',
});
export const tooManySends = refusal(429, 'too_many_sends', {
  fr: 'Vous avez demandé 5 codes en une heure. Réessayez plus tard.',
  en: 'You have asked for 5 codes in an hour. Try again later.',
});
export const smsCeilingReached = refusal(429, 'sms_ceiling_reached', {
  fr: 'Trop de demandes de code en ce moment. Réessayez plus tard.',
  en: 'Too many codes are being asked for right now. Try again later.',
});
export const addressPaused = refusal(429, 'address_paused', {
  fr: 'Trop de codes incorrects. Par sécurité, la connexion est suspendue pendant 24 heures.',
  en: 'Too many wrong codes. For your safety, sign-in is paused for 24 hours.',
});
export const codeNotSent = refusal(503, 'code_not_sent', {
  fr: 'Le code n’a pas pu être envoyé. Réessayez dans un instant.',
  en: 'The code could not be sent. Try again in a moment.',
});
export const mailboxRefused = badInput('mailbox_refused', {
  fr: 'Cette adresse e-mail ne reçoit pas de courrier. Vérifiez-la.',
  en: 'This e-mail address does not receive mail. Check it.',
});
export const codeLapsed = badInput('sign_in_code_lapsed', {
  fr: 'Ce code n’est plus valable. Demandez-en un nouveau.',
  en: 'This code is no longer valid. Ask for a new one.',
});
export const codeWrong = badInput('sign_in_code_wrong', {
  fr: ({ triesLeft }) =>
    `Code incorrect. ${triesLeft ? `Il vous reste ${triesLeft} essai${triesLeft > 1 ? 's' : ''}.` : 'Demandez-en un nouveau.'}`,
  en: ({ triesLeft }) =>
    `Wrong code. ${triesLeft ? `You have ${triesLeft} ${triesLeft > 1 ? 'tries' : 'try'} left.` : 'Ask for a new one.'}`,
});
export const birthDateRequired = refusal(403, 'birth_date_required', {
  fr: 'Entrez votre date de naissance pour ouvrir votre dossier.',
  en: 'Enter your date of birth to open your record.',
});
export const birthDateWrong = refusal(403, 'birth_date_wrong', {
  fr: 'Cette date de naissance ne correspond pas.',
  en: 'This date of birth does not match.',
});
export const signInBlocked = refusal(429, 'sign_in_blocked', {
  fr: 'Trop de dates de naissance incorrectes. Réessayez dans 24 heures ou appelez l’assistance.',
  en: 'Too many wrong dates of birth. Try again in 24 hours, or call support.',
});
const PROFILE_WORDING = {
  fr: 'Complétez d’abord votre profil.',
  en: 'Complete your profile first.',
};
export const profileMissing = refusal(404, 'profile_missing', PROFILE_WORDING);
export const profileRequired = refusal(403, 'profile_required', PROFILE_WORDING);
export const phoneIsProven = refusal(409, 'phone_is_proven', {
  fr: 'Ce numéro sert à vous connecter. Pour le modifier, passez par « Changer de numéro ».',
  en: 'You sign in with this number. To replace it, use "Change my number".',
});
