import { byId } from '../platform/input/shapes.js';
import { APPOINTMENT_DETAIL, describeAppointment } from './appointmentDetail.js';

export default {
  method: 'GET',
  url: '/appointments/:id',
  summary: 'One appointment, with its payments, refunds, reminders and conclusion',
  access: ['patient', 'doctor'],
  params: byId,
  response: APPOINTMENT_DETAIL,
  handle: (ctx, { params }) => describeAppointment(ctx, params.id),
};
