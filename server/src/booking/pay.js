import { PROVIDERS, Refusal } from '@nogoya/rules';
import { lockOwnProfile } from '../accounts/patient.js';
import { checkStillHeld } from '../appointments/holds.js';
import { findOffer } from '../appointments/offer.js';
import { slotOverlaps } from '../appointments/refusals.js';
import { applyEvent } from '../appointments/transition.js';
import { openCheckout } from '../payments/openCheckout.js';
import { providerRequired } from '../payments/refusals.js';
import { fields, nullable, oneOf, record, text, whole } from '../platform/input/shapes.js';
import { reservePromoUse } from '../promos/promoUses.js';
import { promoDropped, totalChanged } from '../promos/refusals.js';
import { patientAction } from './action.js';
import { setPromo } from './applyPromo.js';
import { saveVisit, VISIT } from './saveVisit.js';

/** Gives the appointment, or the refusal of its code, whose removal must still be committed. */
async function prepare(tx, id, body) {
  await lockOwnProfile(tx);
  const hold = await tx.findOwn('appointments', id, { lock: true });
  if (hold.status === 'confirmed') return hold;
  checkStillHeld(hold, tx.now);

  const { totalXof, slotId, patientId } = hold;
  await saveVisit(tx, hold, body);
  if ((body.seenTotalXof ?? totalXof) !== totalXof) throw totalChanged({ totalXof });
  if (totalXof > 0 && !body.provider) throw providerRequired();
  if ((await findOffer(tx, { slotId, patientId })).isBusy) throw slotOverlaps();

  try {
    if (hold.promoCodeId) await reservePromoUse(tx, hold);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await setPromo(tx, hold, null);
    return promoDropped(error, hold.priceXof);
  }
  return totalXof === 0 ? applyEvent(tx, hold, 'paid') : hold;
}

export default {
  ...patientAction('pay'),
  summary: 'Gives the checkout of a hold, or confirms it when nothing is due',
  body: fields(
    {},
    {
      provider: nullable(oneOf(PROVIDERS)),
      ...VISIT,
      seenTotalXof: { ...whole, description: 'Refuses to go on if the total is another one' },
    },
  ),
  response: record({ checkoutUrl: nullable(text) }),

  async handle(ctx, { params, body }) {
    const prepared = await ctx.transaction(tx => prepare(tx, params.id, body));
    if (prepared instanceof Refusal) throw prepared;
    if (prepared.status === 'confirmed') return { checkoutUrl: null };
    return { checkoutUrl: await openCheckout(ctx, prepared, body.provider) };
  },
};
