import { fields, flag, nullable, oneOf, text, uuid, whole } from '../platform/input/shapes.js';
import { socketChannel } from '../platform/socket/channels.js';
import { notInCall } from './refusals.js';
import { isInCall, PEER_ID, seatsOf } from './seats.js';

const upTo = maxLength => ({ ...text, maxLength });

const DESCRIPTION = fields({ type: oneOf(['offer', 'answer']), sdp: upTo(64_000) });
const CANDIDATE = fields(
  { candidate: upTo(1000) },
  {
    sdpMid: nullable(upTo(64)),
    sdpMLineIndex: nullable(whole),
    usernameFragment: nullable(upTo(256)),
  },
);
const STATE = fields(
  {},
  {
    muted: flag,
    interrupted: flag,
    showing: flag,
    camera: oneOf(['on', 'off', 'away', 'weak_link']),
  },
);
const PROBE = fields({}, { part: oneOf([1, 2]), padding: upTo(2000), gapMs: whole });

/** Passes a frame to the other seat. Nothing of it is stored or logged. */
export default {
  type: 'call.signal',
  access: ['patient', 'doctor'],
  shape: fields(
    { appointmentId: uuid },
    {
      to: PEER_ID,
      description: DESCRIPTION,
      candidate: nullable(CANDIDATE),
      state: STATE,
      probe: PROBE,
    },
  ),

  async handle(ctx, { appointmentId, to, ...signal }) {
    const { mine, theirs } = await seatsOf(ctx, appointmentId, ctx.caller.role);
    if (mine?.socketId !== ctx.socket.id || mine.standby) throw notInCall();
    if (!isInCall(theirs) || (to && to !== theirs.peerId)) return;

    ctx.publish(socketChannel(theirs.socketId), {
      type: 'call.signal',
      appointmentId: mine.appointmentId,
      from: mine.peerId,
      ...signal,
    });
  },
};
