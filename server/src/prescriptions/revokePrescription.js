import { readVerifyCode } from '@nogoya/rules';
import { withdrawNotices } from '../notices/queue.js';
import { byId, fields, instant, record, text, uuid } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { reviewTasks } from '../tasks/task.js';
import { announce, PRESCRIPTION, toPrescription } from './prescription.js';

async function revoke(ctx, row) {
  if (row.revokedAt) return toPrescription(ctx, row);
  const revoked = await ctx.db
    .updateTable('prescriptions')
    .set({ revokedAt: ctx.now })
    .where('id', '=', row.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const appointment = { id: row.appointmentId, patientId: row.patientId };
  await withdrawNotices(ctx, appointment, ['prescription'], { prescriptionId: row.id });
  await reviewTasks(ctx, row);
  return announce(ctx, 'prescription_revoked', revoked);
}

export const revokeAsDoctor = {
  method: 'POST',
  url: '/clinic/prescriptions/:id/revoke',
  summary: 'Revokes a prescription. It is never edited: issue another',
  access: ['doctor'],
  params: byId,
  response: PRESCRIPTION,
  handle: (ctx, { params }) =>
    ctx.transaction(async tx =>
      revoke(tx, await tx.findOwn('prescriptions', params.id, { lock: true })),
    ),
};

export const revokeAsStaff = {
  method: 'POST',
  url: '/staff/prescriptions/revoke',
  summary: 'Revokes the prescription that has this verification code, without showing it',
  access: ['staff'],
  body: fields({ verifyCode: text }),
  response: record({ id: uuid, verifyCode: text, revokedAt: instant }),

  handle: (ctx, { body }) =>
    ctx.transaction(async tx => {
      const row = await tx.db
        .selectFrom('prescriptions')
        .selectAll()
        .where('verifyCode', '=', readVerifyCode(body.verifyCode))
        .forUpdate()
        .executeTakeFirstOrThrow(() => notFound());
      return revoke(tx, row);
    }),
};
