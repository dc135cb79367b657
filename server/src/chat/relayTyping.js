import { callerChannel } from '../platform/channels.js';
import { fields, uuid } from '../platform/shapes.js';
import { checkThreadIsOpen, OTHER_ROLE } from './thread.js';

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
