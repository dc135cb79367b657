import { PROBLEM_KINDS, PROVIDERS, SEXES, threadState } from '@nogoya/rules';
import { sql } from 'kysely';
import { APPOINTMENT, selectOwnAppointments, showToDoctor } from '../appointments/appointment.js';
import { CONCLUSION, conclusionOf } from '../appointments/conclusion.js';
import { findPersonSeen } from '../appointments/personSeen.js';
import { REMINDER, remindersOf } from '../appointments/reminders.js';
import { PAYMENT, paymentsOf, REFUND, refundsOf } from '../payments/payment.js';
import { statement } from '../platform/database/statement.js';
import {
  arrayOf,
  day,
  instant,
  nullable,
  number,
  oneOf,
  record,
  text,
  uuid,
  whole,
} from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { PRESCRIPTION, prescriptionsOfPerson } from '../prescriptions/prescription.js';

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
  replacedById: {
    ...nullable(uuid),
    description: 'The booking whose late payment released this hold',
  },
  receiptNo: nullable(whole),
  payments: arrayOf(PAYMENT),
  refunds: arrayOf(REFUND),
  reminders: arrayOf(REMINDER),
  problem: PROBLEM,
  conclusion: nullable(CONCLUSION),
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

const PROMO_CODE = sql`(select code from promo_codes where id = promo_code_id)`.as('promoCode');
const HAS_PAYMENTS = sql`exists(select from payments where appointment_id = appointments.id)`.as(
  'hasPayments',
);
const LAST_PROVIDER = sql`(
  select provider from payments join appointments own on own.id = appointment_id
  where own.patient_id = appointments.patient_id order by attempt desc limit 1
)`.as('lastProvider');

const readAppointment = statement((ctx, { id }) =>
  selectOwnAppointments(ctx)
    .select([PROMO_CODE, HAS_PAYMENTS, ...(ctx.caller.role === 'patient' ? [LAST_PROVIDER] : [])])
    .where('id', '=', id),
);

const problemOf = ({ db }, id) =>
  db.selectFrom('problemReports').selectAll().where('appointmentId', '=', id).executeTakeFirst();

async function personSeen(ctx, appointment) {
  const person =
    threadState(appointment, ctx.now) === 'open' && (await findPersonSeen(ctx, appointment));
  return person
    ? { ...person, prescriptions: await prescriptionsOfPerson(ctx, appointment) }
    : undefined;
}

/** One of the caller's appointments, as APPOINTMENT_DETAIL. */
export async function describeAppointment(ctx, id) {
  const [appointment] = await readAppointment(ctx, { id });
  if (!appointment) throw notFound();
  const { hasPayments, confirmedAt, status } = appointment;
  const [payments, refunds, reminders, problem, conclusion = null] = await Promise.all([
    hasPayments ? paymentsOf(ctx, id) : [],
    hasPayments ? refundsOf(ctx, id) : [],
    confirmedAt ? remindersOf(ctx, appointment) : [],
    confirmedAt ? problemOf(ctx, id) : undefined,
    confirmedAt && status !== 'confirmed' ? conclusionOf(ctx, id) : undefined,
  ]);
  if (ctx.caller.role === 'patient')
    return { ...appointment, payments, refunds, reminders, problem, conclusion };

  return {
    ...(await showToDoctor(ctx, appointment)),
    payments: payments.map(payment => ({ ...payment, checkoutUrl: null })),
    refunds,
    reminders,
    conclusion,
    person: await personSeen(ctx, appointment),
  };
}
