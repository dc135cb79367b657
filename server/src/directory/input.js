import { proseReader } from '@nogoya/rules';
import { valueOutOfRange } from '../platform/refusals.js';

/** The reader of a required one-line field of the staff API. */
export const lineReader = (field, max = 150) =>
  proseReader({
    name: 'field',
    label: { fr: `Le champ « ${field} »`, en: `The field "${field}"` },
    min: 1,
    max,
    oneLine: true,
  });

/** The date-time format admits a few instants that JavaScript lacks, such as a leap second. */
export function readInstant(iso) {
  const instant = new Date(iso);
  if (Number.isNaN(instant.getTime())) throw valueOutOfRange();
  return instant;
}

/** Passes each given field through its reader, if it has one. */
export const readFields = (readers, given) =>
  Object.fromEntries(
    Object.entries(given).map(([name, value]) => [name, readers[name]?.(value) ?? value]),
  );
