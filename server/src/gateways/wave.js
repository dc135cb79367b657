import { createHmac } from 'node:crypto';
import { CURRENCY, MINUTE, SECOND } from '@nogoya/rules';
import { isSameSecret } from '../platform/keys.js';
import { GatewayError } from './GatewayError.js';
import { callWallet } from './walletCall.js';

const SIGNATURE_LIFE_MS = 5 * MINUTE;
const CHECKOUT_EVENTS = ['checkout.session.completed', 'checkout.session.payment_failed'];

const digestOf = (secret, seconds, body) =>
  createHmac('sha256', secret).update(String(seconds)).update(body).digest('hex');

export function signForWave(secret, body, now) {
  const seconds = Math.floor(now / SECOND);
  return `t=${seconds},v1=${digestOf(secret, seconds, body)}`;
}

/** `body` must be the bytes as they came: Wave's JSON has spaces that parsing would lose. */
export function isSignedByWave(secret, body, now, header = '') {
  const parts = header.split(',').map(part => part.trim().split('='));
  const [, seconds] = parts.find(([name]) => name === 't') ?? [];
  const expected = digestOf(secret, seconds, body);
  return (
    Math.abs(now - seconds * SECOND) <= SIGNATURE_LIFE_MS &&
    parts.some(([name, digest = '']) => name === 'v1' && isSameSecret(expected, digest))
  );
}

function toReport(session, { orderRef, amountXof }) {
  const { amount, currency, client_reference: reference, payment_status: status } = session;
  const isPaid = status === 'succeeded';
  const isDead = session.checkout_status === 'expired' && status !== 'processing';
  const hasFailed = isDead || session.last_payment_error || status === 'cancelled';
  const isAsAsked = reference === orderRef && Number(amount) === amountXof && currency === CURRENCY;
  return {
    state: isPaid ? 'succeeded' : hasFailed ? 'failed' : 'pending',
    // After a failed attempt, an open session can still be paid.
    isFinal: isPaid || isDead,
    mismatch: isAsAsked ? null : `${amount} ${currency}, ${reference}`,
    transactionId: session.transaction_id,
    providerCode: session.last_payment_error?.code,
  };
}

/** Wave Checkout. */
export function createWave({ url, apiKey, webhookSecret, signingSecret }, clock) {
  function call(method, path, { json, signal } = {}) {
    const body = json && JSON.stringify(json);
    return callWallet('wave', `${url}/v1/checkout/sessions${path}`, {
      method,
      body,
      signal,
      headers: {
        Authorization: `Bearer ${apiKey}`,
        ...(body && { 'Content-Type': 'application/json' }),
        ...(signingSecret && {
          'Wave-Signature': signForWave(signingSecret, body ?? '', clock.now()),
        }),
      },
    });
  }

  return {
    check: () => call('GET', '/search?client_reference=check'),

    async open({ orderRef, amountXof, returnUrl, failureUrl }) {
      const json = {
        amount: String(amountXof),
        currency: CURRENCY,
        client_reference: orderRef,
        success_url: returnUrl,
        error_url: failureUrl,
      };
      const session = await call('POST', '', { json }).catch(async error => {
        if (error.final) throw error;
        // Only the answer may have been lost.
        const { result } = await call('GET', `/search?client_reference=${orderRef}`);
        if (result.length === 0) throw error;
        return result[0];
      });
      const { id, wave_launch_url: checkoutUrl } = session;
      return { checkoutId: id, callbackKey: id, providerRef: id, checkoutUrl };
    },

    read: async (payment, signal) =>
      toReport(await call('GET', `/${payment.checkoutId}`, { signal }), payment),

    close: ({ checkoutId }, signal) =>
      call('POST', `/${checkoutId}/expire`, { signal }).catch(error => {
        // Already paid or expired: the next read tells which.
        if (error.code !== 'wave_409') throw error;
      }),

    // A repeat makes no second transfer.
    refund: ({ checkoutId }) => call('POST', `/${checkoutId}/refund`),

    readCallback({ headers, rawBody, body }) {
      if (!isSignedByWave(webhookSecret, rawBody, clock.now(), headers['wave-signature']))
        throw new GatewayError('wave_bad_signature', { final: true });
      return CHECKOUT_EVENTS.includes(body?.type) ? body.data?.id : undefined;
    },
  };
}
