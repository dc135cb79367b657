import { MODES, PROBLEM_KINDS, PROVIDERS, SEXES, STATUSES, threadState } from '@nogoya/rules';
import { sql } from 'kysely';
import { logAccess } from '../accounts/accessLog.js';
import { PAYMENT, paymentsOf, REFUND, refundsOf } from '../payments/payment.js';
import { jsonOf } from '../platform/json.js';
import { notFound } from '../platform/refusals.js';
import {
  arrayOf,
  byId,
  day,
  instant,
  nullable,
  number,
  oneOf,
  record,
  text,
  uuid,
  whole,
} from '../platform/shapes.js';
import { PRESCRIPTION, prescriptionsOfPerson } from '../prescriptions/prescription.js';
import { REMINDER, remindersOf } from '../reminders/schedule.js';

export const APPOINTMENT = record({
  id: uuid,
  patientId: uuid,
  dependantId: nullable(uuid),
  personName: nullable(text),
  doctorId: uuid,
  doctor: record({ id: uuid, fullName: text, specialty: text, hospitalName: text }),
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
  startedAt: nullable(instant),
  completedAt: nullable(instant),
});

export const PROBLEM = record({
  kind: oneOf(PROBLEM_KINDS),
  status: oneOf(['open', 'upheld', 'rejected']),
  reportedAt: instant,
  decidedAt: nullable(instant),
  answer: nullable(text),
});

export const APPOINTMENT_DETAIL = record({
  ...APPOINTMENT.properties,
  promoCode: nullable(text),
  lastProvider: { ...nullable(oneOf(PROVIDERS)), description: 'What the account chose last' },
  receiptNo: nullable(whole),
  payments: arrayOf(PAYMENT),
  refunds: arrayOf(REFUND),
  reminders: arrayOf(REMINDER),
  problem: PROBLEM,
  person: {
    description: 'For the doctor, from confirmation until the thread closes',
    ...record({
      fullName: text,
      birthDate: day,
      sex: oneOf(SEXES),
      notes: nullable(text),
      weightKg: nullable(number),
      weighedOn: nullable(day),
      prescriptions: arrayOf(PRESCRIPTION),
    }),
  },
});

/** What the operations of a patient on one appointment have in common. */
export const patientAction = name => ({
  method: 'POST',
  url: `/appointments/:id/${name}`,
  access: ['patient'],
  params: byId,
  response: APPOINTMENT_DETAIL,
});

// Subqueries, since PostgreSQL takes longer to plan four joins than to run them.
const DOCTOR = sql`(
  select ${jsonOf(APPOINTMENT.properties.doctor)}
  from doctors, lateral (select (select name from hospitals where id = hospital_id)) as at (hospital_name)
  where id = appointments.doctor_id
)`.as('doctor');
const PERSON_NAME = sql`case when dependant_id is null
  then (select full_name from patients where id = appointments.patient_id)
  else (select full_name from dependants where id = appointments.dependant_id)
end`.as('personName');
const PROMO_CODE = sql`(select code from promo_codes where id = promo_code_id)`.as('promoCode');
const LAST_PROVIDER = sql`(
  select provider from payments join appointments own on own.id = appointment_id
  where own.patient_id = appointments.patient_id order by attempt desc limit 1
)`.as('lastProvider');

export const NAMES = [DOCTOR, PERSON_NAME];

export const selectOwnAppointments = ctx => ctx.own('appointments').selectAll().select(NAMES);

export const lockAppointment = ({ db }, id) =>
  db
    .selectFrom('appointments')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound());

/** A doctor learns who booked, and why, only from confirmation on, and each such read is logged. */
export async function showToDoctor(ctx, appointment) {
  const { id, patientId, confirmedAt } = appointment;
  if (!confirmedAt) return { ...appointment, personName: null, reason: null };
  await logAccess(ctx, { action: 'appointment', patientId, subjectId: id });
  return appointment;
}

async function personSeen(ctx, appointment) {
  if (threadState(appointment, ctx.now) !== 'open') return undefined;
  const { patientId, dependantId } = appointment;
  const person = await ctx.db
    .selectFrom(dependantId ? 'dependants' : 'patients')
    .selectAll()
    .where('id', '=', dependantId ?? patientId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!person) return undefined;
  const prescriptions = await prescriptionsOfPerson(ctx, { patientId, dependantId });
  return { weightKg: null, weighedOn: null, ...person, prescriptions };
}

/** One of the caller's appointments, as APPOINTMENT_DETAIL. */
export async function describeAppointment(ctx, id) {
  const appointment = await selectOwnAppointments(ctx)
    .select([PROMO_CODE, ...(ctx.caller.role === 'patient' ? [LAST_PROVIDER] : [])])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound());
  const [payments, refunds, reminders, problem] = await Promise.all([
    paymentsOf(ctx, id),
    refundsOf(ctx, id),
    remindersOf(ctx, id),
    ctx.db
      .selectFrom('problemReports')
      .selectAll()
      .where('appointmentId', '=', id)
      .executeTakeFirst(),
  ]);
  if (ctx.caller.role === 'patient')
    return { ...appointment, payments, refunds, reminders, problem };

  return {
    ...(await showToDoctor(ctx, appointment)),
    payments: payments.map(payment => ({ ...payment, checkoutUrl: null })),
    refunds,
    reminders,
    person: await personSeen(ctx, appointment),
  };
}

/** Runs `change(tx, row)` with one of the caller's appointments locked, then describes it. */
export async function changeOwnAppointment(ctx, id, change) {
  await ctx.transaction(async tx =>
    change(tx, await tx.findOwn('appointments', id, { lock: true })),
  );
  return describeAppointment(ctx, id);
}
