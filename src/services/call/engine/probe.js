// Each frame nearly fills a packet, so the two cannot share one.
const PADDING = '0'.repeat(1050);
const PACKET_BITS = 1250 * 8;

/**
 * Measures the room towards the far end with two frames sent back to back: the slowest link on the
 * way spaces them out by the time that the second takes to cross it.
 */
export function createProbe(send) {
  let firstCameAt = null;
  let room;

  return {
    /** The latest answer, `{ at, kbps }`. */
    room: () => room,

    start: () => [1, 2].forEach(part => send({ probe: { part, padding: PADDING } })),

    receive({ part, gapMs }) {
      const at = performance.now();
      if (gapMs !== undefined) room = { at, kbps: PACKET_BITS / gapMs };
      else if (part === 1) firstCameAt = at;
      else if (firstCameAt !== null) send({ probe: { gapMs: Math.round(at - firstCameAt) } });
    },
  };
}
