import { CLEAR, ESTIMATE, LIGHT, RUNGS, SHARP, VOICE } from './linkPolicy';

// Packet headers, feedback and repairs come on top of what the encoders make.
const VIDEO_OVERHEAD = 1.15;
const VOICE_OVERHEAD = 2;
const HEADROOM_KBPS = 60;
const STEP_KBPS = 10;
const FRAME_RATES = { face: 30, detail: 6 };

/** The highest rung that a person's own choices allow, in both directions. */
export const ceilingOf = ({ soundOnly, saveData }) =>
  soundOnly ? VOICE : saveData ? LIGHT : SHARP;

/**
 * The settings for a policy, with no more video than `limitKbps`. Those of the `session` go into
 * its description, and those of the `video` to its sender.
 */
export function planFor(
  { rung, isCut, isRedundant, isSturdy, isQuiet, startKbps, estimateKbps = Infinity },
  limitKbps,
  { showing } = {},
) {
  const fitting = [SHARP, CLEAR].find(other => RUNGS[other].videoKbps <= limitKbps) ?? LIGHT;
  const sent = limitKbps > 0 ? Math.min(rung, fitting) : VOICE;
  const { voiceKbps, shrink } = RUNGS[sent];
  const voice = { voiceKbps, isRedundant, isSturdy };
  if (sent === VOICE) return { session: { ...voice, ...ESTIMATE.voice }, video: { active: false } };

  // The estimate grows only with what is sent, so a light picture has room to prove the link.
  const rungKbps = RUNGS[Math.max(sent, CLEAR)].videoKbps;
  const roomKbps = Math.min(rungKbps, limitKbps);
  const spokenKbps = isQuiet ? 0 : voiceKbps * (isRedundant ? 2 : 1);
  // Speech also takes its share of the rung: the less is in flight, the less a sudden drop costs it.
  const leftKbps = Math.min(
    Math.max(estimateKbps, ESTIMATE.video.leastKbps) - spokenKbps,
    showing ? rungKbps : rungKbps - spokenKbps * VOICE_OVERHEAD,
  );
  return {
    // An estimate with no top keeps probing for more, with padding that the patient pays for.
    session: {
      ...voice,
      leastKbps: ESTIMATE.video.leastKbps,
      startKbps,
      mostKbps: Math.max(roomKbps + HEADROOM_KBPS, ESTIMATE.video.startKbps),
    },
    video: {
      active: !isCut,
      maxBitrate: Math.min(roomKbps, Math.ceil(leftKbps / STEP_KBPS) * STEP_KBPS) * 1000,
      maxFramerate: showing ? FRAME_RATES.detail : FRAME_RATES.face,
      scaleResolutionDownBy: showing ? 1 : shrink,
    },
  };
}

/**
 * What to ask the far end to send. One that `adapts` by itself is told the ceiling alone. Any
 * other is walked up and down the rungs with this side, at the price of an offer each time.
 */
export function wishesFor({ rung, isRedundant, isSturdy }, ceiling, adapts) {
  const { voiceKbps, videoKbps } = RUNGS[adapts ? ceiling : Math.min(rung, ceiling)];
  return {
    voiceKbps,
    videoKbps,
    isRedundant: !adapts && isRedundant,
    isSturdy: !adapts && isSturdy,
    refusesVideo: !adapts && videoKbps === 0,
  };
}

/** The most that a call is expected to use, both directions together. */
export function expectedBytes(choices, minutes) {
  const { voiceKbps, videoKbps } = RUNGS[ceilingOf(choices)];
  const kbps = 2 * (videoKbps * VIDEO_OVERHEAD + voiceKbps * VOICE_OVERHEAD);
  return ((kbps * 1000) / 8) * 60 * minutes;
}
