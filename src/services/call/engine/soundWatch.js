import { SECOND } from '@nogoya/rules';

const VOICELESS_MS = 2 * SECOND;
const STRANDED_MS = 3 * SECOND;
// What a new path takes to be found and agreed on.
const SETTLING_ROUND_TRIPS = 3;
// Reports on a voice come every 5 seconds or so, and some are lost.
const UNREPORTED_MS = 25 * SECOND;
// A busy phone reads a sample long after it was taken, and that wait is no silence.
const MOST_STEP_MS = SECOND / 2;

/** For how long each sign of sound lost one way has lasted. One that is null is not yet watched. */
export const FIRST_WATCH = { voicelessMs: null, unreportedMs: null, strandedMs: 0 };

/** Counts only while other packets keep coming: a path that is dead has its own repair. Pure. */
export function watchSound(before, { at, heardAt, samples }, { farIceName, isPaused }) {
  const [last, sample] = samples.slice(-2);
  if (!sample || heardAt !== at) return before;
  const stepMs = Math.min(at - last.at, MOST_STEP_MS);
  function longer(sign, isOver) {
    if (!isOver && before[sign] === null) return null;
    return isOver || isPaused ? 0 : before[sign] + stepMs;
  }
  return {
    voicelessMs: longer('voicelessMs', sample.voicePacketsIn > last.voicePacketsIn),
    unreportedMs: longer('unreportedMs', sample.voiceReports > last.voiceReports),
    // After a restart WebRTC can settle on Firefox's old address, which answers pings and drops sound.
    strandedMs: longer('strandedMs', !sample.farIceName || sample.farIceName === farIceName),
  };
}

/** A far end that `adapts` notices for itself, and sooner, that it hears nothing. */
export function isSoundLost(
  { voicelessMs, strandedMs, unreportedMs },
  { roundTripMs = SECOND },
  adapts,
) {
  const settlingMs = SETTLING_ROUND_TRIPS * roundTripMs;
  const isUnheard = strandedMs > STRANDED_MS + settlingMs || unreportedMs > UNREPORTED_MS;
  return voicelessMs > VOICELESS_MS + settlingMs || (!adapts && isUnheard);
}
