import { badInput } from '../refusal.js';
import { cleanText, withoutAccents, withoutSeparators, withPlainDashes } from './text.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const VERIFY_CODE_LENGTH = 8;
/** Without 0, O, 1, I and L, which a pharmacist could misread. */
export const VERIFY_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const codeTooShort = badInput('code_too_short', {
  fr: 'Il manque des chiffres : le code en compte 6.',
  en: 'Some digits are missing: the code has 6.',
});
const codeTooLong = badInput('code_too_long', {
  fr: 'Il y a trop de chiffres : le code en compte 6.',
  en: 'There are too many digits: the code has 6.',
});
const promoEmpty = badInput('promo_empty', {
  fr: 'Entrez un code promo.',
  en: 'Enter a promo code.',
});
const promoMalformed = badInput('promo_malformed', {
  fr: 'Un code promo compte 3 à 20 lettres ou chiffres.',
  en: 'A promo code has 3 to 20 letters or digits.',
});
const verifyTooShort = badInput('verify_code_too_short', {
  fr: 'Il manque des caractères : le code de vérification en compte 8.',
  en: 'Some characters are missing: the verification code has 8.',
});
const verifyTooLong = badInput('verify_code_too_long', {
  fr: 'Il y a trop de caractères : le code de vérification en compte 8.',
  en: 'There are too many characters: the verification code has 8.',
});

/** Reads the code alone, or picks it out of a pasted SMS. */
export function readSignInCode(typed) {
  const text = withPlainDashes(cleanText(typed));
  const numbers = (text.match(/\d(?:[\s-]*\d)*/g) ?? []).map(withoutSeparators);
  const codes = new Set(numbers.filter(number => number.length === SIGN_IN_CODE_LENGTH));
  if (codes.size === 1) return [...codes][0];
  const tooMany = codes.size > 1 || numbers.some(number => number.length > SIGN_IN_CODE_LENGTH);
  throw tooMany ? codeTooLong() : codeTooShort();
}

export function readPromoCode(typed) {
  const code = withoutAccents(withoutSeparators(cleanText(typed))).toUpperCase();
  if (!code) throw promoEmpty();
  if (!/^[A-Z0-9]{3,20}$/.test(code)) throw promoMalformed();
  return code;
}

export function readVerifyCode(typed) {
  const code = withoutSeparators(cleanText(typed)).toUpperCase();
  if (code.length < VERIFY_CODE_LENGTH) throw verifyTooShort();
  if (code.length > VERIFY_CODE_LENGTH) throw verifyTooLong();
  return code;
}

export const formatVerifyCode = code => `${code.slice(0, 4)} ${code.slice(4)}`;
