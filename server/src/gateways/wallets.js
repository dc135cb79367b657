import { createOrange } from './orange.js';
import { createWave } from './wave.js';

/**
 * The mobile money adapters, by provider. Each has:
 *
 * - `open(order)`, which gives `{ checkoutId, checkoutUrl, callbackKey, providerRef }`;
 * - `read(payment)`, which gives the provider's own word: `{ state, isFinal, orderRef, amount,
 *   currency, transactionId }`, the state being 'pending', 'succeeded' or 'failed';
 * - `readCallback(request)`, which gives the `callbackKey` that a callback is about, if any;
 * - `close(payment)` and `refund(payment)`, where the provider has such a call.
 */
export const createWallets = (settings, clock) => ({
  wave: createWave(settings.wave, clock),
  orange_money: createOrange(settings.orange, clock),
});
