import { DAY, MINUTE, PIN_RESET_MS, shift } from '@nogoya/rules';
import { queueNotice, withdrawNotices } from '../../notices/queue.js';
import { onDueRows } from '../../platform/jobs/dueRows.js';
import { limit } from '../../platform/limits.js';
import { updatePatient } from '../contactChanges.js';
import { announceFamily } from '../person.js';
import { tooManyResets } from '../refusals.js';
import { endSessions } from '../sessions.js';
import { liftPinBlock } from './tries.js';

// Each one costs two SMS.
const requests = limit({ name: 'PIN resets', max: 5, windowMs: DAY, refuse: tooManyResets });

/** Asking again leaves the date as it is. */
export async function askForReset(ctx, patient) {
  const { id: patientId, pinHash, pinResetAt } = patient;
  if (!pinHash || pinResetAt) return patient;
  await requests.spend(ctx, patientId);
  const resetAt = shift(ctx.now, PIN_RESET_MS);
  const notice = { kind: 'pin_reset_asked', details: { resetAt }, expiresAt: resetAt };
  await queueNotice(ctx, { ...notice, patientId });
  announceFamily(ctx, patientId);
  return updatePatient(ctx, patientId, { pinResetAt: resetAt });
}

async function endWait(ctx, { id: patientId }, kind, changes) {
  await withdrawNotices(ctx, { id: null, patientId }, ['pin_reset_asked']);
  await queueNotice(ctx, { kind, patientId });
  announceFamily(ctx, patientId);
  return updatePatient(ctx, patientId, { pinResetAt: null, pinResetEndedAt: ctx.now, ...changes });
}

export const cancelReset = async (ctx, patient) =>
  patient.pinResetAt ? endWait(ctx, patient, 'pin_kept') : patient;

/** It ends every session, or a locked phone in other hands would open. */
export async function resetPin(ctx, patient) {
  if (!patient.pinHash) return patient;
  await liftPinBlock(ctx, patient);
  await endSessions(ctx, patient.id);
  const erased = { pinHash: null, pinKey: null, pinVersion: patient.pinVersion + 1 };
  return endWait(ctx, patient, 'pin_reset', erased);
}

export const resetForgottenPins = {
  name: 'reset forgotten PINs',
  everyMs: MINUTE,
  run: onDueRows({
    table: 'patients',
    due: (patients, now) => patients.where('pinResetAt', '<=', now),
    settle: (tx, [patient]) => resetPin(tx, patient),
  }),
};
