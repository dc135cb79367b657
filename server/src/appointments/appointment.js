import { MODES, STATUSES } from '@nogoya/rules';
import { sql } from 'kysely';
import { logAccess } from '../accounts/accessLog.js';
import { BRIEF_PAIRS, DOCTOR_IN_BRIEF } from '../directory/doctor.js';
import {
  flag,
  instant,
  nullable,
  oneOf,
  record,
  text,
  uuid,
  whole,
} from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';

export const APPOINTMENT = record({
  id: uuid,
  patientId: uuid,
  dependantId: nullable(uuid),
  personName: nullable(text),
  doctorId: uuid,
  doctor: record({ ...DOCTOR_IN_BRIEF, hospitalName: text }),
  slotId: uuid,
  startsAt: instant,
  durationMin: whole,
  mode: oneOf(MODES),
  reason: nullable(text),
  status: oneOf(STATUSES),
  statusEvent: { ...nullable(text), description: 'The event that led to the status' },
  statusBy: nullable(text),
  promoCodeId: nullable(uuid),
  priceXof: whole,
  discountXof: whole,
  totalXof: whole,
  createdAt: instant,
  heldUntil: instant,
  confirmedAt: nullable(instant),
  expectedAt: {
    ...nullable(instant),
    description: 'When a doctor who announced a delay will come',
  },
  isDoctorWaiting: { ...flag, description: 'The doctor is in the call, waiting for the patient' },
  ringsUntil: nullable(instant),
  choseChatAt: {
    ...nullable(instant),
    description: 'When the patient switched from video to chat',
  },
  startedAt: nullable(instant),
  completedAt: nullable(instant),
});

// Subqueries, since PostgreSQL takes longer to plan four joins than to run them.
export const ITS_DOCTOR = sql`(
  select json_build_object(${BRIEF_PAIRS},
    'hospitalName', (select name from hospitals where id = hospital_id))
  from doctors where id = appointments.doctor_id
)`.as('doctor');
const PERSON_NAME = sql`case when dependant_id is null
  then (select full_name from patients where id = appointments.patient_id)
  else (select full_name from dependants where id = appointments.dependant_id)
end`.as('personName');
export const selectOwnAppointments = ctx =>
  ctx.own('appointments').selectAll().select([ITS_DOCTOR, PERSON_NAME]);

export const lockAppointment = ({ db }, id) =>
  db
    .selectFrom('appointments')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound());

/**
 * A doctor learns who booked, and why, only from confirmation on, and loses both if it is cancelled
 * before it starts. Each such read is logged.
 */
export async function showToDoctor(ctx, appointment) {
  const { id, patientId, status, confirmedAt, startedAt } = appointment;
  if (!(status === 'cancelled' ? startedAt : confirmedAt))
    return { ...appointment, personName: null, reason: null };
  await logAccess(ctx, { action: 'appointment', patientId, subjectId: id });
  return appointment;
}
