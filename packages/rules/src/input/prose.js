import { badInput } from '../refusal.js';
import { cleanLine, cleanText, countCharacters } from './text.js';

export const REASON_LENGTH = { min: 10, max: 500 };
export const MESSAGE_LENGTH = { min: 1, max: 4000 };

/**
 * Makes the reader of a free-text field. `label` opens its refusals in each language, and
 * `name` opens their codes. A field with no minimum reads as null when it is empty.
 */
export function proseReader({ name, label, min = 0, max, oneLine = false }) {
  const empty = badInput(`${name}_empty`, {
    fr: `${label.fr} est vide.`,
    en: `${label.en} is empty.`,
  });
  const tooShort = badInput(`${name}_too_short`, {
    fr: ({ length }) =>
      `${label.fr} doit compter au moins ${min} caractères (${length} pour l’instant).`,
    en: ({ length }) => `${label.en} needs at least ${min} characters (${length} so far).`,
  });
  const tooLong = badInput(`${name}_too_long`, {
    fr: ({ length }) =>
      `${label.fr} ne doit pas dépasser ${max} caractères (${length} pour l’instant).`,
    en: ({ length }) => `${label.en} cannot be over ${max} characters (${length} so far).`,
  });

  return typed => {
    const text = oneLine ? cleanLine(typed) : cleanText(typed);
    const length = countCharacters(text);
    if (length < min) throw min === 1 ? empty() : tooShort({ length });
    if (length > max) throw tooLong({ length });
    return text || null;
  };
}

export const readReason = proseReader({
  name: 'reason',
  label: { fr: 'Le motif', en: 'The reason' },
  ...REASON_LENGTH,
});

export const readMessage = proseReader({
  name: 'message',
  label: { fr: 'Le message', en: 'The message' },
  ...MESSAGE_LENGTH,
});

export const readNotes = proseReader({
  name: 'notes',
  label: { fr: 'Le texte des allergies', en: 'The allergies text' },
  max: 1000,
});

export const readDocumentTitle = proseReader({
  name: 'title',
  label: { fr: 'Le titre', en: 'The title' },
  min: 1,
  max: 100,
  oneLine: true,
});
