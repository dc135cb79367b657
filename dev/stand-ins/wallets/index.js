import { shift } from '@nogoya/rules';
import { paymentsOf } from '@nogoya/server/payments/payment.js';
import { notFound } from '@nogoya/server/platform/refusals.js';
import { fields, oneOf, text, uuid } from '@nogoya/server/platform/input/shapes.js';
import { devRoute } from '../../server/devRoutes.js';
import { checkoutPage, ENDINGS } from './checkoutPage.js';
import { createCheckouts } from './checkouts.js';
import { startOrange } from './orange.js';
import { startWave } from './wave.js';

/** Wave and Orange Money. The dev server shows their pages, so a link outlives a restart. */
export async function startWallets({ store, clock, serverUrl }) {
  const checkouts = createCheckouts(store, clock);
  const parts = {
    checkouts,
    clock,
    serverUrl,
    pageUrlOf: id => `${serverUrl}/dev/checkouts/${id}`,
  };
  const [wave, orange] = await Promise.all([startWave(parts), startOrange(parts)]);
  const providers = { wave, orange_money: orange };

  async function find(id) {
    const checkout = await checkouts.find(id);
    if (!checkout) throw notFound();
    return checkout;
  }

  /** Sends the provider's callback, if the checkout has ended, and gives the server's status. */
  async function notify(id) {
    const checkout = await find(id);
    return checkout.state === checkout.outcome && providers[checkout.provider].notify(checkout);
  }

  /** Money that has moved stays moved. `paid` gives another amount, currency or orderRef. */
  async function end(id, { outcome, callbacks = 1, delayMs = 0, paid }) {
    if ((await find(id)).outcome !== 'succeeded')
      await checkouts.change(id, { outcome, settlesAt: shift(clock.now(), delayMs), ...paid });
    await Promise.all(Array.from({ length: callbacks }, () => notify(id)));
    return find(id);
  }

  const page = devRoute({
    method: 'GET',
    url: '/dev/checkouts/:id',
    params: fields({ id: text }),
    options: { config: { hasOwnPolicy: true } },
    async handle(ctx, { params }, reply) {
      const checkout = await find(params.id);
      return reply.type('text/html; charset=utf-8').send(String(checkoutPage(checkout)));
    },
  });

  const choose = devRoute({
    method: 'GET',
    url: '/dev/checkouts/:id/:ending',
    params: fields({ id: text, ending: oneOf(Object.keys(ENDINGS)) }),
    async handle(ctx, { params: { id, ending } }, reply) {
      const { isLapsed, pageUrl, successUrl, failureUrl } = await find(id);
      if (isLapsed) return reply.redirect(pageUrl);
      const { outcome } = await end(id, ENDINGS[ending]);
      return reply.redirect(outcome === 'succeeded' ? successUrl : failureUrl);
    },
  });

  const endLatest = devRoute({
    method: 'POST',
    url: '/dev/payments/:appointmentId/:outcome',
    params: fields({ appointmentId: uuid, outcome: oneOf(['succeeded', 'failed']) }),
    async handle(ctx, { params: { appointmentId, outcome } }) {
      const latest = (await paymentsOf(ctx, appointmentId)).at(-1);
      const { provider, state, amount, currency } = await end(latest?.checkoutId, { outcome });
      return { provider, state, amount, currency };
    },
  });

  return {
    providers,
    find,
    end,
    notify,
    env: { ...wave.env, ...orange.env },
    routes: [page, choose, endLatest],
    close: () => Promise.all([wave.close(), orange.close()]),
  };
}
