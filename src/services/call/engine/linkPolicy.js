import { MINUTE, SECOND } from '@nogoya/rules';
import { QUEUE } from './linkReading';
import { decideVoice, FIRST_VOICE } from './voicePolicy';

/** What a side sends, from voice alone upwards. A rung is reached `from` an estimate, in kbit/s. */
export const RUNGS = [
  { voiceKbps: 12, videoKbps: 0 },
  { voiceKbps: 16, videoKbps: 65, shrink: 2, from: 0 },
  { voiceKbps: 16, videoKbps: 200, shrink: 1, from: 150 },
  { voiceKbps: 24, videoKbps: 300, shrink: 1, from: 360 },
];
export const [VOICE, LIGHT, CLEAR, SHARP] = RUNGS.keys();

/**
 * The bounds given to WebRTC's own estimate of the link, which starts afresh whenever its starting
 * value changes. Its first probes are multiples of that value, and must not flood the slowest link.
 */
export const ESTIMATE = {
  voice: { leastKbps: 10, startKbps: 12, mostKbps: 40 },
  video: { leastKbps: 85, startKbps: 160 },
};
export const ROOM_FOR_VIDEO_KBPS = 130;
const SAFE_SHARE = 0.7;
// A rung is kept down to this share of the estimate that reached it, so the picture does not flap.
const KEEP_SHARE = 0.7;
// Radios too slow for video (GPRS, EDGE, a crowded cell) also have long round trips.
const QUICK_ROUND_TRIP_MS = 400;
const SPOTLESS = { roundTripMs: 150, loss: 0.01 };
const STARVED_KBPS = 100;
const HEAVY_LOSS = 0.2;
const STRAIN_LIMIT_MS = 3 * SECOND;
const PROBE = {
  rarerWhenThin: 3,
  answerMs: SECOND / 2,
  firstMs: 3 * SECOND,
  quickMs: 5 * SECOND,
  slowMs: 20 * SECOND,
};
const RETRY = { quickMs: 10 * SECOND, slowMs: 40 * SECOND, mostMs: 4 * MINUTE };
const SLOWING = { share: 0.6, jitterMs: 10 };
const CUT_MS = 1.5 * SECOND;
const AFTER_CUT_MS = 3 * SECOND;
const PROVEN_MS = 30 * SECOND;

export const FIRST_POLICY = {
  rung: VOICE,
  /** When video last stopped or started. */
  changedAt: null,
  pauses: 0,
  isCut: false,
  cutAt: -Infinity,
  probedAt: -Infinity,
  strainedAt: null,
  ...FIRST_VOICE,
};

/**
 * With voice alone. Trying video on a link that is too slow for it costs seconds of speech, so the
 * link is probed first, and tried blind only when probes go unanswered.
 */
function lookForRoom(policy, reading) {
  const { pauses, changedAt, probedAt } = policy;
  const { at, roundTripMs, queueMs, room } = reading;
  if (roundTripMs === undefined || queueMs > QUEUE.calm) return {};
  const pace = roundTripMs < QUICK_ROUND_TRIP_MS ? 'quickMs' : 'slowMs';
  const isFirstTry = pace === 'quickMs' && pauses === 0;
  const probe = { probedAt: at, probedPace: pace };
  if (isFirstTry && probedAt < changedAt) return probe;

  const hasWaited = ms =>
    at - changedAt >= Math.min(ms * 2 ** Math.max(0, pauses - 1), RETRY.mostMs);
  const startAt = kbps => ({ rung: LIGHT, changedAt: at, startKbps: kbps, estimateKbps: kbps });
  const { leastKbps, startKbps } = ESTIMATE.video;
  if (room?.at >= changedAt) {
    // Jitter makes a link look thinner than it is, so a first try is refused only to a very thin one.
    const safeKbps = Math.max(leastKbps, Math.min(startKbps, Math.round(room.kbps * SAFE_SHARE)));
    if (room.kbps >= (isFirstTry ? leastKbps : ROOM_FOR_VIDEO_KBPS)) return startAt(safeKbps);
  } else if (isFirstTry ? at - probedAt >= roundTripMs + PROBE.answerMs : hasWaited(RETRY[pace])) {
    return startAt(startKbps);
  }
  return hasWaited(PROBE.firstMs) && isProbeDue(policy, reading, pace) ? probe : {};
}

function isProbeDue(
  { changedAt, probedAt, probedPace },
  { at, recentQueueMs, room, isQuiet },
  pace,
) {
  // A slow link that has only just been full has already given its answer.
  if (pace === 'slowMs' && recentQueueMs > QUEUE.building) return false;
  const everyMs = PROBE[pace] * (room?.isThin ? PROBE.rarerWhenThin : 1);
  // Even a probe holds speech up a little, so it waits for a moment when this side is listening.
  if (!isQuiet) return at - Math.max(probedAt, changedAt) >= 1.5 * everyMs;
  const hasQuickened = pace === 'quickMs' && probedPace === 'slowMs';
  return probedAt < changedAt || hasQuickened || at - probedAt >= everyMs;
}

const isStarved = ({ estimateKbps }) => estimateKbps < STARVED_KBPS;

const isStrained = reading =>
  reading.queueMs > QUEUE.full || (isStarved(reading) && reading.videoLossOut > HEAVY_LOSS);

/**
 * A radio that slows does so both ways. What comes in then thins out and runs late together,
 * seconds before the estimate falls.
 */
const hasSlowed = ({ inflow: { kbps, usualKbps, jitterMs, usualJitterMs } }) =>
  usualKbps > STARVED_KBPS &&
  kbps < Math.min(STARVED_KBPS, usualKbps * SLOWING.share) &&
  jitterMs - usualJitterMs > Math.max(SLOWING.jitterMs, usualJitterMs / 2);

const mustPauseVideo = ({ strainedAt }, reading) =>
  hasSlowed(reading) ||
  (isStarved(reading) && (reading.hasCollapsed || reading.queueMs > QUEUE.building)) ||
  reading.at - (strainedAt ?? reading.at) >= STRAIN_LIMIT_MS;

function rungFor(current, { estimateKbps, roundTripMs, loss }) {
  const isSpotless = roundTripMs < SPOTLESS.roundTripMs && loss < SPOTLESS.loss;
  if (estimateKbps === undefined) return isSpotless ? SHARP : CLEAR;
  const needs = rung => RUNGS[rung].from * (rung <= current ? KEEP_SHARE : 1);
  return [SHARP, CLEAR, LIGHT].find(rung => estimateKbps >= needs(rung));
}

function decideVideo(policy, reading) {
  const { at } = reading;
  if (policy.rung === VOICE) return lookForRoom(policy, reading);
  if (mustPauseVideo(policy, reading)) {
    return { rung: VOICE, changedAt: at, pauses: policy.pauses + 1 };
  }
  return {
    rung: rungFor(policy.rung, reading),
    pauses: at - policy.changedAt > PROVEN_MS ? 0 : policy.pauses,
  };
}

/** The policy after one more reading of the link: voice first, and video with what is left. Pure. */
export function decide(before, reading) {
  // While nothing arrives, every figure is stale. Video stops, to come back on a small key frame.
  if (reading.heardAt !== reading.at) {
    if (reading.silentMs < CUT_MS) return before;
    return { ...before, cutAt: reading.at, rung: Math.min(before.rung, LIGHT), isCut: true };
  }
  if (reading.at - before.cutAt < AFTER_CUT_MS) return { ...before, isCut: false };
  const policy = {
    ...before,
    isCut: false,
    isQuiet: reading.isQuiet,
    estimateKbps: reading.estimateKbps,
    changedAt: before.changedAt ?? reading.at,
    strainedAt: isStrained(reading) ? (before.strainedAt ?? reading.at) : null,
  };
  return {
    ...policy,
    ...decideVideo(policy, reading),
    ...decideVoice({ ...policy, isAlone: policy.rung === VOICE }, reading),
  };
}

/** 'good', 'fair' or 'weak', from a round trip alone. */
export function gradeRoundTrip(ms) {
  if (ms >= QUICK_ROUND_TRIP_MS) return 'weak';
  return ms < QUICK_ROUND_TRIP_MS / 2 ? 'good' : 'fair';
}

export function gradeLink({ rung }, { loss, queueMs }) {
  if (rung === VOICE) return 'weak';
  return rung === LIGHT || loss > HEAVY_LOSS / 2 || queueMs > QUEUE.building ? 'fair' : 'good';
}
