import { DAY, PIN_TRIES, shift } from '@nogoya/rules';
import { limit } from '../../platform/limits.js';
import { updatePatient } from '../contactChanges.js';
import { pinBlocked } from '../refusals.js';

const BLOCK_MS = DAY;

const wrongPins = limit({
  name: 'wrong PINs',
  max: PIN_TRIES,
  windowMs: DAY,
  pauseMs: BLOCK_MS,
  refuse: pinBlocked,
});

export const checkPinBlock = (ctx, { id }) => wrongPins.check(ctx, id);

/** Gives the number of tries left. */
export async function countWrongPin(ctx, { id }) {
  const triesLeft = await wrongPins.spend(ctx, id);
  if (triesLeft === 0) await updatePatient(ctx, id, { pinBlockedUntil: shift(ctx.now, BLOCK_MS) });
  return triesLeft;
}

export async function liftPinBlock(ctx, { id, pinBlockedUntil }) {
  await wrongPins.reset(ctx, id);
  if (pinBlockedUntil > ctx.now) await updatePatient(ctx, id, { pinBlockedUntil: ctx.now });
}
