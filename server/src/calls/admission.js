import { joinOpensAt, joinState } from '@nogoya/rules';
import { withdrawNotices } from '../notices/queue.js';
import { callClosed, callNotOpen, notVideo } from './refusals.js';

/** Refuses outside the join window. Inside it, notes that the patient came. */
export async function admit(ctx, appointment) {
  const { db, now, caller } = ctx;
  const state = joinState(appointment, now);
  if (state === 'none') throw notVideo();
  if (state === 'early') throw callNotOpen({ opensAt: joinOpensAt(appointment) });
  if (state === 'closed') throw callClosed({ status: appointment.status });

  if (caller.role !== 'patient') return;
  await db
    .updateTable('appointments')
    .set({ joinAttemptedAt: now })
    .where('id', '=', appointment.id)
    .where('joinAttemptedAt', 'is', null)
    .execute();
  await withdrawNotices(ctx, appointment, ['starting']);
}
