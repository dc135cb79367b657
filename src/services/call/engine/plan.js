import { CLEAR, LIGHT, RUNGS, SHARP, VOICE } from './linkPolicy';

// Packet headers, feedback and repairs come on top of what the encoders make.
const VIDEO_OVERHEAD = 1.15;
const VOICE_OVERHEAD = 2;

/** The highest rung that a person's own choices allow, in both directions. */
export const ceilingOf = ({ soundOnly, saveData }) =>
  soundOnly ? VOICE : saveData ? LIGHT : SHARP;

/** The encoders' settings for a policy, with no more video than `limitKbps`. */
export function planFor({ rung, isRedundant }, limitKbps) {
  const fitting = [SHARP, CLEAR].find(other => RUNGS[other].videoKbps <= limitKbps) ?? LIGHT;
  const sent = limitKbps > 0 ? Math.min(rung, fitting) : VOICE;
  // The estimate grows only with what is sent, so a light picture has room to prove the link.
  const roomKbps = RUNGS[Math.max(sent, CLEAR)].videoKbps;
  return {
    voice: { voiceKbps: RUNGS[sent].voiceKbps, isRedundant },
    video: {
      active: sent !== VOICE,
      maxBitrate: Math.min(roomKbps, limitKbps || roomKbps) * 1000,
      scaleResolutionDownBy: RUNGS[Math.max(sent, LIGHT)].shrink,
    },
  };
}

/**
 * What to ask the far end to send. One that `adapts` by itself is told the ceiling alone. Any
 * other is walked up and down the rungs with this side, at the price of an offer each time.
 */
export function wishesFor({ rung, isRedundant }, ceiling, adapts) {
  const { voiceKbps, videoKbps } = RUNGS[adapts ? ceiling : Math.min(rung, ceiling)];
  return {
    voiceKbps,
    videoKbps,
    isRedundant: !adapts && isRedundant,
    refusesVideo: !adapts && videoKbps === 0,
  };
}

/** The most that a call is expected to use, both directions together. */
export function expectedBytes(choices, minutes) {
  const { voiceKbps, videoKbps } = RUNGS[ceilingOf(choices)];
  const kbps = 2 * (videoKbps * VIDEO_OVERHEAD + voiceKbps * VOICE_OVERHEAD);
  return ((kbps * 1000) / 8) * 60 * minutes;
}
