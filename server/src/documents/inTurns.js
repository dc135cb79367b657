import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';

// Copying or encrypting 10 MB at once would hold up every socket for longer than a message takes.
const PIECE_BYTES = 256 * 1024;

const inLine = pLimit(1);

export function* piecesOf(bytes) {
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) yield bytes.subarray(at, at + PIECE_BYTES);
}

/** Maps a list or a stream. All callers together get one item into each turn of the event loop. */
export async function mapInTurns(items, change = item => item) {
  const changed = [];
  for await (const item of items) changed.push(change(await inLine(nextTurn, item)));
  return changed;
}

export async function joinInTurns(pieces) {
  const bytes = Buffer.allocUnsafe(pieces.reduce((sum, piece) => sum + piece.length, 0));
  let at = 0;
  await mapInTurns(pieces, piece => (at += piece.copy(bytes, at)));
  return bytes;
}
