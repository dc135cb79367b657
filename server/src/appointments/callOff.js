import { MINUTE, UPCOMING_STATUSES, wrongStatus } from '@nogoya/rules';
import { onDueRows } from '../platform/jobs/dueRows.js';
import { applyEvent } from './transition.js';

const EVENTS = {
  pending_payment: 'slot_withdrawn',
  confirmed: 'doctor_cancelled',
  in_progress: 'not_held',
};

/** Cancels a locked appointment from the service's side, whichever stage it has reached. */
export function callOff(tx, appointment) {
  const { status, statusEvent } = appointment;
  if (Object.values(EVENTS).includes(statusEvent)) return appointment;
  if (!EVENTS[status]) throw wrongStatus({ status });
  return applyEvent(tx, appointment, EVENTS[status]);
}

/** Runs at each deactivation, and as a job for a booking that was under way at that moment. */
export const callOffInactiveDoctors = {
  name: 'cancel the appointments of deactivated doctors',
  everyMs: MINUTE,
  run: onDueRows({
    table: 'appointments',
    due: appointments =>
      appointments
        .where('status', 'in', UPCOMING_STATUSES)
        .where('doctorId', 'in', eb =>
          eb.selectFrom('doctors').select('id').where('active', '=', false),
        ),
    settle: (tx, [appointment]) => callOff(tx, appointment),
  }),
};
