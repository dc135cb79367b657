import { randomBytes } from 'node:crypto';
import { MINUTE, shift } from '@nogoya/rules';
import { isSignedByWave, signForWave } from '@nogoya/server/gateways/wave.js';
import { postCallback, serveProvider } from './providerServer.js';

const KEYS = {
  WAVE_API_KEY: 'wave-key-for-development-only',
  WAVE_WEBHOOK_SECRET: 'wave-webhook-for-development-only',
  WAVE_SIGNING_SECRET: 'wave-signing-for-development-only',
};
const SESSIONS = '/v1/checkout/sessions';
const SESSION_LIFE_MS = 30 * MINUTE;

// Wave takes only https. The dev server has no certificate, so loopback passes too.
const isReturnUrl = url => /^(https:\/\/|http:\/\/127\.0\.0\.1)/.test(url);

/** Wave's JSON has a space after each colon and comma, and its signature covers them. */
const spaced = value =>
  JSON.stringify(value, null, 1).replace(/(,?)\n */g, (line, comma) => comma && ', ');

function toSession(checkout) {
  const { id, state, isLapsed, amount, currency, orderRef } = checkout;
  const isPaid = state === 'succeeded';
  return {
    id,
    amount: String(amount),
    currency,
    checkout_status: isPaid ? 'complete' : isLapsed ? 'expired' : 'open',
    payment_status: isPaid
      ? 'succeeded'
      : isLapsed || state === 'failed'
        ? 'cancelled'
        : 'processing',
    client_reference: orderRef,
    ...(isPaid && { transaction_id: `T${id.slice(4, 18).toUpperCase()}` }),
    last_payment_error:
      state === 'failed' ? { code: 'insufficient-funds', message: 'Insufficient balance.' } : null,
    business_name: 'Nogoya',
    success_url: checkout.successUrl,
    error_url: checkout.failureUrl,
    wave_launch_url: checkout.pageUrl,
    when_created: checkout.createdAt,
    when_expires: checkout.expiresAt,
    when_completed: isPaid ? checkout.settlesAt : null,
  };
}

export async function startWave({ checkouts, clock, serverUrl, pageUrlOf }) {
  const refuse = (reply, status, code) => reply.code(status).send({ code, message: code });
  const sessionOf = async id => toSession(await checkouts.find(id));

  const withCheckout = handle => async (request, reply) => {
    const checkout = await checkouts.find(request.params.id);
    return checkout ? handle(checkout, reply) : refuse(reply, 404, 'checkout-session-not-found');
  };

  const unavailable = {
    error: { code: 'service-unavailable', message: 'Try later.', httpcode: 503 },
  };
  const standIn = await serveProvider(unavailable, app => {
    app.addContentTypeParser(
      'application/json',
      { parseAs: 'string' },
      async (request, raw) => raw,
    );
    app.addHook('preHandler', async ({ headers, body = '' }, reply) => {
      if (!headers.authorization) return refuse(reply, 401, 'missing-auth-header');
      if (headers.authorization !== `Bearer ${KEYS.WAVE_API_KEY}`)
        return refuse(reply, 401, 'no-matching-api-key');
      if (!isSignedByWave(KEYS.WAVE_SIGNING_SECRET, body, clock.now(), headers['wave-signature']))
        return refuse(reply, 401, 'invalid-signature');
    });

    app.post(SESSIONS, async (request, reply) => {
      const body = JSON.parse(request.body);
      const isAmount = typeof body.amount === 'string' && /^[1-9]\d*$/.test(body.amount);
      if (
        !isAmount ||
        body.currency !== 'XOF' ||
        ![body.success_url, body.error_url].every(isReturnUrl)
      )
        return refuse(reply, 400, 'request-validation-error');
      const id = `cos-${randomBytes(8).toString('hex')}`;
      await checkouts.add({
        id,
        provider: 'wave',
        orderRef: body.client_reference,
        amount: Number(body.amount),
        currency: body.currency,
        successUrl: body.success_url,
        failureUrl: body.error_url,
        pageUrl: pageUrlOf(id),
        expiresAt: shift(clock.now(), SESSION_LIFE_MS),
      });
      return sessionOf(id);
    });

    app.get(`${SESSIONS}/search`, async ({ query }) => {
      const found = await checkouts.withOrderRef(query.client_reference);
      return { result: await Promise.all(found.map(({ id }) => sessionOf(id))) };
    });

    app.get(`${SESSIONS}/:id`, withCheckout(toSession));

    app.post(
      `${SESSIONS}/:id/expire`,
      withCheckout(async ({ id, outcome, isLapsed }, reply) => {
        if (outcome === 'succeeded' || isLapsed)
          return refuse(reply, 409, 'checkout-session-conflict');
        await checkouts.close(id);
        return reply.send();
      }),
    );

    app.post(
      `${SESSIONS}/:id/refund`,
      withCheckout(async ({ id, state }, reply) => {
        if (state !== 'succeeded') return refuse(reply, 400, 'checkout-refund-failed');
        await checkouts.change(id, { refunded: true });
        return reply.send();
      }),
    );
  });

  return Object.assign(standIn, {
    env: { WAVE_URL: standIn.url, ...KEYS },

    notify(checkout) {
      const session = toSession(checkout);
      const { id, last_payment_error } = session;
      const event =
        checkout.state === 'succeeded'
          ? { type: 'checkout.session.completed', data: session }
          : {
              type: 'checkout.session.payment_failed',
              data: { id, payment_status: 'failed', last_payment_error },
            };
      const body = spaced({ id: `EV_${id}_${checkout.state}`, ...event });
      return postCallback(`${serverUrl}/payments/wave/callback`, body, {
        'Wave-Signature': signForWave(KEYS.WAVE_WEBHOOK_SECRET, body, clock.now()),
      });
    },
  });
}
