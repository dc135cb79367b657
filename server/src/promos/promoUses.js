import { toMs } from '@nogoya/rules';
import { promoAlreadyUsed, promoExpired, promoFullyUsed, promoNotYetValid } from './refusals.js';

/** Refuses a code that this appointment may not use. One that it has reserved always passes. */
export async function checkPromo({ db, now }, promo, appointment) {
  const uses = db
    .selectFrom('promoUses')
    .select(eb => eb.fn.countAll().as('count'))
    .where('promoCodeId', '=', promo.id);
  const { here, reserved, byAccount } = await db
    .selectNoFrom([
      uses.where('appointmentId', '=', appointment.id).as('here'),
      uses.where(eb => eb.not(eb.ref('counted'))).as('reserved'),
      uses.where('patientId', '=', appointment.patientId).as('byAccount'),
    ])
    .executeTakeFirstOrThrow();

  if (here > 0) return;
  if (toMs(now) < toMs(promo.validFrom)) throw promoNotYetValid();
  if (toMs(now) > toMs(promo.validTo)) throw promoExpired();
  if (promo.usedCount + reserved >= promo.maxUses) throw promoFullyUsed();
  if (byAccount >= promo.perPatientLimit) throw promoAlreadyUsed();
}

const addUse = ({ db }, { id, promoCodeId, patientId }, counted) =>
  db
    .insertInto('promoUses')
    .values({ appointmentId: id, promoCodeId, patientId, counted })
    .onConflict(conflict => conflict.doNothing())
    .execute();

const changeUsedCount = ({ db }, promoCodeId, by) =>
  db
    .updateTable('promoCodes')
    .set(eb => ({ usedCount: eb('usedCount', '+', by) }))
    .where('id', '=', promoCodeId)
    .execute();

/** Those who race for a code's last use take turns on its row. */
export async function reservePromoUse(ctx, appointment) {
  const promo = await ctx.db
    .selectFrom('promoCodes')
    .selectAll()
    .where('id', '=', appointment.promoCodeId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  await checkPromo(ctx, promo, appointment);
  await addUse(ctx, appointment, false);
}

export async function giveBackPromoUses(ctx, appointment) {
  const uses = await ctx.db
    .deleteFrom('promoUses')
    .where('appointmentId', '=', appointment.id)
    .returning(['promoCodeId', 'counted'])
    .execute();
  const counted = uses.find(use => use.counted);
  if (counted) await changeUsedCount(ctx, counted.promoCodeId, -1);
}

/** Checks no limit: money that has arrived keeps the discount that it was asked with. */
export async function countPromoUse(ctx, appointment) {
  await giveBackPromoUses(ctx, appointment);
  if (!appointment.promoCodeId) return;
  await changeUsedCount(ctx, appointment.promoCodeId, 1);
  await addUse(ctx, appointment, true);
}

/** Frees a replaced code's reservation, unless a checkout at its price can still be paid. */
export const releaseReplacedPromos = ({ db }, { id, promoCodeId }) =>
  db
    .deleteFrom('promoUses')
    .where('appointmentId', '=', id)
    .where('promoCodeId', 'is distinct from', promoCodeId)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('payments')
            .select('id')
            .where('payments.appointmentId', '=', id)
            .whereRef('payments.promoCodeId', '=', 'promoUses.promoCodeId')
            .where('nextPollAt', 'is not', null),
        ),
      ),
    )
    .execute();
