import { canChange } from '@nogoya/rules';
import { releaseHold } from '../appointments/holds.js';
import { applyEvent } from '../appointments/transition.js';
import { changeOwnAppointment, patientAction } from './action.js';
import { tooLateToChange } from './refusals.js';

export const cancelAppointment = {
  ...patientAction('cancel'),
  summary: 'Cancels with a full refund, until 2 hours before the start. A hold is released',
  handle: (ctx, { params }) =>
    changeOwnAppointment(ctx, params.id, (tx, appointment) => {
      if (!appointment.confirmedAt) return releaseHold(tx, appointment);
      if (appointment.status === 'confirmed' && !canChange(appointment, tx.now))
        throw tooLateToChange();
      return applyEvent(tx, appointment, 'patient_cancelled');
    }),
};

export const releaseSlot = {
  ...patientAction('release'),
  summary: 'Releases a hold. Refused if a payment has confirmed it meanwhile',
  handle: (ctx, { params }) => changeOwnAppointment(ctx, params.id, releaseHold),
};
