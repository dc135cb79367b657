import { refusal } from './refusal.js';

export const UPCOMING_STATUSES = ['pending_payment', 'confirmed', 'in_progress'];
export const PAST_STATUSES = ['completed', 'cancelled', 'no_show', 'expired'];
export const STATUSES = [...UPCOMING_STATUSES, ...PAST_STATUSES];

export const PROBLEM_KINDS = ['doctor_absent', 'connection', 'cut_short', 'other'];

/**
 * Every change that an appointment can go through. `slot` is what becomes of its slot, which
 * otherwise stays as it is. `refund` returns the whole amount paid, and `notice` tells a patient
 * whose app is closed.
 */
// prettier-ignore
const TRANSITIONS = {
  paid:              { from: 'pending_payment', to: 'confirmed', slot: 'booked' },
  hold_lapsed:       { from: 'pending_payment', to: 'expired',   slot: 'free' },
  released:          { from: 'pending_payment', to: 'cancelled', slot: 'free' },
  slot_withdrawn:    { from: 'pending_payment', to: 'cancelled', slot: 'withdrawn', notice: true },
  paid_late:         { from: 'expired',         to: 'confirmed', slot: 'booked', notice: true },
  rescheduled:       { from: 'confirmed',       to: 'confirmed', slot: 'booked' },
  patient_cancelled: { from: 'confirmed',       to: 'cancelled', slot: 'free',      refund: true },
  doctor_cancelled:  { from: 'confirmed',       to: 'cancelled', slot: 'withdrawn', refund: true, notice: true },
  started:           { from: 'confirmed',       to: 'in_progress' },
  doctor_absent:     { from: 'confirmed',       to: 'cancelled', refund: true, notice: true },
  patient_absent:    { from: 'confirmed',       to: 'no_show', notice: true },
  missed_each_other: { from: 'confirmed',       to: 'cancelled', refund: true, notice: true },
  service_down:      { from: 'confirmed',       to: 'cancelled', refund: true, notice: true },
  tried_offline:     { from: 'no_show',         to: 'cancelled', refund: true, notice: true },
  completed:         { from: 'in_progress',     to: 'completed' },
  not_held:          { from: 'in_progress',     to: 'cancelled', refund: true, notice: true },
};

export const wrongStatus = refusal(409, 'wrong_status', {
  fr: 'Cette action n’est plus possible pour ce rendez-vous.',
  en: 'This is no longer possible for this appointment.',
});

/** What `event` does to the appointment: null when it is a repeat, a refusal when it cannot apply. */
export function transitionFor({ status, statusEvent }, event) {
  const transition = TRANSITIONS[event];
  if (status === transition.from) return transition;
  if (statusEvent === event) return null;
  throw wrongStatus({ status });
}
