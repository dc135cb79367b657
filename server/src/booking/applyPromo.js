import { HOUR, priceOf, readPromoCode } from '@nogoya/rules';
import { checkStillHeld } from '../appointments/holds.js';
import { giveUpCheckouts } from '../appointments/money.js';
import { checkBriefly } from '../payments/checkPayment.js';
import { fields, text } from '../platform/input/shapes.js';
import { limit } from '../platform/limits.js';
import { checkPromo, releaseReplacedPromos } from '../promos/promoUses.js';
import { promoPaused, promoUnknown } from '../promos/refusals.js';
import { patientAction } from './action.js';
import { describeAppointment } from './appointmentDetail.js';

const unknownCodes = limit({
  name: 'unknown promo codes',
  max: 10,
  windowMs: HOUR,
  pauseMs: HOUR,
  refuse: promoPaused,
});

/** Prices a locked hold with `promo`, or with none. */
export const setPromo = ({ db }, { id, priceXof }, promo) =>
  db
    .updateTable('appointments')
    .set({ promoCodeId: promo?.id ?? null, ...priceOf(priceXof, promo) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

async function findPromo(tx, code) {
  await unknownCodes.check(tx, tx.caller.id);
  const promo = await tx.db
    .selectFrom('promoCodes')
    .selectAll()
    .where('code', '=', code)
    .executeTakeFirst();
  if (!promo) await unknownCodes.spend(tx, tx.caller.id);
  return promo;
}

async function changePromo(ctx, id, code) {
  // An unknown code is refused after the commit, so that it counts towards the pause.
  const { isUnknown, givenUp = [] } = await ctx.transaction(async tx => {
    const hold = await tx.findOwn('appointments', id, { lock: true });
    checkStillHeld(hold, tx.now);
    const promo = code && (await findPromo(tx, code));
    if (code && !promo) return { isUnknown: true };
    if (promo) await checkPromo(tx, promo, hold);
    if ((promo?.id ?? null) === hold.promoCodeId) return {};

    await releaseReplacedPromos(tx, await setPromo(tx, hold, promo));
    return { givenUp: await giveUpCheckouts(tx, id) };
  });
  if (isUnknown) throw promoUnknown();
  await checkBriefly(ctx, givenUp);
  return describeAppointment(ctx, id);
}

export const applyPromo = {
  ...patientAction('promo'),
  summary: 'Applies a promo code to a hold, in place of any other',
  body: fields({ code: text }),
  handle: (ctx, { params, body }) => changePromo(ctx, params.id, readPromoCode(body.code)),
};

export const removePromo = {
  ...patientAction('promo'),
  method: 'DELETE',
  summary: 'Takes the promo code off a hold',
  handle: (ctx, { params }) => changePromo(ctx, params.id, null),
};
