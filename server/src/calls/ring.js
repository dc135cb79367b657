import { fields, flag, uuid } from '../platform/input/shapes.js';
import { announce, isInCall, seatsOf } from './seats.js';

/** The appointment that each socket's phone is ringing for. */
const rings = new WeakMap();

async function tellDoctor(ctx, appointment, event) {
  const { mine, theirs } = await seatsOf(ctx, appointment.id, 'patient');
  if (theirs && !isInCall(mine)) announce(ctx, appointment, 'patient', event);
}

/** Lets a waiting doctor see that a phone is really ringing, then that nobody answered it. */
export default {
  type: 'call.ring',
  access: ['patient'],
  shape: fields({ appointmentId: uuid, ringing: flag }),

  async handle(ctx, { appointmentId, ringing }) {
    const appointment = await ctx.findOwn('appointments', appointmentId);
    rings.set(ctx.socket, ringing && appointmentId);
    await tellDoctor(ctx, appointment, ringing ? 'ringing' : 'unanswered');
  },
};

export async function stopRingOnClose(ctx) {
  const id = rings.get(ctx.socket);
  const appointment = id && (await ctx.findOwn('appointments', id));
  if (appointment?.isDoctorWaiting) await tellDoctor(ctx, appointment, 'unanswered');
}
