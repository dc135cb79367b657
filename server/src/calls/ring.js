import { RING_MS } from '@nogoya/rules';
import { fields, flag, uuid } from '../platform/input/shapes.js';
import { announce, isInCall, seatsOf } from './seats.js';

/** The `{ appointmentId, timer }` of each socket whose phone is ringing. */
const rings = new WeakMap();

async function tellDoctor(ctx, appointment, event) {
  const { mine, theirs } = await seatsOf(ctx, appointment.id, 'patient');
  if (theirs && !isInCall(mine)) announce(ctx, appointment, 'patient', event);
}

/** Forgets a socket's ring, and gives the appointment that it was for. */
export function takeRing({ socket }) {
  const { appointmentId, timer } = rings.get(socket) ?? {};
  clearTimeout(timer);
  rings.delete(socket);
  return appointmentId;
}

export async function stopRing(ctx) {
  const id = takeRing(ctx);
  const appointment = id && (await ctx.findOwn('appointments', id));
  if (appointment?.isDoctorWaiting) await tellDoctor(ctx, appointment, 'unanswered');
}

/** Lets a waiting doctor see that a phone is really ringing, then that nobody answered it. */
export default {
  type: 'call.ring',
  access: ['patient'],
  shape: fields({ appointmentId: uuid, ringing: flag }),

  async handle(ctx, { appointmentId, ringing }) {
    const appointment = await ctx.findOwn('appointments', appointmentId);
    takeRing(ctx);
    if (ringing) {
      // Android stops the ring of an app that it has put to sleep, and the app says nothing.
      const lapse = () => stopRing(ctx).catch(err => ctx.log.warn({ err }, 'ring not stopped'));
      rings.set(ctx.socket, { appointmentId, timer: setTimeout(lapse, RING_MS).unref() });
    }
    await tellDoctor(ctx, appointment, ringing ? 'ringing' : 'unanswered');
  },
};
