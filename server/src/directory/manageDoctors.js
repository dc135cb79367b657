import { revokeCredential } from '../accounts/credentials.js';
import { pagedList } from '../platform/database/paging.js';
import { fields, listOf, pageQuery, uuid, verbatim } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import {
  addDoctors,
  DOCTOR,
  DOCTOR_FIELDS,
  OPTIONAL_DOCTOR_FIELDS,
  selectDoctors,
  updateDoctor,
} from './doctor.js';

const selectDoctor = (ctx, id) => selectDoctors(ctx).where('doctors.id', '=', id);

async function revokeCredentialsOf(tx, doctorId) {
  const credentials = await tx.db
    .selectFrom('credentials')
    .select('id')
    .where('doctorId', '=', doctorId)
    .where('revokedAt', 'is', null)
    .execute();
  for (const { id } of credentials) await revokeCredential(tx, id);
}

export const changeDoctor = (ctx, id, changes) =>
  ctx.transaction(async tx => {
    const doctor = await selectDoctor(tx, id)
      .forNoKeyUpdate('doctors')
      .executeTakeFirstOrThrow(() => notFound());
    await updateDoctor(tx, doctor, changes);
    if (changes.active === false) await revokeCredentialsOf(tx, id);
    return selectDoctor(tx, id).executeTakeFirstOrThrow();
  });

const fetchPage = pagedList(
  { by: { fullName: verbatim, 'doctors.id': uuid }, direction: 'asc' },
  (ctx, filters) => selectDoctors(ctx).where(eb => eb.and(filters)),
);

const list = {
  method: 'GET',
  url: '/staff/doctors',
  summary: 'Lists every doctor, listed for patients or not',
  access: ['staff'],
  query: pageQuery({ hospitalId: uuid }),
  response: listOf(DOCTOR),
  handle: (ctx, { query }) => fetchPage(ctx, query),
};

const add = {
  method: 'POST',
  url: '/staff/doctors',
  summary: 'Adds a doctor',
  access: ['staff'],
  body: fields(DOCTOR_FIELDS, OPTIONAL_DOCTOR_FIELDS),
  response: DOCTOR,
  async handle(ctx, { body }) {
    const [{ id }] = await addDoctors(ctx, [body]);
    return selectDoctor(ctx, id).executeTakeFirstOrThrow();
  },
};

export default [list, add];
