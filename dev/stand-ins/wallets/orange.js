import { createHash, randomBytes } from 'node:crypto';
import { HOUR, MINUTE, SECOND, shift } from '@nogoya/rules';
import { postCallback, serveProvider } from './providerServer.js';

const KEYS = {
  ORANGE_CLIENT_ID: 'orange-client',
  ORANGE_CLIENT_SECRET: 'orange-secret-for-development-only',
  ORANGE_MERCHANT_KEY: 'orange-merchant',
};
const API = '/orange-money-webpay/:environment/v1';
const CURRENCIES = { ci: 'XOF', dev: 'OUV' };
const TOKEN_LIFE_MS = HOUR;
const PAY_TOKEN_LIFE_MS = 10 * MINUTE;
// An abandoned payment stays INITIATED for ever.
const STATUSES = { open: 'INITIATED', settling: 'PENDING', succeeded: 'SUCCESS', failed: 'FAILED' };

const problem = (code, message) => ({ code, message, description: message });
const fits = (text, most) => typeof text === 'string' && text.length > 0 && text.length <= most;

const statusOf = ({ id, state }) => ({
  status: STATUSES[state],
  txnid:
    state === 'open'
      ? null
      : `MP${id.slice(0, 6)}.${id.slice(6, 10)}.A${id.slice(10, 15)}`.toUpperCase(),
});

const isValidOrder = (order, environment) =>
  order.merchant_key === KEYS.ORANGE_MERCHANT_KEY &&
  order.currency === CURRENCIES[environment] &&
  Number.isInteger(order.amount) &&
  [order.order_id, order.reference].every(text => fits(text, 30)) &&
  [order.return_url, order.cancel_url, order.notif_url].every(
    url => fits(url, 120) && !url.includes('//localhost'),
  );

export async function startOrange({ checkouts, clock, serverUrl, pageUrlOf }) {
  const tokens = new Map();

  async function preHandler({ headers }, reply) {
    const expiresAt = tokens.get(headers.authorization);
    if (!headers.authorization) return reply.code(401).send(problem(40, 'Missing credentials'));
    if (!expiresAt) return reply.code(401).send(problem(41, 'Invalid credentials'));
    if (expiresAt <= clock.now()) return reply.code(401).send(problem(42, 'Expired credentials'));
  }

  const standIn = await serveProvider(problem(5, 'Service unavailable'), app => {
    app.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      async (request, raw) => raw,
    );

    app.post('/oauth/v3/token', async ({ headers, body }, reply) => {
      const basic = `Basic ${btoa(`${KEYS.ORANGE_CLIENT_ID}:${KEYS.ORANGE_CLIENT_SECRET}`)}`;
      if (headers.authorization !== basic || body !== 'grant_type=client_credentials')
        return reply.code(401).send(problem(41, 'Invalid credentials'));
      const token = randomBytes(16).toString('hex');
      tokens.set(`Bearer ${token}`, shift(clock.now(), TOKEN_LIFE_MS));
      return {
        token_type: 'Bearer',
        access_token: token,
        expires_in: String(TOKEN_LIFE_MS / SECOND),
      };
    });

    app.post(`${API}/webpayment`, { preHandler }, async ({ body, params }, reply) => {
      const id = createHash('sha256').update(String(body.order_id)).digest('hex');
      if (!isValidOrder(body, params.environment) || (await checkouts.find(id)))
        return reply.code(400).send(problem(22, 'Invalid body'));
      const checkout = {
        id,
        provider: 'orange_money',
        orderRef: body.order_id,
        amount: body.amount,
        currency: body.currency,
        successUrl: body.return_url,
        failureUrl: body.cancel_url,
        notifPath: new URL(body.notif_url).pathname,
        notifToken: randomBytes(16).toString('hex'),
        pageUrl: pageUrlOf(id),
        expiresAt: shift(clock.now(), PAY_TOKEN_LIFE_MS),
      };
      await checkouts.add(checkout);
      return reply.code(201).send({
        status: 201,
        message: 'OK',
        pay_token: id,
        payment_url: checkout.pageUrl,
        notif_token: checkout.notifToken,
      });
    });

    app.post(`${API}/transactionstatus`, { preHandler }, async ({ body }, reply) => {
      const checkout = await checkouts.find(body.pay_token);
      if (!checkout || checkout.orderRef !== body.order_id || checkout.amount !== body.amount)
        return reply.code(404).send(problem(60, 'Resource not found'));
      return reply.code(201).send({ ...statusOf(checkout), order_id: checkout.orderRef });
    });
  });

  return Object.assign(standIn, {
    env: { ORANGE_URL: standIn.url, ...KEYS },
    tokens,
    notify: checkout =>
      postCallback(
        serverUrl + checkout.notifPath,
        JSON.stringify({ ...statusOf(checkout), notif_token: checkout.notifToken }),
      ),
  });
}
