import { DAY, PROVIDERS, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { day, fields, oneOf, uuid } from '../platform/input/shapes.js';
import { toCsv } from '../platform/toCsv.js';

const COLUMNS = [
  'provider',
  'hospital',
  'kind',
  'at',
  'amountXof',
  'reference',
  'receiptNo',
  'paymentId',
];

export default {
  method: 'GET',
  url: '/staff/ledger.csv',
  summary: 'A day’s payments and paid refunds, by provider and hospital. A refund is negative',
  answers: 'text/csv',
  access: ['staff'],
  query: fields({ day }, { provider: oneOf(PROVIDERS), hospitalId: uuid }),

  async handle({ db }, { query: { day: date, ...filters } }, reply) {
    const movements = (kind, at, amount, reference) =>
      db
        .selectFrom('payments')
        .leftJoin('refunds', 'refunds.paymentId', 'payments.id')
        .innerJoin('appointments', 'appointments.id', 'payments.appointmentId')
        .select(['provider', 'hospitalName as hospital', 'receiptNo', 'payments.id as paymentId'])
        .select([
          sql.lit(kind).as('kind'),
          `${at} as at`,
          amount.as('amountXof'),
          `${reference} as reference`,
        ])
        .where(at, '>=', new Date(date))
        .where(at, '<', shift(date, DAY))
        .where(eb => eb.and(filters));

    // A refund is always of the whole amount received, which after a mismatch is not the one asked.
    const received = sql`coalesce(refunds.amount_xof, payments.amount_xof)`;
    const rows = await movements('payment', 'receivedAt', received, 'providerRef')
      .unionAll(movements('refund', 'paidAt', sql`-refunds.amount_xof`, 'refunds.reference'))
      .orderBy(sql`provider, hospital, at, kind`)
      .execute();

    reply
      .type('text/csv; charset=utf-8')
      .header('Content-Disposition', `attachment; filename="nogoya-${date}.csv"`);
    return toCsv(rows, COLUMNS);
  },
};
