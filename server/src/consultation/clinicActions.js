import { isInStartWindow } from '@nogoya/rules';
import { callOff } from '../appointments/callOff.js';
import { applyEvent } from '../appointments/transition.js';
import { changeOwnAppointment } from '../booking/action.js';
import { APPOINTMENT_DETAIL } from '../booking/appointmentDetail.js';
import { nudgeUnread } from '../chat/nudge.js';
import { byId } from '../platform/input/shapes.js';
import { outsideStartWindow } from './refusals.js';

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
  clinicAction('start', 'Starts the consultation', async (tx, appointment) => {
    if (appointment.status === 'confirmed' && !isInStartWindow(appointment, tx.now))
      throw outsideStartWindow();
    await applyEvent(tx, appointment, 'started');
    if (appointment.status === 'confirmed') await nudgeUnread(tx, appointment);
  }),
  clinicAction('complete', 'Ends the consultation', (tx, appointment) =>
    applyEvent(tx, appointment, 'completed'),
  ),
  clinicAction('cancel', 'Cancels the appointment, with a full refund', callOff),
];
