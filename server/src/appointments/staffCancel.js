import { STATUSES } from '@nogoya/rules';
import { byId, oneOf, record, text, uuid } from '../platform/input/shapes.js';
import { lockAppointment } from './appointment.js';
import { callOff } from './callOff.js';

export default {
  method: 'POST',
  url: '/staff/appointments/:id/cancel',
  summary: 'Cancels an appointment that cannot be held, with a full refund',
  access: ['staff'],
  params: byId,
  response: record({ id: uuid, status: oneOf(STATUSES), statusEvent: text }),
  handle: (ctx, { params }) =>
    ctx.transaction(async tx => callOff(tx, await lockAppointment(tx, params.id))),
};
