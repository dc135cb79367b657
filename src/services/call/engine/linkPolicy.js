import { MINUTE, SECOND } from '@nogoya/rules';

/** What a side sends, from voice alone upwards. A rung is reached `from` an estimate, in kbit/s. */
export const RUNGS = [
  { voiceKbps: 12, videoKbps: 0 },
  { voiceKbps: 16, videoKbps: 65, shrink: 2, from: 0 },
  { voiceKbps: 16, videoKbps: 200, shrink: 1, from: 160 },
  { voiceKbps: 24, videoKbps: 300, shrink: 1, from: 420 },
];
export const [VOICE, LIGHT, CLEAR, SHARP] = RUNGS.keys();

// A rung is kept down to this share of the estimate that reached it, so the picture does not flap.
const KEEP_SHARE = 0.7;
// Radios too slow for video (GPRS, EDGE, a crowded cell) also have long round trips.
const QUICK_ROUND_TRIP_MS = 400;
const QUEUE = { calm: 150, building: 300, full: 700 };
const STARVED_KBPS = 100;
const HEAVY_LOSS = 0.2;
const STRAIN_LIMIT_MS = 3 * SECOND;
const DRAINED_MS = 8 * SECOND;
const RETRY = { quickMs: 4 * SECOND, slowMs: 40 * SECOND, mostMs: 4 * MINUTE };
const PROVEN_MS = 30 * SECOND;
const REPAIR_FOR_MS = 30 * SECOND;
const REPAIR_REST_MS = 10 * SECOND;
const BACKLOG_MS = 400;
const BACKLOG_REST_MS = 4 * SECOND;

export const FIRST_POLICY = {
  rung: VOICE,
  /** When video last stopped or started. */
  changedAt: null,
  pauses: 0,
  strainedAt: null,
  isRedundant: false,
  overloadedAt: -Infinity,
  backlogDrops: 0,
  backlogDroppedAt: -Infinity,
};

function mayTryVideo({ pauses, changedAt }, { at, roundTripMs, queueMs, estimateKbps }) {
  if (roundTripMs === undefined || queueMs > QUEUE.calm) return false;
  const looksAble = roundTripMs < QUICK_ROUND_TRIP_MS || estimateKbps >= RUNGS[CLEAR].from;
  if (looksAble && pauses === 0) return true;
  const waitMs = (looksAble ? RETRY.quickMs : RETRY.slowMs) * 2 ** pauses;
  return at - changedAt >= Math.min(waitMs, RETRY.mostMs);
}

const isStarved = ({ estimateKbps }) => estimateKbps < STARVED_KBPS;

const isStrained = reading =>
  reading.queueMs > QUEUE.full || (isStarved(reading) && reading.videoLossOut > HEAVY_LOSS);

const mustPauseVideo = ({ strainedAt }, reading) =>
  (isStarved(reading) && (reading.hasCollapsed || reading.queueMs > QUEUE.building)) ||
  reading.at - (strainedAt ?? reading.at) >= STRAIN_LIMIT_MS;

function rungFor(current, estimateKbps) {
  if (estimateKbps === undefined) return CLEAR;
  const needs = rung => RUNGS[rung].from * (rung <= current ? KEEP_SHARE : 1);
  return [SHARP, CLEAR, LIGHT].find(rung => estimateKbps >= needs(rung));
}

function decideVideo(policy, reading) {
  const { at } = reading;
  if (policy.rung === VOICE) {
    return mayTryVideo(policy, reading) ? { rung: LIGHT, changedAt: at, strainedAt: null } : {};
  }
  if (mustPauseVideo(policy, reading)) {
    return { rung: VOICE, changedAt: at, pauses: policy.pauses + 1 };
  }
  return {
    rung: rungFor(policy.rung, reading.estimateKbps),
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
 * while the far end says nothing, and ever more rarely on a link that keeps needing it.
 */
function decideBacklog({ backlogDrops, backlogDroppedAt }, { at, bufferMs, isFarEndQuiet }) {
  const sinceMs = at - backlogDroppedAt;
  const drops = sinceMs > RETRY.mostMs ? 0 : backlogDrops;
  const isDue = bufferMs > BACKLOG_MS && isFarEndQuiet && sinceMs > BACKLOG_REST_MS * 2 ** drops;
  return isDue ? { backlogDrops: drops + 1, backlogDroppedAt: at } : {};
}

/** The policy after one more reading of the link: voice first, and video with what is left. Pure. */
export function decide(before, reading) {
  // While nothing arrives, every figure is stale.
  if (reading.heardAt !== reading.at) return before;
  const policy = {
    ...before,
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
