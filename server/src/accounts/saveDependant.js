import { isSamePerson, refusal } from '@nogoya/rules';
import { byId, fields, flag, record } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { ownDependants } from './dependant.js';
import { lockOwnProfile } from './patient.js';
import {
  announceFamily,
  PERSON,
  readChanges,
  TYPED_EDIT,
  TYPED_HEALTH,
  TYPED_IDENTITY,
} from './person.js';

const MAX_DEPENDANTS = 20;

const tooManyDependants = refusal(409, 'too_many_dependants', {
  fr: `Un compte peut suivre ${MAX_DEPENDANTS} proches au plus.`,
  en: `An account can have at most ${MAX_DEPENDANTS} dependants.`,
});

export const addDependant = {
  method: 'POST',
  url: '/dependants',
  summary: 'Adds a dependant. The same name and date of birth again give the same one, unchanged',
  access: ['patient'],
  body: fields(TYPED_IDENTITY, TYPED_HEALTH),
  response: record({ ...PERSON.properties, wasKnown: flag }),

  handle: (ctx, { body }) =>
    ctx.transaction(async tx => {
      const dependant = readChanges(tx, body);
      const { id: patientId } = await lockOwnProfile(tx);
      const known = await ownDependants(tx).execute();
      const same = known.find(other => isSamePerson(other, dependant));
      if (same) return { ...same, wasKnown: true };
      if (known.length >= MAX_DEPENDANTS) throw tooManyDependants();
      const added = await tx.db
        .insertInto('dependants')
        .values({ ...dependant, patientId, createdAt: tx.now })
        .returningAll()
        .executeTakeFirstOrThrow();
      announceFamily(tx, patientId);
      return { ...added, wasKnown: false };
    }),
};

export const editDependant = {
  method: 'PATCH',
  url: '/dependants/:id',
  summary: 'Changes the given fields of a dependant',
  access: ['patient'],
  params: byId,
  body: fields({}, TYPED_EDIT),
  response: PERSON,

  handle: (ctx, { params: { id }, body }) =>
    ctx.transaction(async tx => {
      const before = await ownDependants(tx)
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(() => notFound());
      const changes = readChanges(tx, body, before);
      if (Object.keys(changes).length === 0) return before;
      await tx.db.updateTable('dependants').set(changes).where('id', '=', id).execute();
      announceFamily(tx, before.patientId);
      return { ...before, ...changes };
    }),
};

export const replaceDependant = {
  ...editDependant,
  method: 'PUT',
  summary: 'Saves a dependant whole, whatever another client has changed',
  body: addDependant.body,
};
