import { isInStartWindow } from '@nogoya/rules';
import { byId } from '../platform/shapes.js';
import { APPOINTMENT_DETAIL, changeOwnAppointment } from './appointment.js';
import { callOff } from './callOff.js';
import { outsideStartWindow } from './refusals.js';
import { applyEvent } from './transition.js';

const clinicAction = (name, summary, change) => ({
  method: 'POST',
  url: `/clinic/appointments/:id/${name}`,
  summary,
  access: ['doctor'],
  params: byId,
  response: APPOINTMENT_DETAIL,
  handle: (ctx, { params }) => changeOwnAppointment(ctx, params.id, change),
});

export default [
  clinicAction('start', 'Starts the consultation', (tx, appointment) => {
    if (appointment.status === 'confirmed' && !isInStartWindow(appointment, tx.now))
      throw outsideStartWindow();
    return applyEvent(tx, appointment, 'started');
  }),
  clinicAction('complete', 'Ends the consultation', (tx, appointment) =>
    applyEvent(tx, appointment, 'completed'),
  ),
  clinicAction('cancel', 'Cancels the appointment, with a full refund', callOff),
];
