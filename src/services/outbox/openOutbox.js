import { SECOND } from '@nogoya/rules';
import { backoffMs } from '@api/backoff';
import { openQueue } from './queue';

const RETRY = { firstMs: SECOND, mostMs: 30 * SECOND };
const ACK_PATIENCE_MS = 5 * SECOND;
const RETRYABLE_CODES = [
  'unreachable',
  'server_fault',
  'signed_out',
  'too_many_requests',
  'wrong_offset',
];

/** Anything else may already be with the doctor, so taking it off the screen would be a lie. */
export const canDiscard = ({ refusal, file, checkpoint }) =>
  Boolean(refusal || (file && checkpoint?.offset !== file.sizeBytes));

/**
 * Delivers a queue: each thread in order, and no thread waiting for another. An item has an
 * `appointmentId`, a `body` and an `attachment`, or a `file` that `upload` turns into one.
 * An item with no appointment is for the record, and is done once uploaded.
 */
export async function openOutbox({ vault, socket, upload, explain, onChange, onUploaded }) {
  let isStopped = false;
  const queue = await openQueue(vault, items => isStopped || onChange(items));
  const awaitingAck = new Set();
  const uploads = new Map();
  const pauses = new Map();
  const failures = new Map();
  let ackTimer = null;

  function advance() {
    if (isStopped) return;
    const held = new Set(pauses.keys());
    for (const item of queue.items()) {
      if (item.refusal || held.has(item.appointmentId)) continue;
      if (item.file && !item.attachment) {
        held.add(item.appointmentId);
        if (!uploads.has(item.id)) sendFile(item);
      } else if (!awaitingAck.has(item.id)) sendFrame(item);
    }
  }

  function sendFrame({ id, appointmentId, body, attachment }) {
    const frame = { appointmentId, clientTempId: id, body, attachmentId: attachment?.id };
    if (!socket.sendEarly({ type: 'message', ...frame })) return;
    awaitingAck.add(id);
    // An ack that is late is the first sign of a dead link.
    ackTimer ??= setTimeout(() => {
      ackTimer = null;
      if (awaitingAck.size > 0) socket.wake();
    }, ACK_PATIENCE_MS);
  }

  async function sendFile(item) {
    const { id, appointmentId } = item;
    const stopper = new AbortController();
    uploads.set(id, stopper);
    try {
      const attachment = await upload(item, {
        signal: stopper.signal,
        onProgress: sentBytes => queue.note(id, { sentBytes }),
        onCheckpoint(checkpoint) {
          if (checkpoint.offset > (item.checkpoint?.offset ?? 0)) failures.delete(appointmentId);
          return queue.update(id, { checkpoint, sentBytes: checkpoint.offset });
        },
      });
      if (isStopped) return;
      await onUploaded(item, attachment, () =>
        appointmentId ? queue.update(id, { attachment }) : queue.remove(id),
      );
    } catch (error) {
      if (!stopper.signal.aborted) fail(item, { code: error.code, message: explain(error) });
    }
    uploads.delete(id);
    advance();
  }

  function fail({ id, appointmentId }, refusal) {
    awaitingAck.delete(id);
    if (!RETRYABLE_CODES.includes(refusal.code)) return queue.update(id, { refusal });

    // The server drops what followed a frame that failed, so the whole thread goes again.
    for (const item of queue.items()) {
      if (item.appointmentId === appointmentId) awaitingAck.delete(item.id);
    }
    const count = failures.get(appointmentId) ?? 0;
    failures.set(appointmentId, count + 1);
    const resume = () => pauses.delete(appointmentId) && advance();
    clearTimeout(pauses.get(appointmentId));
    pauses.set(appointmentId, setTimeout(resume, backoffMs(count, RETRY)));
  }

  function endPauses() {
    pauses.forEach(timer => clearTimeout(timer));
    pauses.clear();
    failures.clear();
  }

  const stops = [
    socket.on('open', () => {
      awaitingAck.clear();
      endPauses();
      advance();
    }),

    socket.on('closed', () => {
      // The link that an upload is on has probably gone too, and would take a minute to say so.
      uploads.forEach(stopper => stopper.abort());
    }),

    socket.on('ack', ({ clientTempId, message }) => {
      awaitingAck.delete(clientTempId);
      failures.delete(message.appointmentId);
      queue.remove(clientTempId);
    }),

    socket.on('error', ({ clientTempId, code, message }) => {
      const item = queue.find(clientTempId);
      if (item && code !== 'out_of_turn') fail(item, { code, message });
    }),
  ];
  advance();

  return {
    damagedCount: queue.damagedCount,
    forgetDamaged: queue.forgetDamaged,

    /** Resolves once the item is on disk. */
    add: (fields, prepare) => queue.add(fields, prepare).then(advance),

    /** Puts a refused item back, behind whatever has been written since. */
    retry(id) {
      if (!queue.find(id)?.refusal) return;
      queue.moveToEnd(id, { refusal: null });
      advance();
    },

    /** Takes out an item that was refused or is still uploading, and gives it. */
    discard(id) {
      const item = queue.find(id);
      if (!item || !canDiscard(item)) return null;
      uploads.get(id)?.abort();
      queue.remove(id);
      endPauses();
      advance();
      return item;
    },

    stop() {
      isStopped = true;
      stops.forEach(stop => stop());
      uploads.forEach(stopper => stopper.abort());
      clearTimeout(ackTimer);
      endPauses();
    },
  };
}
