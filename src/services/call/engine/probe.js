import { ROOM_FOR_VIDEO_KBPS } from './linkPolicy';

// Each frame nearly fills a packet, so the two cannot share one.
const PADDING = '0'.repeat(1050);
const PACKET_BITS = 1250 * 8;
const THIN_KBPS = 64;

/**
 * Measures the room towards the far end with two frames sent back to back: the slowest link on the
 * way spaces them out by the time that the second takes to cross it.
 */
export function createProbe(send) {
  let firstCameAt = null;
  let isConfirming = false;
  let lastKbps = Infinity;
  let room;

  function sendPair(isSecondPair) {
    isConfirming = isSecondPair;
    for (const part of [1, 2]) send({ probe: { part, padding: PADDING } });
  }

  // A first frame that was lost or read late arrives with the second, and looks like a wide link.
  function note(kbps) {
    if (kbps >= ROOM_FOR_VIDEO_KBPS && !isConfirming) sendPair(true);
    else room = { at: performance.now(), kbps, isThin: Math.max(kbps, lastKbps) < THIN_KBPS };
    lastKbps = kbps;
  }

  return {
    /** The latest answer, `{ at, kbps, isThin }`. One lost frame looks thin too, so that takes two. */
    room: () => room,

    start: () => sendPair(false),

    receive({ part, gapMs }) {
      const at = performance.now();
      if (gapMs !== undefined) note(PACKET_BITS / gapMs);
      else if (part === 1) firstCameAt = at;
      else if (firstCameAt !== null) send({ probe: { gapMs: Math.round(at - firstCameAt) } });
    },
  };
}
