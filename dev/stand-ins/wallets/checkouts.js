import { toMs } from '@nogoya/rules';

/** What both providers remember of their checkouts. Closing is kept apart, so it hides no payment. */
export function createCheckouts(store, clock) {
  const isPast = instant => toMs(instant) <= toMs(clock.now());

  return {
    add: checkout => store.put('checkout', checkout.id, { ...checkout, createdAt: clock.now() }),
    close: id => store.put('closed checkout', id, true),
    withOrderRef: orderRef => store.list('checkout', { orderRef }),

    async change(id, changes) {
      await store.put('checkout', id, { ...(await store.get('checkout', id)), ...changes });
    },

    /** Adds `state`: 'open', 'settling', 'succeeded' or 'failed'. */
    async find(id) {
      const checkout = await store.get('checkout', String(id));
      if (!checkout) return undefined;
      const { outcome = 'open', settlesAt, expiresAt } = checkout;
      return {
        ...checkout,
        state: settlesAt && !isPast(settlesAt) ? 'settling' : outcome,
        isLapsed:
          outcome !== 'succeeded' &&
          (isPast(expiresAt) || Boolean(await store.get('closed checkout', id))),
      };
    },
  };
}
