import { MINUTE, SECOND } from '@nogoya/rules';
import { QUEUE } from './linkReading';

const DRAINED_MS = 8 * SECOND;
const STURDY_FOR_MS = 2 * MINUTE;
// The far end's copies start about when this side's do, and take a moment to be of use.
const COPIES_COME_MS = 2 * SECOND;
const REPAIR_FOR_MS = 30 * SECOND;
const REPAIR_REST_MS = 10 * SECOND;
// The voice is held back on purpose to wait for a lost packet's copy, and to match the lips.
const BACKLOG = { cleanMs: 150, lossyMs: 250, withPictureMs: 400 };
// A buffer that the present jitter calls for is no backlog.
const BUFFER_PER_JITTER = 8;
const BACKLOG_REST_MS = 2 * SECOND;
const BACKLOG_FORGOTTEN_MS = 4 * MINUTE;

export const FIRST_VOICE = {
  isRedundant: false,
  overloadedAt: -Infinity,
  isSturdy: false,
  gapAt: -Infinity,
  backlogDrops: 0,
  backlogDroppedAt: -Infinity,
};

/** Sending each piece of speech twice repairs loss, unless the link has no room even for that. */
function decideRepair(policy, { at, lossAt, queueMs }) {
  const isVoiceToBlame = policy.isAlone && at - policy.changedAt > DRAINED_MS;
  const isOverloaded = policy.isRedundant && isVoiceToBlame && queueMs > QUEUE.full;
  const overloadedAt = isOverloaded ? at : policy.overloadedAt;
  return {
    overloadedAt,
    plainAt: policy.isRedundant ? policy.plainAt : at,
    isRedundant: at - lossAt < REPAIR_FOR_MS && at - overloadedAt > REPAIR_REST_MS,
  };
}

/**
 * A burst of loss takes a packet and its copy together. Long packets put the two further apart,
 * leave time to ask again, and save headers on a thin link. The price is a later voice.
 */
function decideSturdiness(policy, { at, hasGap, queueMs, room }) {
  const hasJustPaused = policy.isAlone && policy.pauses > 0 && at - policy.changedAt < DRAINED_MS;
  const isLinkFull = queueMs > QUEUE.building || hasJustPaused;
  const hadCopies = policy.isRedundant && at - policy.plainAt > COPIES_COME_MS;
  const gapAt = hasGap && hadCopies && !isLinkFull ? at : policy.gapAt;
  const isWanted = at - gapAt < STURDY_FOR_MS || (policy.isAlone && Boolean(room?.isThin));
  return { gapAt, isSturdy: isWanted && policy.isRedundant };
}

/**
 * A spike of delay leaves the voice playing late long after it has passed. The backlog is dropped
 * once the last word has played, and ever more rarely on a link that keeps needing it.
 */
function decideBacklog(
  { backlogDrops, backlogDroppedAt, isRedundant },
  { at, bufferMs, jitterMs, speechAt, frameAt },
) {
  const sinceMs = at - backlogDroppedAt;
  const drops = sinceMs > BACKLOG_FORGOTTEN_MS ? 0 : backlogDrops;
  const holdsNoSpeech = at - speechAt >= bufferMs;
  const aloneMs = isRedundant ? BACKLOG.lossyMs : BACKLOG.cleanMs;
  const mostMs = at - frameAt < SECOND ? BACKLOG.withPictureMs : aloneMs;
  const isDue =
    bufferMs > mostMs + BUFFER_PER_JITTER * jitterMs &&
    holdsNoSpeech &&
    sinceMs > BACKLOG_REST_MS * 2 ** drops;
  return isDue ? { backlogDrops: drops + 1, backlogDroppedAt: at } : {};
}

/** How the voice is protected, `isAlone` on the link or beside a picture. Pure. */
export function decideVoice(policy, reading) {
  const repair = decideRepair(policy, reading);
  return {
    ...repair,
    ...decideSturdiness({ ...policy, ...repair }, reading),
    ...decideBacklog(policy, reading),
  };
}
