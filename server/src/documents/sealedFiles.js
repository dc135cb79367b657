import { hash } from 'node:crypto';
import { SECOND } from '@nogoya/rules';
import { GatewayError } from '../gateways/GatewayError.js';
import { NO_SUCH_FILE } from '../gateways/storage.js';
import { retryAfter } from './capacity.js';
import { inTurns, mapInTurns, piecesOf } from './inTurns.js';
import { fileLost, filesUnavailable } from './refusals.js';

const PURPOSE = 'document';
const DOWNLOAD_PIECE_BYTES = 64 * 1024;
const OUTAGE_RETRY_MS = 15 * SECOND;

export const isLost = error => error.code === 'file_lost';

function refuseOutage(ctx, err) {
  if (!(err instanceof GatewayError)) throw err;
  ctx.log.warn({ err }, 'file storage failed');
  throw filesUnavailable(retryAfter(ctx, OUTAGE_RETRY_MS));
}

/** A file is lost when it is not there, has been changed, or needs a secret that has gone. */
const whenReadFails = (ctx, path) => err => {
  if (err instanceof GatewayError && err.code !== NO_SUCH_FILE) refuseOutage(ctx, err);
  ctx.log.error({ err, path }, 'stored file is lost');
  ctx.metrics.lostFiles.inc();
  throw Object.assign(fileLost(), { cause: err });
};

/** Refuses before any work is spent on a file that could not be kept. */
export function checkStorageIsUp(ctx) {
  try {
    ctx.storage.checkUp();
  } catch (err) {
    refuseOutage(ctx, err);
  }
}

export async function writeStoredFile(ctx, path, bytes) {
  const { update, end } = ctx.keys.startSeal(PURPOSE);
  const encrypted = await mapInTurns(piecesOf(bytes), update);
  try {
    await ctx.storage.put(path, [end(), ...encrypted]);
  } catch (err) {
    refuseOutage(ctx, err);
  }
}

export const readStoredFile = (ctx, path) =>
  ctx.storage
    .get(path)
    .then(sealed => ctx.keys.open(PURPOSE, sealed))
    .catch(whenReadFails(ctx, path));

/** Cut at the same bytes at each reading, whatever the sizes that they come in. */
async function* evenPiecesOf(stream) {
  let held = Buffer.alloc(0);
  for await (const chunk of inTurns(stream)) {
    held = held.length > 0 ? Buffer.concat([held, chunk]) : chunk;
    for (; held.length >= DOWNLOAD_PIECE_BYTES; held = held.subarray(DOWNLOAD_PIECE_BYTES))
      yield held.subarray(0, DOWNLOAD_PIECE_BYTES);
  }
  yield held;
}

/**
 * For a reader who may take minutes, and so is never left holding the whole file. Gives
 * `read({ start, end })`, which gives those bytes piece by piece. One tag covers the whole file, so
 * a first reading checks it, and `read` lets out only pieces that are the same as then.
 */
export async function openStoredFile(ctx, path) {
  async function* decrypt() {
    const { update, end } = ctx.keys.startOpen(PURPOSE);
    for await (const piece of evenPiecesOf(ctx.storage.stream(path)))
      yield { bytes: update(piece), digest: hash('sha256', piece) };
    end();
  }

  const digests = [];
  try {
    for await (const { digest } of decrypt()) digests.push(digest);
  } catch (err) {
    whenReadFails(ctx, path)(err);
  }

  return async function* read({ start = 0, end = Infinity } = {}) {
    let [index, at] = [0, 0];
    try {
      for await (const { bytes, digest } of decrypt()) {
        if (digest !== digests[index++]) throw new RangeError('The file changed as it was read');
        const wanted = bytes.subarray(Math.max(0, start - at), end + 1 - at);
        if (wanted.length > 0) yield wanted;
        at += bytes.length;
        if (at > end) return;
      }
    } catch (err) {
      // A bucket drops a reader who has paused for long.
      if (err instanceof GatewayError && at > start) yield* read({ start: at, end });
      else whenReadFails(ctx, path)(err);
    }
  };
}
