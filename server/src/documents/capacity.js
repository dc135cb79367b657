import { finished } from 'node:stream';
import { MINUTE, SECOND, shift } from '@nogoya/rules';
import { tooManyFiles } from './refusals.js';

// What one process takes on at a time, which is what bounds its memory.
const MOST_DOWNLOADS = 1000;
const MOST_FORMS = 300;
const SHARE_OF_ONE_PERSON = 1 / 4;
const BYTES_IN_WORK = 24 * 1024 * 1024;
const MOST_FILES_AHEAD = 32;
const CROWD = 10;

const BUSY_RETRY_MS = 5 * SECOND;
const DOWNLOAD_WAIT_MS = 30 * SECOND;
/** A proxy's buffers take minutes to empty into a weak link, and look stalled meanwhile. */
const DOWNLOAD_SILENCE_MS = 5 * MINUTE;
export const UPLOAD_SILENCE_MS = MINUTE;

/** Up to twice `leastMs`, so that those refused together do not come back together. */
export const retryAfter = ({ clock }, leastMs) => ({
  retryAt: shift(clock.now(), Math.round(leastMs * (1 + Math.random()))),
});

const busy = ctx => tooManyFiles(retryAfter(ctx, BUSY_RETRY_MS));

/** Gives `inPlace`, which runs `work` or refuses. The place is held until the answer has left. */
function createPlaces(count) {
  const taken = new Set();
  return async (ctx, { personId, reply }, work) => {
    const own = [...taken].filter(place => place.personId === personId);
    if (taken.size >= count || own.length >= count * SHARE_OF_ONE_PERSON) throw busy(ctx);
    const place = { personId };
    taken.add(place);
    try {
      return await work();
    } finally {
      finished(reply.raw, () => taken.delete(place));
    }
  };
}

/** Smallest first, so that a photo in a consultation never waits behind a pile of scans. */
function createLine() {
  let line = [];
  let bytesInWork = 0;
  const countAhead = sizeBytes => line.filter(other => other.sizeBytes <= sizeBytes).length;

  function admitNext() {
    while (line.length > 0 && (!bytesInWork || bytesInWork + line[0].sizeBytes <= BYTES_IN_WORK)) {
      bytesInWork += line[0].sizeBytes;
      line.shift().admit();
    }
  }

  async function run(sizeBytes, work, signal) {
    await new Promise((admit, refuse) => {
      line.splice(countAhead(sizeBytes), 0, { sizeBytes, admit });
      signal?.addEventListener('abort', () => {
        line = line.filter(other => other.admit !== admit);
        refuse(signal.reason);
      });
      admitNext();
    });
    try {
      return await work();
    } finally {
      bytesInWork -= sizeBytes;
      admitNext();
    }
  }

  return { countAhead, run };
}

export const asForm = createPlaces(MOST_FORMS);

const inDownloadPlace = createPlaces(MOST_DOWNLOADS);

export function asDownload(ctx, download, work) {
  download.reply.raw.setTimeout(DOWNLOAD_SILENCE_MS);
  return inDownloadPlace(ctx, download, work);
}

const reading = createLine();

/**
 * Runs `work`, which reads a file of that size through. Many at once would pile up garbage. It
 * refuses after a long wait, and reads nothing for a client who has left.
 */
export function whenTurnToRead(ctx, { sizeBytes, reply }, work) {
  const waiting = new AbortController();
  const giveUp = () => waiting.abort(busy(ctx));
  const timer = setTimeout(giveUp, DOWNLOAD_WAIT_MS);
  reply.raw.once('close', giveUp);
  return reading.run(sizeBytes, work, waiting.signal).finally(() => {
    clearTimeout(timer);
    reply.raw.off('close', giveUp);
  });
}

const intake = createLine();

/** Runs `work`, which holds a file of that size in memory, once there is room for it. */
export const whenRoomFor = intake.run;

/** Whether work that a job can do later should be left to it. */
export const isCrowded = () => intake.countAhead(Infinity) >= CROWD;

export function checkLineIsShort(ctx, sizeBytes) {
  if (intake.countAhead(sizeBytes) >= MOST_FILES_AHEAD) throw busy(ctx);
}
