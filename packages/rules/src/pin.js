import { cleanText, withoutSeparators } from './input/text.js';
import { badInput } from './refusal.js';
import { HOUR } from './time.js';

export const PIN_LENGTH = 4;
export const PIN_TRIES = 5;
export const PIN_RESET_MS = 72 * HOUR;

const pinMalformed = badInput('pin_malformed', {
  fr: 'Le code secret compte 4 chiffres.',
  en: 'The PIN has 4 digits.',
});

export function readPin(typed) {
  const pin = withoutSeparators(cleanText(typed));
  if (pin.length !== PIN_LENGTH || /\D/.test(pin)) throw pinMalformed();
  return pin;
}
