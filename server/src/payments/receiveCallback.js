import { PassThrough } from 'node:stream';
import { PROVIDERS } from '@nogoya/rules';
import { fields, flag, oneOf, record, verbatim } from '../platform/input/shapes.js';
import { compileShape } from '../platform/input/validation.js';
import { checkPayment, whenWalletFails } from './checkPayment.js';
import { badSignature, notVerified } from './refusals.js';

const isKey = compileShape(verbatim);

/** Keeps the bytes that a signature covers, as they go to the JSON parser. */
async function keepChunks(request, reply, payload) {
  request.chunks = [];
  return payload.on('data', chunk => request.chunks.push(chunk)).pipe(new PassThrough());
}

const callbackKeyOf = async (wallet, { headers, body, chunks }) =>
  wallet.readCallback({ headers, body, rawBody: Buffer.concat(chunks) });

export default {
  method: 'POST',
  url: '/payments/:provider/callback',
  summary: 'Where a provider says that a payment has news, which the server then asks it for',
  access: ['public'],
  params: fields({ provider: oneOf(PROVIDERS) }),
  response: record({ received: flag }),
  options: { preParsing: keepChunks },

  async handle(ctx, request) {
    const { provider } = request.params;
    const callbackKey = await callbackKeyOf(ctx.wallets[provider], request).catch(
      whenWalletFails(ctx, badSignature()),
    );
    const payment =
      isKey(callbackKey) &&
      (await ctx.db
        .selectFrom('payments')
        .selectAll()
        .where(eb => eb.and({ provider, callbackKey }))
        .executeTakeFirst());
    if (payment) await checkPayment(ctx, payment).catch(whenWalletFails(ctx, notVerified()));
    return { received: true };
  },
};
