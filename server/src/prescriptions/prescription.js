import { PARTIES } from '../appointments/parties.js';
import { queueNotice } from '../notices/queue.js';
import {
  arrayOf,
  day,
  instant,
  nullable,
  record,
  text,
  uuid,
  whole,
} from '../platform/input/shapes.js';
import { patientChannel } from '../platform/socket/channels.js';

const SHOWN_TO_DOCTOR = 50;

export const PRESCRIPTION = record({
  id: uuid,
  appointmentId: uuid,
  patientId: uuid,
  dependantId: nullable(uuid),
  doctorId: uuid,
  issuedAt: instant,
  validUntil: day,
  revokedAt: nullable(instant),
  verifyCode: text,
  verifyUrl: text,
  ...PARTIES,
  items: arrayOf(
    record({
      drugName: text,
      dosage: text,
      frequency: text,
      durationDays: whole,
      instructions: nullable(text),
    }),
  ),
});

export const toPrescription = ({ settings }, row) => ({
  ...row,
  verifyUrl: `${settings.publicUrl}/verify/${row.verifyCode}`,
});

/** The latest prescriptions of the account holder, or of one dependant, and of nobody else. */
export async function prescriptionsOfPerson(ctx, { patientId, dependantId }) {
  const rows = await ctx.db
    .selectFrom('prescriptions')
    .selectAll()
    .where('patientId', '=', patientId)
    .where('dependantId', 'is not distinct from', dependantId ?? null)
    .orderBy('issuedAt', 'desc')
    .limit(SHOWN_TO_DOCTOR)
    .execute();
  return rows.map(row => toPrescription(ctx, row));
}

/** Tells the patient of a new or a revoked prescription, and gives it as the API does. */
export async function announce(ctx, kind, row) {
  const { id, patientId, appointmentId } = row;
  const prescription = toPrescription(ctx, row);
  await queueNotice(ctx, { kind, patientId, appointmentId, details: { prescriptionId: id } });
  ctx.publish(patientChannel(patientId), { type: 'prescription', prescription });
  return prescription;
}
