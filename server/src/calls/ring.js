import { fields, flag, uuid } from '../platform/input/shapes.js';
import { announce, isInCall, seatsOf } from './seats.js';

/** Lets a waiting doctor see that a phone is really ringing, then that nobody answered it. */
export default {
  type: 'call.ring',
  access: ['patient'],
  shape: fields({ appointmentId: uuid, ringing: flag }),

  async handle(ctx, { appointmentId, ringing }) {
    const appointment = await ctx.findOwn('appointments', appointmentId);
    const { mine, theirs } = await seatsOf(ctx, appointmentId, 'patient');
    if (theirs && !isInCall(mine))
      announce(ctx, appointment, 'patient', ringing ? 'ringing' : 'unanswered');
  },
};
