import { wrongStatus } from '@nogoya/rules';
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
