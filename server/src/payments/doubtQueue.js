import { lockAppointment } from '../appointments/appointment.js';
import { requestRefund } from '../appointments/money.js';
import { announceChange } from '../appointments/transition.js';
import { pagedList } from '../platform/database/paging.js';
import { lineReader } from '../platform/input/readers.js';
import {
  byId,
  fields,
  listOf,
  nullable,
  oneOf,
  pageQuery,
  record,
  serial,
  text,
  whole,
} from '../platform/input/shapes.js';
import { checkPayment, whenWalletFails } from './checkPayment.js';
import { DOUBTS, findPayment, PAYMENT_FIELDS, savePayment } from './payment.js';
import { notInDoubt, notVerified } from './refusals.js';

const readNote = lineReader('note', 500);

const DOUBTED = record({
  ...PAYMENT_FIELDS,
  orderRef: nullable(text),
  doubtDetail: { ...nullable(text), description: 'What the provider says that it received' },
  doubtResolution: nullable(text),
});

const onePayment = { method: 'POST', access: ['staff'], params: byId, response: DOUBTED };

const fetchPage = pagedList({ by: { attempt: serial }, direction: 'asc' }, ({ db }, { doubt }) =>
  db
    .selectFrom('payments')
    .selectAll()
    .where('doubt', 'in', doubt ? [doubt] : DOUBTS)
    .where('doubtResolution', 'is', null),
);

const list = {
  method: 'GET',
  url: '/staff/payments',
  summary: 'The payments that do not match, or that had no answer in 24 hours, oldest first',
  access: ['staff'],
  query: pageQuery({ doubt: oneOf(DOUBTS) }),
  response: listOf(DOUBTED),
  handle: (ctx, { query }) => fetchPage(ctx, query),
};

const askAgain = {
  ...onePayment,
  url: '/staff/payments/:id/check',
  summary: 'Asks the provider about a payment again',
  async handle(ctx, { params: { id } }) {
    await checkPayment(ctx, await findPayment(ctx, id)).catch(whenWalletFails(ctx, notVerified()));
    return findPayment(ctx, id);
  },
};

const resolve = {
  ...onePayment,
  url: '/staff/payments/:id/resolve',
  summary: 'Closes a doubt with the amount really received, which is refunded. It never confirms',
  body: fields({ receivedXof: whole, note: text }),
  handle: (ctx, { params: { id }, body: { receivedXof, note } }) =>
    ctx.transaction(async tx => {
      const appointment = await lockAppointment(tx, (await findPayment(tx, id)).appointmentId);
      const payment = await findPayment(tx, id);
      if (!payment.doubt || payment.doubtResolution) throw notInDoubt();

      if (receivedXof > 0)
        await requestRefund(tx, { ...payment, amountXof: receivedXof }, payment.doubt);
      announceChange(tx, appointment);
      return savePayment(tx, id, {
        doubtResolution: readNote(note),
        ...(receivedXof > 0 ? { status: 'succeeded', receivedAt: tx.now } : { status: 'failed' }),
      });
    }),
};

export default [list, askAgain, resolve];
