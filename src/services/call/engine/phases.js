/** Every phase of a call, and where each event leads from it. Any other event is ignored. */
const PHASES = {
  idle: { join: 'opening', end: 'ended' },
  opening: { opened: 'waiting', end: 'ended' },
  waiting: { peerCame: 'connecting', rang: 'ringing', end: 'ended' },
  ringing: { peerCame: 'connecting', peerLeft: 'waiting', end: 'ended' },
  connecting: { heard: 'live', peerLeft: 'waiting', gaveUp: 'lost', end: 'ended' },
  live: { silence: 'reconnecting', peerCame: 'connecting', peerLeft: 'waiting', end: 'ended' },
  reconnecting: {
    heard: 'live',
    peerCame: 'connecting',
    peerLeft: 'waiting',
    gaveUp: 'lost',
    end: 'ended',
  },
  lost: { join: 'opening', end: 'ended' },
  ended: { join: 'opening', end: 'ended' },
};

export const phaseAfter = (phase, event) => PHASES[phase][event];

/** Whether the call holds the camera and the microphone. */
export const isUnderWay = phase => !PHASES[phase].join;

/** Whether the call is trying to get through, which it does for a limited time. */
export const isTrying = phase => Boolean(PHASES[phase].gaveUp);

/** Whether the two are together, or getting through to each other. */
export const isAnswered = phase => phase === 'live' || isTrying(phase);
