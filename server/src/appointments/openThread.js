import { threadState } from '@nogoya/rules';
import { findPersonSeen } from './personSeen.js';
import { threadClosed, threadNotOpen } from './refusals.js';

export async function checkThreadIsOpen(ctx, appointment) {
  const state = threadState(appointment, ctx.now);
  if (state !== 'open') throw state === 'none' ? threadNotOpen() : threadClosed();
  // Deleting a person ends their other appointments, but may fall in a follow-up week.
  if (appointment.status === 'completed' && !(await findPersonSeen(ctx, appointment)))
    throw threadClosed();
}
