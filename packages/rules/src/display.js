const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const DIGIT_GROUPS = /\+?\d+(?:[ \u00a0\u202f-]\d+)+/g;
// Four marks are more than any script puts on one letter.
const STACKED_MARKS = /(\p{M}{4})\p{M}+/gu;

/**
 * Keeps typed text within its line, and a number in the order typed beside Arabic or N'Ko. The text
 * may be one part of a `whole`.
 */
export function forDisplay(text, whole = text) {
  const flat = text.replace(STACKED_MARKS, '$1');
  return RIGHT_TO_LEFT.test(whole) ? flat.replace(DIGIT_GROUPS, '\u202a$&\u202c') : flat;
}
