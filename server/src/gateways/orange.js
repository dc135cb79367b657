import { CURRENCY, MINUTE, SECOND, shift } from '@nogoya/rules';
import { callWallet } from './walletCall.js';

const TOKEN_MARGIN_MS = MINUTE;
const SANDBOX_CURRENCY = 'OUV';
const ENDINGS = { SUCCESS: 'succeeded', FAILED: 'failed', EXPIRED: 'failed' };

/** Orange Money Web Payment, which has no call to close a checkout or to refund. */
export function createOrange({ url, environment, clientId, clientSecret, merchantKey }, clock) {
  let token;
  let renewal;

  async function fetchToken() {
    const answer = await callWallet('orange', `${url}/oauth/v3/token`, {
      method: 'POST',
      headers: { Authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}` },
      body: new URLSearchParams({ grant_type: 'client_credentials' }),
    });
    const staleAt = shift(clock.now(), answer.expires_in * SECOND - TOKEN_MARGIN_MS);
    token = { value: answer.access_token, staleAt };
  }

  // Orange allows 50 token calls a minute, so all who need one at the same time share it.
  const renewToken = () => (renewal ??= fetchToken().finally(() => (renewal = null)));

  async function call(name, json, signal) {
    const post = () =>
      callWallet('orange', `${url}/orange-money-webpay/${environment}/v1/${name}`, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${token.value}`,
          Accept: 'application/json',
          'Content-Type': 'application/json',
        },
        body: JSON.stringify(json),
        signal,
      });

    if (!token || token.staleAt <= clock.now()) await renewToken();
    const used = token;
    return post().catch(async error => {
      if (error.code !== 'orange_401') throw error;
      if (token === used) await renewToken();
      return post();
    });
  }

  return {
    // Only a checkout would try the merchant key.
    check: renewToken,

    async open({ orderRef, amountXof, returnUrl, failureUrl, callbackUrl, language }) {
      const answer = await call('webpayment', {
        merchant_key: merchantKey,
        currency: environment === 'dev' ? SANDBOX_CURRENCY : CURRENCY,
        order_id: orderRef,
        amount: amountXof,
        return_url: returnUrl,
        cancel_url: failureUrl,
        notif_url: callbackUrl,
        lang: language,
        reference: 'Nogoya',
      });
      return {
        checkoutId: answer.pay_token,
        callbackKey: answer.notif_token,
        providerRef: orderRef,
        checkoutUrl: answer.payment_url,
      };
    },

    async read({ orderRef, amountXof, checkoutId }, signal) {
      const question = { order_id: orderRef, amount: amountXof, pay_token: checkoutId };
      const answer = await call('transactionstatus', question, signal);
      return {
        state: ENDINGS[answer.status] ?? 'pending',
        // Orange does not say that a failed page cannot be tried again, so it is still polled.
        isFinal: answer.status === 'SUCCESS' || answer.status === 'EXPIRED',
        // Orange states no amount. It was fixed when this order and its token were made.
        mismatch: answer.order_id === orderRef ? null : `order ${answer.order_id}`,
        transactionId: answer.txnid,
      };
    },

    // It carries no signature, so it only says which payment to ask about.
    readCallback: ({ body }) => body?.notif_token,
  };
}
