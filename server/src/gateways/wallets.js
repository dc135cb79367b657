import { createOrange } from './orange.js';
import { createWave } from './wave.js';

/**
 * The mobile money adapters, by provider. Each has:
 *
 * - `check()`, which tries the credentials and opens nothing;
 * - `open(order)`, which gives `{ checkoutId, checkoutUrl, callbackKey, providerRef }`;
 * - `read(payment, signal)`, which gives the provider's own word: `{ state, isFinal, mismatch,
 *   transactionId, providerCode }`. The state is 'pending', 'succeeded' or 'failed', and `mismatch`
 *   is what the provider states when that is not what was asked;
 * - `readCallback(request)`, which gives the `callbackKey` that a callback is about, if any;
 * - `close(payment, signal)` and `refund(payment)`, where the provider has such a call.
 */
export const createWallets = (settings, clock) => ({
  wave: createWave(settings.wave, clock),
  orange_money: createOrange(settings.orange, clock),
});
