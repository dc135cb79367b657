import { cleanText, DAY, readBirthDate } from '@nogoya/rules';
import { limit } from '../platform/limits.js';
import { birthDateRequired, birthDateWrong, signInBlocked } from './refusals.js';

export const wrongBirthDates = limit({
  name: 'wrong birth dates',
  max: 5,
  windowMs: DAY,
  pauseMs: DAY,
  refuse: signInBlocked,
});

/**
 * SIMs are recycled, so holding the number is not enough to open a record. The refusal is
 * returned, not thrown, so that the transaction commits the wrong answer that it counted.
 */
export async function birthDateRefusal(ctx, patient, typed) {
  await wrongBirthDates.check(ctx, patient.id);
  if (!cleanText(typed)) return birthDateRequired();
  if (readBirthDate(typed, ctx.now) === patient.birthDate) return null;
  return birthDateWrong({ triesLeft: await wrongBirthDates.spend(ctx, patient.id) });
}
