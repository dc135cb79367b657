import { isInStartWindow, joinClosesAt } from '@nogoya/rules';

/**
 * The appointment that Home puts first: the one whose doctor is waiting, the one starting now,
 * even while an earlier one is still open, or else the soonest. A saved copy may list one whose
 * time has long gone.
 */
export function pickNext(appointments, now) {
  const live = appointments.filter(
    appointment =>
      appointment.status === 'in_progress' ||
      (appointment.status === 'confirmed' && now <= joinClosesAt(appointment)),
  );
  return (
    live.find(({ isDoctorWaiting }) => isDoctorWaiting) ??
    live.find(appointment => isInStartWindow(appointment, now)) ??
    live[0]
  );
}
