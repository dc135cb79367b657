import { proseReader } from '@nogoya/rules';

/** The reader of a required one-line field of the staff API. */
export const lineReader = (field, max = 150) =>
  proseReader({
    name: 'field',
    label: { fr: `Le champ « ${field} »`, en: `The field "${field}"` },
    min: 1,
    max,
    oneLine: true,
  });

/** Passes each given field through its reader, if it has one. */
export const readFields = (readers, given) =>
  Object.fromEntries(
    Object.entries(given).map(([name, value]) => [name, readers[name]?.(value) ?? value]),
  );
