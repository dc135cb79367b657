import { RING_MS, shift } from '@nogoya/rules';
import { notifyPatient } from '../appointments/transition.js';
import { findNotice, withdrawNotices } from '../notices/queue.js';
import { patientChannel } from '../platform/socket/channels.js';

/** Changes `isDoctorWaiting` or `ringsUntil` on a locked appointment, and tells the patient's phones. */
export async function setWaiting(ctx, appointment, changes) {
  if (Object.keys(changes).every(field => changes[field] === appointment[field])) return;
  const { id, patientId, isDoctorWaiting, ringsUntil } = { ...appointment, ...changes };
  await ctx.db.updateTable('appointments').set(changes).where('id', '=', id).execute();
  const frame = { type: 'call.waiting', appointmentId: id, isDoctorWaiting, ringsUntil };
  ctx.publish(patientChannel(patientId), frame);
}

/** The doctor is in the call without her. An SMS follows unless she comes. */
export async function startWaiting(ctx, appointment, { rings }) {
  const ring = rings && { ringsUntil: shift(ctx.now, RING_MS) };
  await setWaiting(ctx, appointment, { isDoctorWaiting: true, ...ring });
  if (appointment.expectedAt) await withdrawNotices(ctx, appointment, ['doctor_late']);
  if (!(await findNotice(ctx, appointment, 'doctor_waiting')))
    await notifyPatient(ctx, appointment, 'doctor_waiting');
}

export async function endWaiting(ctx, appointment) {
  await setWaiting(ctx, appointment, { isDoctorWaiting: false, ringsUntil: null });
  await withdrawNotices(ctx, appointment, ['doctor_waiting']);
}
