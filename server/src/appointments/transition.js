import { transitionFor } from '@nogoya/rules';
import { sql } from 'kysely';
import { refreshNextSlots, setSlot } from '../directory/slots.js';
import { queueNotice, withdrawNotices } from '../notices/queue.js';
import { doctorChannel, patientChannel } from '../platform/socket/channels.js';
import { countPromoUse, giveBackPromoUses } from '../promos/promoUses.js';
import { reviewTasks } from '../tasks/task.js';
import { giveUpCheckouts, refundAppointment } from './money.js';
import { scheduleReminders, withdrawPlan } from './reminders.js';

/** Tells both sides' open apps to read the appointment again. */
export function announceChange(ctx, { id, patientId, doctorId, status }) {
  const frame = { type: 'status', appointmentId: id, status };
  ctx.publish(patientChannel(patientId), frame);
  ctx.publish(doctorChannel(doctorId), frame);
}

export const notifyPatient = (
  ctx,
  { id, patientId, startsAt },
  kind,
  { isPressing, ...details } = {},
) =>
  queueNotice(ctx, {
    kind,
    patientId,
    appointmentId: id,
    isPressing,
    details: { startsAt, ...details },
  });

function stampsOf({ from, to }, now) {
  if (to === 'in_progress') return { startedAt: now };
  if (to === 'completed') return { completedAt: now };
  if (to === 'confirmed' && from !== to)
    return { confirmedAt: now, receiptNo: sql`nextval('receipt_numbers')` };
}

/**
 * Takes an appointment through one event of the status table, with all that follows from it, and
 * gives its new row. The caller has locked the row in a transaction. `changes` are saved with it.
 */
export async function applyEvent(ctx, before, event, changes) {
  const transition = transitionFor(before, event);
  if (!transition) return before;
  const { from, to, slot, refund, notice } = transition;

  const after = await ctx.db
    .updateTable('appointments')
    .set({
      status: to,
      statusEvent: event,
      statusBy: ctx.caller?.role ?? 'server',
      ...(to !== 'in_progress' && { isDoctorWaiting: false, ringsUntil: null }),
      ...stampsOf(transition, ctx.now),
      ...changes,
    })
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();

  if (slot) {
    if (after.slotId !== before.slotId) await setSlot(ctx, before.slotId, 'free');
    await setSlot(ctx, after.slotId, slot);
    await refreshNextSlots(ctx, [after.doctorId]);
  }
  if (from === 'pending_payment') await giveUpCheckouts(ctx, after.id);

  if (to === 'in_progress') await withdrawNotices(ctx, after, ['doctor_late']);
  else if (before.confirmedAt) await withdrawPlan(ctx, after);
  if (to === 'confirmed') {
    if (from !== to) await countPromoUse(ctx, after);
    await scheduleReminders(ctx, after);
  }
  if (to === 'cancelled' || to === 'expired') await giveBackPromoUses(ctx, after);
  if (from === 'no_show') await withdrawNotices(ctx, after, ['patient_absent']);
  if (after.confirmedAt) await reviewTasks(ctx, after);

  const refunded = refund ? await refundAppointment(ctx, after.id, event) : false;
  if (notice) await notifyPatient(ctx, after, event, { refund: refunded });
  announceChange(ctx, after);
  return after;
}
