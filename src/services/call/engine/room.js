import { SECOND } from '@nogoya/rules';

const SOUND_REPORT = { everyMs: 5 * SECOND, forMs: 8 * SECOND };

const newPeerId = () => Math.random().toString(36).slice(2, 12);

/**
 * This device's seat in an appointment's call, kept across reconnections of the socket. A peer id
 * names one attempt: when either side's changes, both start a new connection. A seat on `standby`
 * is only a place in the waiting room, and starts nothing.
 */
export function takeSeat({ socket, appointmentId, standby, on }) {
  let peerId;
  let isConfirmed;
  let soundToldAt = null;
  let connectedAt = -Infinity;

  const send = (type, fields) => socket.send({ type, appointmentId, ...fields });
  const enter = () => send('call.enter', { peerId, standby, adapts: true, resume: isConfirmed });
  const listen = (type, listener) =>
    socket.on(type, frame => frame.appointmentId === appointmentId && listener(frame));

  function startOver() {
    peerId = newPeerId();
    isConfirmed = false;
    enter();
    socket.wake();
  }

  const stops = [
    listen('call.peer', frame => {
      isConfirmed ||= frame.event === 'present' || frame.event === 'absent';
      if (isConfirmed) on.presence(frame);
    }),
    listen('call.signal', on.signal),
    listen('call.replaced', on.replaced),
    listen('error', frame => frame.refused === 'call.enter' && on.refused(frame)),
    socket.on('ready', () => {
      connectedAt = performance.now();
      enter();
      on.resumed();
    }),
  ];
  startOver();

  return {
    startOver,
    signal: fields => send('call.signal', fields),
    socketAgeMs: () => performance.now() - connectedAt,

    standBy(isOnStandby) {
      if (isOnStandby === standby) return;
      standby = isOnStandby;
      enter();
    },

    /** The server keeps the fee of a call left open only if sound reached the patient. */
    reportSound(flowing) {
      const now = performance.now();
      const isNews =
        soundToldAt === null ? flowing : !flowing || now - soundToldAt >= SOUND_REPORT.everyMs;
      if (isNews && send('call.media', { flowing, forMs: SOUND_REPORT.forMs }))
        soundToldAt = flowing ? now : null;
    },

    /** Stops listening, and gives the peer id that the seat was held under. */
    release() {
      stops.forEach(stop => stop());
      return peerId;
    },
  };
}

/**
 * Tells the other side why this one went. A socket may be down, or dead unnoticed, so each new one
 * says it again until the server has answered the ping behind it.
 */
export function sayGoodbye(socket, fields) {
  const send = () => socket.send({ type: 'call.leave', ...fields }) && socket.wake();
  const stops = [socket.on('ready', send), socket.on('pong', () => stops.forEach(stop => stop()))];
  send();
}
