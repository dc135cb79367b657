import { MINUTE, SECOND } from '@nogoya/rules';

/** What a side sends, from voice alone upwards. A rung is reached `from` an estimate, in kbit/s. */
export const RUNGS = [
  { voiceKbps: 12, videoKbps: 0 },
  { voiceKbps: 16, videoKbps: 65, shrink: 2, from: 0 },
  { voiceKbps: 16, videoKbps: 200, shrink: 1, from: 150 },
  { voiceKbps: 24, videoKbps: 300, shrink: 1, from: 420 },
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
const QUEUE = { calm: 150, building: 300, full: 500 };
const STARVED_KBPS = 100;
const HEAVY_LOSS = 0.2;
const STRAIN_LIMIT_MS = 3 * SECOND;
const DRAINED_MS = 8 * SECOND;
const PROBE = { firstMs: 3 * SECOND, quickMs: 5 * SECOND, slowMs: 20 * SECOND };
const RETRY = { quickMs: 10 * SECOND, slowMs: 40 * SECOND, mostMs: 4 * MINUTE };
const CUT_MS = 1.5 * SECOND;
const AFTER_CUT_MS = 3 * SECOND;
const PROVEN_MS = 30 * SECOND;
const REPAIR_FOR_MS = 30 * SECOND;
const REPAIR_REST_MS = 10 * SECOND;
// Beside a picture the voice is held back on purpose, to match the lips.
const BACKLOG = { aloneMs: 250, withPictureMs: 400 };
const BACKLOG_REST_MS = 2 * SECOND;

export const FIRST_POLICY = {
  rung: VOICE,
  /** When video last stopped or started. */
  changedAt: null,
  pauses: 0,
  isCut: false,
  cutAt: -Infinity,
  probedAt: -Infinity,
  strainedAt: null,
  isRedundant: false,
  overloadedAt: -Infinity,
  backlogDrops: 0,
  backlogDroppedAt: -Infinity,
};

/**
 * With voice alone. Trying video on a link that is too slow for it costs seconds of speech, so a
 * doubtful link is probed first, and tried blind only when probes go unanswered.
 */
function lookForRoom({ pauses, changedAt, probedAt }, reading) {
  const { at, roundTripMs, queueMs, recentQueueMs, room, isQuiet } = reading;
  if (roundTripMs === undefined || queueMs > QUEUE.calm) return {};
  const isQuick = roundTripMs < QUICK_ROUND_TRIP_MS;
  const pace = isQuick ? 'quickMs' : 'slowMs';
  const hasWaited = ms =>
    at - changedAt >= Math.min(ms * 2 ** Math.max(0, pauses - 1), RETRY.mostMs);

  const roomKbps = room?.at > changedAt ? room.kbps : undefined;
  const hasRoom = roomKbps >= ROOM_FOR_VIDEO_KBPS;
  if (hasRoom || (isQuick && pauses === 0) || (roomKbps === undefined && hasWaited(RETRY[pace]))) {
    const safeKbps = hasRoom ? Math.round(roomKbps * SAFE_SHARE) : Infinity;
    const startKbps = Math.min(ESTIMATE.video.startKbps, safeKbps);
    return { rung: LIGHT, changedAt: at, startKbps, estimateKbps: startKbps };
  }
  // A slow link that has only just been full has already given its answer.
  if (!isQuick && recentQueueMs > QUEUE.building) return {};
  // Even a probe holds speech up a little, so it waits for a moment when this side is listening.
  const isDue = isQuiet
    ? probedAt < changedAt || at - probedAt >= PROBE[pace]
    : at - Math.max(probedAt, changedAt) >= 1.5 * PROBE[pace];
  return isDue && hasWaited(PROBE.firstMs) ? { probedAt: at } : {};
}

const isStarved = ({ estimateKbps }) => estimateKbps < STARVED_KBPS;

const isStrained = reading =>
  reading.queueMs > QUEUE.full || (isStarved(reading) && reading.videoLossOut > HEAVY_LOSS);

const mustPauseVideo = ({ strainedAt }, reading) =>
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

/** Sending each piece of speech twice repairs loss, unless the link has no room even for that. */
function decideRepair(policy, { at, lossAt, queueMs }) {
  const isVoiceToBlame = policy.rung === VOICE && at - policy.changedAt > DRAINED_MS;
  const isOverloaded = policy.isRedundant && isVoiceToBlame && queueMs > QUEUE.full;
  const overloadedAt = isOverloaded ? at : policy.overloadedAt;
  return {
    overloadedAt,
    isRedundant: at - lossAt < REPAIR_FOR_MS && at - overloadedAt > REPAIR_REST_MS,
  };
}

/**
 * A spike of delay leaves the voice playing late long after it has passed. The backlog is dropped
 * once the last word has played, and ever more rarely on a link that keeps needing it.
 */
function decideBacklog({ backlogDrops, backlogDroppedAt }, { at, bufferMs, speechAt, frameAt }) {
  const sinceMs = at - backlogDroppedAt;
  const drops = sinceMs > RETRY.mostMs ? 0 : backlogDrops;
  const holdsNoSpeech = at - speechAt >= bufferMs;
  const mostMs = at - frameAt < SECOND ? BACKLOG.withPictureMs : BACKLOG.aloneMs;
  const isDue = bufferMs > mostMs && holdsNoSpeech && sinceMs > BACKLOG_REST_MS * 2 ** drops;
  return isDue ? { backlogDrops: drops + 1, backlogDroppedAt: at } : {};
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
    ...decideRepair(policy, reading),
    ...decideBacklog(policy, reading),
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
