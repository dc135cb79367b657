import { badInput, DAY, isSameName, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { pagedList } from '../platform/database/paging.js';
import {
  day,
  instant,
  listOf,
  nullable,
  pageQuery,
  record,
  serial,
  text,
  uuid,
} from '../platform/input/shapes.js';

const unknownStaff = badInput('unknown_staff', {
  fr: 'Aucun membre du personnel n’a porté ce nom (staff). Écrivez-le en entier.',
  en: 'No member of staff has had this name (staff). Write it in full.',
});

const fetchPage = pagedList(
  { by: { at: instant, 'accessLog.id': serial }, size: 100 },
  ({ db }, { credentialIds, patientId, from, before }) =>
    db
      .selectFrom('accessLog')
      .innerJoin('credentials', 'credentials.id', 'credentialId')
      .selectAll('accessLog')
      .select('holder as staff')
      .where('accessLog.doctorId', 'is', null)
      .$if(Boolean(credentialIds), rows =>
        rows.where('credentialId', '=', sql`any(${credentialIds})`),
      )
      .$if(Boolean(patientId), rows => rows.where(eb => eb.or({ patientId, subjectId: patientId })))
      .$if(Boolean(from), rows => rows.where('at', '>=', from))
      .$if(Boolean(before), rows => rows.where('at', '<', before)),
);

/** A member of staff is a name, whatever its credentials. */
async function credentialIdsOf({ db }, name) {
  const all = await db
    .selectFrom('credentials')
    .select(['id', 'holder'])
    .where('role', '=', 'staff')
    .execute();
  const held = all.filter(({ holder }) => isSameName(holder, name));
  if (held.length === 0) throw unknownStaff();
  return held.map(({ id }) => id);
}

export const readAudit = {
  method: 'GET',
  url: '/staff/audit',
  summary: 'What members of staff did, latest first',
  access: ['staff'],
  query: pageQuery({
    staff: { ...text, description: 'A member’s name' },
    patientId: uuid,
    from: day,
    until: day,
  }),
  response: listOf(
    record({
      at: instant,
      staff: text,
      credentialId: uuid,
      action: {
        ...text,
        description:
          'A route, with `refused:` and its code if it was, or a step on a patient’s account',
      },
      subjectId: { ...nullable(uuid), description: 'The record that the route named or made' },
      patientId: nullable(uuid),
    }),
  ),

  handle: async (ctx, { query: { cursor, staff, patientId, from, until } }) =>
    fetchPage(ctx, {
      cursor,
      patientId,
      credentialIds: staff ? await credentialIdsOf(ctx, staff) : undefined,
      from: from && new Date(from),
      before: until && shift(until, DAY),
    }),
};
