import { refundDueAt } from '@nogoya/rules';
import { sql } from 'kysely';
import { pagedList } from '../platform/database/paging.js';
import { lineReader } from '../platform/input/readers.js';
import {
  byId,
  fields,
  flag,
  instant,
  listOf,
  nullable,
  pageQuery,
  record,
  text,
  uuid,
} from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { REFUND, selectRefunds } from './payment.js';
import { markRefundPaid } from './payRefunds.js';
import { refundAlreadyPaid, refundUnderWay } from './refusals.js';

const readReference = lineReader('reference');

/** A refund as staff see it. */
export const OWED_REFUND = record({
  ...REFUND.properties,
  appointmentId: uuid,
  patientId: uuid,
  providerRef: { ...nullable(text), description: 'The transaction to send back' },
  phone: {
    ...nullable(text),
    description: 'The account’s number, to which it is owed. Orange does not say which one paid',
  },
  phoneProven: {
    ...flag,
    description: 'False if she only typed it, or has lost it: ask her first',
  },
  overdue: flag,
});

export const selectOwedRefunds = ctx =>
  selectRefunds(ctx)
    .innerJoin('appointments', 'appointments.id', 'appointmentId')
    .innerJoin('patients', 'patients.id', 'patientId')
    .select([
      'patientId',
      sql`coalesce(phone, parting_phone)`.as('phone'),
      sql`coalesce(sign_in_phone = phone, parting_contact = parting_phone, false)`.as(
        'phoneProven',
      ),
    ]);

export const withOverdue = ({ now }, refunds) =>
  refunds.map(refund => ({ ...refund, overdue: !refund.paidAt && now > refundDueAt(refund) }));

const findRefund = (ctx, id) =>
  selectRefunds(ctx)
    .where('refunds.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound());

const fetchPage = pagedList(
  { by: { requestedAt: instant, 'refunds.id': uuid }, direction: 'asc' },
  ctx =>
    selectOwedRefunds(ctx).where('refunds.status', '=', 'requested').where('nextTryAt', 'is', null),
);

const list = {
  method: 'GET',
  url: '/staff/refunds',
  summary: 'The refunds that staff must pay, oldest first',
  access: ['staff'],
  query: pageQuery(),
  response: listOf(OWED_REFUND),
  async handle(ctx, { query: { cursor } }) {
    const page = await fetchPage(ctx, { cursor });
    return { ...page, items: withOverdue(ctx, page.items) };
  },
};

const markPaid = {
  method: 'POST',
  url: '/staff/refunds/:id/paid',
  summary: 'Records the transfer that paid a refund, and tells the patient',
  access: ['staff'],
  params: byId,
  body: fields({ reference: text }),
  response: REFUND,
  async handle(ctx, { params: { id }, body }) {
    const reference = readReference(body.reference);
    const refund = await findRefund(ctx, id);
    if (refund.nextTryAt) throw refundUnderWay();
    await markRefundPaid(ctx, { ...refund, reference });
    const paid = await findRefund(ctx, id);
    if (paid.reference !== reference) throw refundAlreadyPaid();
    return paid;
  },
};

export default [list, markPaid];
