import { refundDueAt } from '@nogoya/rules';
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

const findRefund = (ctx, id) =>
  selectRefunds(ctx)
    .where('refunds.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound());

const fetchPage = pagedList(
  { by: { requestedAt: instant, 'refunds.id': uuid }, direction: 'asc' },
  ctx =>
    selectRefunds(ctx).where('refunds.status', '=', 'requested').where('nextTryAt', 'is', null),
);

const list = {
  method: 'GET',
  url: '/staff/refunds',
  summary: 'The refunds that staff must pay, oldest first',
  access: ['staff'],
  query: pageQuery(),
  response: listOf(
    record({
      ...REFUND.properties,
      appointmentId: uuid,
      providerRef: { ...nullable(text), description: 'The transaction to send back' },
      overdue: flag,
    }),
  ),
  async handle(ctx, { query: { cursor } }) {
    const page = await fetchPage(ctx, { cursor });
    const items = page.items.map(refund => ({ ...refund, overdue: ctx.now > refundDueAt(refund) }));
    return { ...page, items };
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
