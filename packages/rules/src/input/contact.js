import { badInput } from '../refusal.js';
import { cleanText, withoutSeparators } from './text.js';

export const COUNTRY_PREFIX = '+225';
const PHONE_DIGITS = 10;
const OLD_PHONE_DIGITS = 8;
const MAX_EMAIL_LENGTH = 254;
const EMAIL =
  /^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*@([a-z0-9-]+\.)+[a-z0-9-]{2,}$/;

const phoneEmpty = badInput('phone_empty', {
  fr: 'Entrez votre numéro de téléphone.',
  en: 'Enter your phone number.',
});
const phoneNotDigits = badInput('phone_not_digits', {
  fr: 'Un numéro de téléphone ne contient que des chiffres.',
  en: 'A phone number has digits only.',
});
const phoneForeign = badInput('phone_foreign', {
  fr: 'Entrez un numéro ivoirien (+225).',
  en: 'Enter an Ivorian number (+225).',
});
const phoneOld = badInput('phone_old_format', {
  fr: 'Depuis 2021, les numéros ont 10 chiffres. Ajoutez 01, 05 ou 07 devant l’ancien numéro à 8 chiffres.',
  en: 'Numbers have had 10 digits since 2021. Add 01, 05 or 07 before the old 8-digit number.',
});
const phoneTooShort = badInput('phone_too_short', {
  fr: 'Il manque des chiffres : un numéro en compte 10.',
  en: 'Some digits are missing: a number has 10.',
});
const phoneTooLong = badInput('phone_too_long', {
  fr: 'Il y a trop de chiffres : un numéro en compte 10.',
  en: 'There are too many digits: a number has 10.',
});
const phoneLandline = badInput('phone_landline', {
  fr: 'Un numéro fixe ne reçoit pas de SMS. Entrez un numéro mobile.',
  en: 'A landline cannot get SMS. Enter a mobile number.',
});
const phoneNotMobile = badInput('phone_not_mobile', {
  fr: 'Un numéro mobile commence par 01, 05 ou 07.',
  en: 'A mobile number starts with 01, 05 or 07.',
});
const emailEmpty = badInput('email_empty', {
  fr: 'Entrez votre adresse e-mail.',
  en: 'Enter your e-mail address.',
});
const emailNoAt = badInput('email_missing_at', {
  fr: 'Il manque le signe @ dans cette adresse e-mail.',
  en: 'The @ sign is missing from this e-mail address.',
});
const emailSeveral = badInput('email_several', {
  fr: 'Entrez une seule adresse e-mail.',
  en: 'Enter only one e-mail address.',
});
const emailComma = badInput('email_comma', {
  fr: 'Cette adresse e-mail contient une virgule. Remplacez-la par un point.',
  en: 'This e-mail address has a comma. Replace it with a dot.',
});
const emailMalformed = badInput('email_malformed', {
  fr: 'Une adresse e-mail s’écrit sans espace ni accent, comme nom@exemple.ci.',
  en: 'An e-mail address has no spaces or accents, like name@example.ci.',
});

/** Gives +225 and 10 digits, the leading 0 kept. */
export function readPhone(typed) {
  const compact = withoutSeparators(cleanText(typed)).replace(/[.()[\]]/g, '');
  if (!compact) throw phoneEmpty();
  if (!/^\+?\d+$/.test(compact)) throw phoneNotDigits();

  // A bare 225 is the country only when a whole number follows: old landlines began with 22 5.
  const digits = compact.replace(/^(\+225|00225|225(?=\d{8}))/, '');
  if (digits === compact && /^(\+|00)/.test(digits)) throw phoneForeign();
  if (digits.length === OLD_PHONE_DIGITS) throw phoneOld();
  if (digits.length < PHONE_DIGITS) throw phoneTooShort();
  if (digits.length > PHONE_DIGITS) throw phoneTooLong();
  if (/^2[157]/.test(digits)) throw phoneLandline();
  if (!/^0[157]/.test(digits)) throw phoneNotMobile();
  return COUNTRY_PREFIX + digits;
}

export function readEmail(typed) {
  const email = cleanText(typed).toLowerCase();
  if (!email) throw emailEmpty();
  if (!email.includes('@')) throw emailNoAt();
  if (/@.*[\s;,].*@/.test(email.slice(0, MAX_EMAIL_LENGTH))) throw emailSeveral();
  if (email.includes(',')) throw emailComma();
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL.test(email)) throw emailMalformed();
  return email;
}

/** Reads where a sign-in code is to go: a phone number or an e-mail address. */
export function readAddress(typed) {
  const text = cleanText(typed);
  const meantAsEmail = text.includes('@') || /[a-z]{2}/i.test(text);
  return meantAsEmail ? readEmail(text) : readPhone(text);
}

export const isEmail = address => address.includes('@');

/** "+225 07 00 00 00 12" for a stored number. Anything else is shown as it is. */
export const formatAddress = address =>
  /^\+225\d{10}$/.test(address)
    ? `${COUNTRY_PREFIX} ${address.slice(COUNTRY_PREFIX.length).match(/../g).join(' ')}`
    : address;
