import { checkThreadIsOpen } from '../appointments/openThread.js';
import { fields, uuid } from '../platform/input/shapes.js';
import { callerChannel } from '../platform/socket/channels.js';
import { OTHER_ROLE } from './thread.js';

export default {
  type: 'typing',
  access: ['patient', 'doctor'],
  shape: fields({ appointmentId: uuid }),

  async handle(ctx, { appointmentId }) {
    const appointment = await ctx.findOwn('appointments', appointmentId);
    await checkThreadIsOpen(ctx, appointment);
    const role = OTHER_ROLE[ctx.caller.role];
    ctx.publish(callerChannel({ role, id: appointment[`${role}Id`] }), {
      type: 'typing',
      appointmentId: appointment.id,
      senderRole: ctx.caller.role,
    });
  },
};
