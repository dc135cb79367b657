import { SECOND } from '@nogoya/rules';

// A slice reaches the link in one burst, and speech waits behind it for as long as it takes to cross.
const SLICE_BYTES = { least: 1024, most: 128 * 1024 };
// Before the doctor comes, a slice only has to be over by the time that the call is up.
const CROSSING_MS = { talking: 130, waiting: 1.5 * SECOND };
const MOST_REST_MS = 2 * SECOND;

export const FIRST_SLICE = { bytes: SLICE_BYTES.least, restMs: 0, quickestMs: Infinity, paces: [] };

/**
 * The next slice of an upload, after the last took `tookMs`. What a slice takes beyond the quickest
 * one is the time that its extra bytes spent on the link. Pure.
 */
export function sliceAfter(last, tookMs, { isTalking }) {
  const crossingMs = CROSSING_MS[isTalking ? 'talking' : 'waiting'];
  const quickestMs = Math.min(last.quickestMs, tookMs);
  // A lost packet slows one slice and says nothing of the link, so the better of two counts.
  const paces = [...last.paces, (tookMs - quickestMs) / last.bytes].slice(-2);
  const extraMs = Math.min(...paces) * last.bytes;
  const growth = Math.max(0.5, Math.min(1.3, Math.sqrt(crossingMs / extraMs)));
  return {
    quickestMs,
    paces,
    bytes: Math.round(Math.max(SLICE_BYTES.least, Math.min(SLICE_BYTES.most, last.bytes * growth))),
    restMs: Math.max(0, Math.min(MOST_REST_MS, 2 * (extraMs - crossingMs))),
  };
}
