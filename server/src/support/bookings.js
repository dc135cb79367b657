import { sql } from 'kysely';
import { logAccess } from '../accounts/accessLog.js';
import { selectAccount } from '../accounts/patient.js';
import { APPOINTMENT, ITS_DOCTOR } from '../appointments/appointment.js';
import { PAYMENT_FIELDS, paymentsOf } from '../payments/payment.js';
import { OWED_REFUND, selectOwedRefunds, withOverdue } from '../payments/refundQueue.js';
import { pagedList } from '../platform/database/paging.js';
import { lineReader } from '../platform/input/readers.js';
import {
  arrayOf,
  byId,
  fields,
  instant,
  listOf,
  nullable,
  pageQuery,
  record,
  text,
  uuid,
  whole,
} from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';

const readReference = lineReader('reference');

// Named one by one, so that a field added to an appointment is not shown to staff by accident.
const NOT_MEDICAL =
  `id patientId doctorId doctor slotId startsAt durationMin mode status statusEvent
  statusBy promoCodeId priceXof discountXof totalXof createdAt heldUntil confirmedAt startedAt
  completedAt`.split(/\s+/);

const BOOKINGS = listOf(
  record({
    ...Object.fromEntries(NOT_MEDICAL.map(name => [name, APPOINTMENT.properties[name]])),
    receiptNo: nullable(whole),
    payments: arrayOf(record({ ...PAYMENT_FIELDS, orderRef: nullable(text) })),
    refunds: arrayOf(OWED_REFUND),
  }),
);

const selectBookings = ({ db }) => db.selectFrom('appointments').selectAll().select(ITS_DOCTOR);

async function withMoney(ctx, booking) {
  const refunds = await selectOwedRefunds(ctx).where('appointmentId', '=', booking.id).execute();
  const payments = await paymentsOf(ctx, booking.id);
  return { ...booking, payments, refunds: withOverdue(ctx, refunds) };
}

async function show(ctx, { items, nextCursor = null }) {
  for (const patientId of new Set(items.map(booking => booking.patientId)))
    await logAccess(ctx, { action: 'bookings_read', patientId });
  return { items: await Promise.all(items.map(booking => withMoney(ctx, booking))), nextCursor };
}

const fetchPage = pagedList({ by: { startsAt: instant, id: uuid } }, (ctx, { patientId }) =>
  selectBookings(ctx).where('patientId', '=', patientId),
);

export const listBookings = {
  method: 'GET',
  url: '/staff/patients/:id/appointments',
  summary: 'An account’s appointments, payments and refunds, latest first, with nothing medical',
  access: ['staff'],
  params: byId,
  query: pageQuery(),
  response: BOOKINGS,

  async handle(ctx, { params: { id }, query: { cursor } }) {
    await selectAccount(ctx, id).executeTakeFirstOrThrow(() => notFound());
    return show(ctx, await fetchPage(ctx, { cursor, patientId: id }));
  },
};

export const findByReference = {
  method: 'POST',
  url: '/staff/payments/search',
  summary: 'Finds an appointment from the reference of a transaction, checkout, order or refund',
  description: 'Case and spaces are ignored.',
  access: ['staff'],
  body: fields({ reference: text }),
  response: BOOKINGS,

  async handle(ctx, { body }) {
    const reference = readReference(body.reference).replaceAll(' ', '').toUpperCase();
    const ids = sql`(
      select appointment_id from payments
      where upper(provider_ref) = ${reference} or order_ref = ${reference}
        or provider = 'wave' and callback_key = lower(${reference})
      union
      select appointment_id from refunds join payments on payments.id = payment_id
      where upper(replace(reference, ' ', '')) = ${reference}
      limit 20
    )`;
    return show(ctx, { items: await selectBookings(ctx).where('id', 'in', ids).execute() });
  },
};
