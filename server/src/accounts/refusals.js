import { badInput, LANGUAGES, refusal } from '@nogoya/rules';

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
const TRIES_LEFT = {
  fr: count => `Il vous reste ${count} essai${count > 1 ? 's' : ''}.`,
  en: count => `You have ${count} ${count > 1 ? 'tries' : 'try'} left.`,
};
const BLOCKED = {
  fr: 'Réessayez dans 24 heures ou appelez l’assistance.',
  en: 'Try again in 24 hours, or call support.',
};
const withTriesLeft = (wording, whenNone) =>
  Object.fromEntries(
    LANGUAGES.map(language => [
      language,
      ({ triesLeft }) =>
        `${wording[language]} ${triesLeft ? TRIES_LEFT[language](triesLeft) : whenNone[language]}`,
    ]),
  );
export const codeWrong = badInput(
  'sign_in_code_wrong',
  withTriesLeft(
    { fr: 'Code incorrect.', en: 'Wrong code.' },
    { fr: 'Demandez-en un nouveau.', en: 'Ask for a new one.' },
  ),
);
export const birthDateRequired = refusal(403, 'birth_date_required', {
  fr: 'Entrez votre date de naissance pour ouvrir votre dossier.',
  en: 'Enter your date of birth to open your record.',
});
export const birthDateWrong = refusal(
  403,
  'birth_date_wrong',
  withTriesLeft(
    { fr: 'Cette date de naissance ne correspond pas.', en: 'This date of birth does not match.' },
    BLOCKED,
  ),
);
export const signInBlocked = refusal(429, 'sign_in_blocked', {
  fr: `Trop de dates de naissance incorrectes. ${BLOCKED.fr}`,
  en: `Too many wrong dates of birth. ${BLOCKED.en}`,
});
export const pinRequired = refusal(403, 'pin_required', {
  fr: 'Ce compte a un code secret. Si l’application ne le demande pas, mettez-la à jour.',
  en: 'This account has a PIN. If the app does not ask for it, update the app.',
});
export const pinWrong = refusal(
  403,
  'pin_wrong',
  withTriesLeft({ fr: 'Code secret incorrect.', en: 'Wrong PIN.' }, BLOCKED),
);
export const pinBlocked = refusal(429, 'pin_blocked', {
  fr: `Trop de codes secrets incorrects. ${BLOCKED.fr}`,
  en: `Too many wrong PINs. ${BLOCKED.en}`,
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

export const tooManyResets = refusal(429, 'too_many_resets', {
  fr: `Cette demande a déjà été faite plusieurs fois aujourd’hui. ${BLOCKED.fr}`,
  en: `This has already been asked several times today. ${BLOCKED.en}`,
});
export const tooManyChecks = refusal(429, 'too_many_checks', {
  fr: 'La date de naissance de ce compte a déjà été vérifiée 5 fois en 24 heures.',
  en: 'The date of birth of this account has already been checked 5 times in 24 hours.',
});
export const colleagueNeeded = refusal(403, 'colleague_needed', {
  fr: 'Un collègue doit s’en charger : en 30 jours, une même personne ne peut pas à la fois changer le numéro d’un compte et en rouvrir l’accès.',
  en: 'A colleague has to do this: within 30 days, one person cannot both move the number of an account and reopen its access.',
});
