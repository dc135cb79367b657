import { byId } from '../platform/input/shapes.js';
import { APPOINTMENT_DETAIL, describeAppointment } from './appointmentDetail.js';

/** What the operations of a patient on one appointment have in common. */
export const patientAction = name => ({
  method: 'POST',
  url: `/appointments/:id/${name}`,
  access: ['patient'],
  params: byId,
  response: APPOINTMENT_DETAIL,
});

/** Runs `change(tx, row)` with one of the caller's appointments locked, then describes it. */
export async function changeOwnAppointment(ctx, id, change) {
  await ctx.transaction(async tx =>
    change(tx, await tx.findOwn('appointments', id, { lock: true })),
  );
  return describeAppointment(ctx, id);
}
