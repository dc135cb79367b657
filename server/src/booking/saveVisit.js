import { readReason } from '@nogoya/rules';
import { ownDependants } from '../accounts/dependant.js';
import { lockOwnProfile } from '../accounts/patient.js';
import { checkStillHeld } from '../appointments/holds.js';
import { fields, nullable, text, uuid } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { patientAction } from './action.js';
import { describeAppointment } from './appointmentDetail.js';

export const VISIT = {
  reason: nullable(text),
  dependantId: { ...nullable(uuid), description: 'Null for the account holder' },
};

export async function saveVisit(tx, hold, { reason, dependantId }) {
  const visit = { reason: readReason(reason ?? hold.reason), dependantId, isPersonKnown: true };
  if (dependantId) {
    await ownDependants(tx)
      .where('id', '=', dependantId)
      .executeTakeFirstOrThrow(() => notFound());
  }
  await tx.db.updateTable('appointments').set(visit).where('id', '=', hold.id).execute();
}

export const changeVisit = {
  ...patientAction('visit'),
  summary: 'Changes whom a hold is for and why, so that a checkout already open books that',
  body: fields({}, VISIT),
  async handle(ctx, { params: { id }, body }) {
    await ctx.transaction(async tx => {
      await lockOwnProfile(tx);
      const hold = await tx.findOwn('appointments', id, { lock: true });
      checkStillHeld(hold, tx.now);
      await saveVisit(tx, hold, body);
    });
    return describeAppointment(ctx, id);
  },
};
