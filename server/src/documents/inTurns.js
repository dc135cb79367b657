import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';

// Copying or encrypting 10 MB at once would hold up every socket for longer than a message takes.
const PIECE_BYTES = 256 * 1024;

const inLine = pLimit(1);

export function* piecesOf(bytes) {
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) yield bytes.subarray(at, at + PIECE_BYTES);
}

/** Paces a list or a stream. All callers together get one item into each turn of the event loop. */
export async function* inTurns(items) {
  for await (const item of items) yield inLine(nextTurn, item);
}

export async function mapInTurns(items, change) {
  const changed = [];
  for await (const item of inTurns(items)) changed.push(change(item));
  return changed;
}
