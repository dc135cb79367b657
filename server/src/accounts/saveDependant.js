import {
  dayOf,
  readBirthDate,
  readFullName,
  readNotes,
  readWeight,
  refusal,
  SEXES,
} from '@nogoya/rules';
import { byId, fields, nullable, oneOf, text } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { DEPENDANT, ownDependants } from './dependant.js';
import { lockOwnProfile } from './patient.js';

const MAX_DEPENDANTS = 20;

const tooManyDependants = refusal(409, 'too_many_dependants', {
  fr: `Un compte peut suivre ${MAX_DEPENDANTS} proches au plus.`,
  en: `An account can have at most ${MAX_DEPENDANTS} dependants.`,
});

/** The columns to write. An optional field that was left out keeps what it had. */
function readDependant({ now }, body, before) {
  const weightKg = body.weightKg === undefined ? before?.weightKg : readWeight(body.weightKg);
  return {
    fullName: readFullName(body.fullName),
    birthDate: readBirthDate(body.birthDate, now),
    sex: body.sex,
    notes: body.notes === undefined ? undefined : readNotes(body.notes),
    ...(weightKg !== before?.weightKg && { weightKg, weighedOn: weightKg && dayOf(now) }),
  };
}

const update = (ctx, before, body) =>
  ctx.db
    .updateTable('dependants')
    .set(readDependant(ctx, body, before))
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();

const operation = {
  access: ['patient'],
  body: fields(
    { fullName: text, birthDate: text, sex: oneOf(SEXES) },
    { weightKg: { type: ['number', 'string', 'null'] }, notes: nullable(text) },
  ),
  response: DEPENDANT,
};

export const addDependant = {
  ...operation,
  method: 'POST',
  url: '/dependants',
  summary: 'Adds a dependant. The same name and date of birth again give the same one',

  handle: (ctx, { body }) =>
    ctx.transaction(async tx => {
      const dependant = readDependant(tx, body);
      const { id: patientId } = await lockOwnProfile(tx);
      const known = await ownDependants(tx).execute();
      const same = known.find(
        other => other.fullName === dependant.fullName && other.birthDate === dependant.birthDate,
      );
      // Adding somebody again with blank fields must not erase the allergies already given.
      if (same)
        return update(tx, same, {
          ...body,
          notes: dependant.notes ?? undefined,
          weightKg: dependant.weightKg ?? undefined,
        });
      if (known.length >= MAX_DEPENDANTS) throw tooManyDependants();
      return tx.db
        .insertInto('dependants')
        .values({ ...dependant, patientId, createdAt: tx.now })
        .returningAll()
        .executeTakeFirstOrThrow();
    }),
};

export const updateDependant = {
  ...operation,
  method: 'PUT',
  url: '/dependants/:id',
  summary: 'Changes a dependant',
  params: byId,

  handle: (ctx, { params, body }) =>
    ctx.transaction(async tx => {
      const before = await ownDependants(tx)
        .where('id', '=', params.id)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(() => notFound());
      return update(tx, before, body);
    }),
};
