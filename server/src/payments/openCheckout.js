import { randomBytes } from 'node:crypto';
import { CHECKOUT_RETURN_PATH, HOLD_MS, shift } from '@nogoya/rules';
import { lockAppointment } from '../appointments/appointment.js';
import { checkStillHeld } from '../appointments/holds.js';
import { giveUpCheckouts } from '../appointments/money.js';
import { announceChange } from '../appointments/transition.js';
import { limit } from '../platform/limits.js';
import { reservePromoUse } from '../promos/promoUses.js';
import { totalChanged } from '../promos/refusals.js';
import { checkBriefly, whenWalletFails } from './checkPayment.js';
import { isAwaited, paymentsOf } from './payment.js';
import { HOLD_POLL_MS } from './pollPayments.js';
import { providerDown } from './refusals.js';

const checkouts = limit({ name: 'checkouts', max: 30, windowMs: HOLD_MS });

const findAwaited = async (ctx, hold, provider) =>
  (await paymentsOf(ctx, hold.id)).find(
    payment =>
      isAwaited(payment) && payment.provider === provider && payment.amountXof === hold.totalXof,
  );

/** Stores the checkout, unless the hold has moved on while the provider was answering. */
async function keepCheckout(tx, asked, checkout) {
  const hold = await lockAppointment(tx, asked.id);
  if (hold.status === 'confirmed') return { checkoutUrl: null };
  checkStillHeld(hold, tx.clock.now());
  if (hold.promoCodeId !== asked.promoCodeId) throw totalChanged({ totalXof: hold.totalXof });
  const twin = await findAwaited(tx, hold, checkout.provider);
  if (twin) return twin;
  // A code that was taken off and put back meanwhile has lost its reservation.
  if (hold.promoCodeId) await reservePromoUse(tx, hold);

  const givenUp = await giveUpCheckouts(tx, hold.id);
  const hospital = await tx.db
    .selectFrom('doctors')
    .innerJoin('hospitals', 'hospitals.id', 'hospitalId')
    .select(['hospitalId', 'name as hospitalName'])
    .where('doctors.id', '=', hold.doctorId)
    .executeTakeFirstOrThrow();
  await tx.db
    .insertInto('payments')
    .values({
      ...checkout,
      ...hospital,
      appointmentId: hold.id,
      promoCodeId: hold.promoCodeId,
      status: 'pending',
      nextPollAt: shift(tx.now, HOLD_POLL_MS),
      createdAt: tx.now,
      updatedAt: tx.now,
    })
    .execute();
  announceChange(tx, hold);
  return { ...checkout, givenUp };
}

/**
 * Gives the address at which a hold is paid, the same one each time. No address leaves the server
 * before its payment is stored, so a checkout that was opened and not kept can never be paid.
 */
export async function openCheckout(ctx, hold, provider) {
  const awaited = await findAwaited(ctx, hold, provider);
  if (awaited) return awaited.checkoutUrl;

  await checkouts.spend(ctx, hold.id);
  const { publicUrl } = ctx.settings;
  // Orange takes 30 characters at most.
  const order = {
    orderRef: `NGY${randomBytes(10).toString('hex').toUpperCase()}`,
    amountXof: hold.totalXof,
  };
  const opened = await ctx.wallets[provider]
    .open({
      ...order,
      language: ctx.language,
      returnUrl: publicUrl + CHECKOUT_RETURN_PATH,
      failureUrl: `${publicUrl}${CHECKOUT_RETURN_PATH}?outcome=failed`,
      callbackUrl: `${publicUrl}/payments/${provider}/callback`,
    })
    .catch(whenWalletFails(ctx, providerDown({ provider })));

  const { checkoutUrl, givenUp = [] } = await ctx.transaction(tx =>
    keepCheckout(tx, hold, { provider, ...order, ...opened }),
  );
  if (givenUp.length === 0) return checkoutUrl;

  // Closing the earlier checkout may show that it has just been paid.
  await checkBriefly(ctx, givenUp);
  return (await ctx.findOwn('appointments', hold.id)).confirmedAt ? null : checkoutUrl;
}
