import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  badInput,
  dayOf,
  proseReader,
  refusal,
  VERIFY_CODE_ALPHABET,
  VERIFY_CODE_LENGTH,
} from '@nogoya/rules';
import { sql } from 'kysely';
import { findParties } from '../appointments/parties.js';
import { whenDuplicate } from '../platform/database/postgres.js';
import { arrayOf, byId, day, fields, nullable, text, uuid } from '../platform/input/shapes.js';
import { tasksOfPrescription } from '../tasks/schedule.js';
import { addTasks } from '../tasks/task.js';
import { announce, PRESCRIPTION, toPrescription } from './prescription.js';

const USUAL_VALIDITY = '3 months';

const notNow = refusal(409, 'cannot_prescribe', {
  fr: 'Une ordonnance se rédige entre le début de la consultation et la fermeture de la conversation.',
  en: 'A prescription is issued between the start of the consultation and the closing of its thread.',
});
const idTaken = refusal(409, 'id_taken', {
  fr: 'Cet identifiant (id) est celui d’une autre ordonnance.',
  en: 'This id belongs to another prescription.',
});
const alreadyLapsed = badInput('valid_until_past', {
  fr: 'La date de fin de validité (validUntil) est déjà passée.',
  en: 'The end of validity (validUntil) has already passed.',
});

const line = (name, fr, en) =>
  proseReader({ name, label: { fr, en }, min: 1, max: 200, oneLine: true });
const readDrugName = line('drug_name', 'Le nom du médicament', 'The drug name');
const readDosage = line('dosage', 'La dose', 'The dosage');
const readFrequency = line('frequency', 'La fréquence', 'The frequency');
const readInstructions = proseReader({
  name: 'instructions',
  label: { fr: 'La consigne', en: 'The instruction' },
  max: 1000,
});

const readItem = item => ({
  drugName: readDrugName(item.drugName),
  dosage: readDosage(item.dosage),
  frequency: readFrequency(item.frequency),
  durationDays: item.durationDays,
  instructions: readInstructions(item.instructions),
});

const ITEM = fields(
  {
    drugName: text,
    dosage: text,
    frequency: text,
    durationDays: { type: 'integer', minimum: 1, maximum: 366 },
  },
  { instructions: nullable(text) },
);

const newVerifyCode = () =>
  Array.from(
    { length: VERIFY_CODE_LENGTH },
    () => VERIFY_CODE_ALPHABET[randomInt(VERIFY_CODE_ALPHABET.length)],
  ).join('');

async function findRepeated({ db }, { id, appointmentId, items }) {
  const row = await db
    .selectFrom('prescriptions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (row && !(row.appointmentId === appointmentId && isDeepStrictEqual(row.items, items)))
    throw idTaken();
  return row;
}

async function insertWithFreeCode(ctx, values) {
  const row = await ctx.db
    .insertInto('prescriptions')
    .values({ ...values, verifyCode: newVerifyCode() })
    .onConflict(conflict => conflict.column('verifyCode').doNothing())
    .returningAll()
    .executeTakeFirst()
    .catch(whenDuplicate(idTaken));
  return row ?? insertWithFreeCode(ctx, values);
}

export default {
  method: 'POST',
  url: '/clinic/appointments/:id/prescriptions',
  summary: 'Issues a prescription, valid for 3 months unless validUntil says otherwise',
  access: ['doctor'],
  params: byId,
  body: fields(
    { items: arrayOf(ITEM, { minItems: 1, maxItems: 50 }) },
    { id: uuid, validUntil: day },
  ),
  response: PRESCRIPTION,

  handle(ctx, { params, body }) {
    const items = body.items.map(readItem);
    const today = dayOf(ctx.now);
    if (body.validUntil < today) throw alreadyLapsed();

    return ctx.transaction(async tx => {
      const appointment = await tx.findOwn('appointments', params.id, { lock: true });
      const { id } = body;
      const repeated = id && (await findRepeated(tx, { id, appointmentId: appointment.id, items }));
      if (repeated) return toPrescription(tx, repeated);
      const parties = await findParties(tx, appointment);
      if (!parties) throw notNow();

      const row = await insertWithFreeCode(tx, {
        id,
        appointmentId: appointment.id,
        patientId: appointment.patientId,
        dependantId: appointment.dependantId,
        doctorId: appointment.doctorId,
        ...parties,
        items: sql`${JSON.stringify(items)}::text::jsonb`,
        issuedAt: tx.now,
        validUntil: body.validUntil ?? sql`${today}::date + ${USUAL_VALIDITY}::interval`,
      });
      await addTasks(tx, appointment, tasksOfPrescription(row));
      return announce(tx, 'prescription', row);
    });
  },
};
