import {
  dayOf,
  readBirthDate,
  readFullName,
  readNotes,
  readWeight,
  refusal,
  SEXES,
} from '@nogoya/rules';
import {
  day,
  fields,
  nullable,
  number,
  oneOf,
  record,
  text,
  uuid,
} from '../platform/input/shapes.js';
import { patientChannel } from '../platform/socket/channels.js';

/** What the account holder and a dependant have in common. */
export const PERSON = record({
  id: uuid,
  fullName: text,
  birthDate: day,
  sex: oneOf(SEXES),
  weightKg: nullable(number),
  weighedOn: nullable(day),
  notes: nullable(text),
});

export const TYPED_IDENTITY = { fullName: text, birthDate: text, sex: oneOf(SEXES) };
export const TYPED_HEALTH = {
  weightKg: { type: ['number', 'string', 'null'] },
  notes: nullable(text),
};
const TYPED = { ...TYPED_IDENTITY, ...TYPED_HEALTH };

export const TYPED_EDIT = {
  ...TYPED,
  was: {
    ...fields({}, TYPED),
    description:
      'What the edited fields held when the client read them. If one has changed since, nothing is saved, and the refusal changed_elsewhere gives the `current` values',
  },
};

const READERS = {
  fullName: readFullName,
  birthDate: readBirthDate,
  sex: chosen => chosen,
  weightKg: readWeight,
  notes: readNotes,
};

const changedElsewhere = refusal(409, 'changed_elsewhere', {
  fr: 'Cette fiche vient d’être modifiée sur un autre téléphone. Vérifiez-la, puis enregistrez.',
  en: 'These details have been changed on another phone. Check them, then save.',
});

/** The columns that `body` changes in a person. A field that is left out keeps what it had. */
export function readChanges({ now }, { was = {}, ...body }, before = {}) {
  const changes = Object.entries(READERS)
    .filter(([name]) => body[name] !== undefined)
    .map(([name, read]) => [name, read(body[name], now)])
    .filter(([name, value]) => value !== before[name]);
  if (changes.some(([name]) => name in was && was[name] !== before[name])) {
    const current = Object.fromEntries(Object.keys(READERS).map(name => [name, before[name]]));
    throw changedElsewhere({ current });
  }
  const columns = Object.fromEntries(changes);
  return {
    ...columns,
    ...('weightKg' in columns && { weighedOn: columns.weightKg && dayOf(now) }),
  };
}

/** Tells the account's phones to read GET /family again. */
export const announceFamily = (ctx, patientId) =>
  ctx.publish(patientChannel(patientId), { type: 'family' });
