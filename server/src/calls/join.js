import { arrayOf, byId, record, text } from '../platform/input/shapes.js';
import { admit } from './admission.js';
import { iceServersFor } from './iceServers.js';

export default {
  method: 'POST',
  url: '/appointments/:id/join',
  summary: 'The STUN and TURN servers for an appointment’s call',
  description:
    'Open from 5 minutes before the start to 30 minutes after it, and for as long as the consultation is in progress. The call itself is entered on the socket.',
  access: ['patient', 'doctor'],
  params: byId,
  response: record({
    iceServers: arrayOf(record({ urls: arrayOf(text), username: text, credential: text })),
  }),

  async handle(ctx, { params }) {
    const appointment = await ctx.findOwn('appointments', params.id);
    await admit(ctx, appointment);
    return { iceServers: iceServersFor(ctx, appointment.id) };
  },
};
