import { SECOND } from '@nogoya/rules';
import { backoffMs } from '@api/backoff';
import { isBusy, isTemporary, refusalOf, stalled } from './failures';
import { openQueue } from './queue';

const RETRY = { firstMs: SECOND, mostMs: 30 * SECOND };
const ACK_PATIENCE_MS = 5 * SECOND;
// Between them they outlast the time that a socket takes to find its link dead.
const MOST_VAIN_TRIES = 6;

const isUploading = ({ file, attachment }) => file && !attachment;

function frameOf({ id, appointmentId, body, attachment, replyToId, withdraws }) {
  const about = { appointmentId, attachmentId: attachment?.id };
  return withdraws
    ? { type: 'withdraw', ...about, clientTempId: withdraws }
    : { type: 'message', ...about, clientTempId: id, body, replyToId };
}

/**
 * Delivers a queue: each thread in order, and no thread waiting for another. An item has an
 * `appointmentId`, a `body` and an `attachment`, or a `file` that `upload` turns into one.
 * An item with no appointment is for the record, and is done once uploaded. One that `withdraws`
 * names the `clientTempId` of a message.
 */
export async function openOutbox({ vault, socket, upload, retry = RETRY, ...listeners }) {
  const { onChange, onUploaded, onUnwanted, onRefused } = listeners;
  let isStopped = false;
  const queue = await openQueue(vault, items => isStopped || onChange(items));
  const awaitingAck = new Set();
  const mayBeStored = new Set(queue.items().flatMap(item => (isUploading(item) ? [] : item.id)));
  const uploads = new Map();
  const vainTries = new Map();
  const pauses = new Map();
  const askedToWait = new Map();
  const failures = new Map();
  let ackTimer = null;

  function advance() {
    if (isStopped) return;
    const held = new Set(pauses.keys());
    // A withdrawal has a deadline, so it waits for no upload.
    for (const item of [...queue.items().filter(one => one.withdraws), ...queue.items()]) {
      if (item.refusal || held.has(item.appointmentId)) continue;
      if (isUploading(item)) {
        held.add(item.appointmentId);
        if (!uploads.has(item.id) && !askedToWait.has(item.id)) sendFile(item);
      } else if (!awaitingAck.has(item.id)) sendFrame(item);
    }
  }

  function sendFrame(item) {
    if (!socket.sendEarly(frameOf(item))) return;
    awaitingAck.add(item.id);
    mayBeStored.add(item.id);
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
          if (checkpoint.offset > (item.checkpoint?.offset ?? 0)) {
            failures.delete(appointmentId);
            vainTries.delete(id);
          }
          return queue.update(id, { checkpoint, sentBytes: checkpoint.offset });
        },
      });
      if (isStopped) return;
      await onUploaded(item, attachment, () => {
        if (!queue.find(id)) return onUnwanted(attachment);
        return appointmentId ? queue.update(id, { attachment }) : queue.remove(id);
      });
    } catch (error) {
      if (error.waitMs && !isStopped) {
        const resume = () => askedToWait.delete(id) && advance();
        askedToWait.set(id, setTimeout(resume, error.waitMs));
      }
      if (!stopper.signal.aborted && queue.find(id)) failUpload(item, refusalOf(error));
    }
    uploads.delete(id);
    advance();
  }

  /** A file that keeps failing while the server is within reach stops holding up its thread. */
  function failUpload(item, refusal) {
    const isVain = isTemporary(refusal) && !isBusy(refusal) && socket.isReady();
    vainTries.set(item.id, isVain ? (vainTries.get(item.id) ?? 0) + 1 : 0);
    if (isVain) socket.wake();
    fail(item, vainTries.get(item.id) < MOST_VAIN_TRIES ? refusal : stalled(refusal));
  }

  function fail(item, refusal) {
    const { id, appointmentId } = item;
    awaitingAck.delete(id);
    if (!isTemporary(refusal)) {
      vainTries.delete(id);
      queue.update(id, { refusal });
      return onRefused(item, refusal);
    }

    // The server drops what followed a frame that failed, so the whole thread goes again.
    for (const other of queue.items()) {
      if (other.appointmentId === appointmentId) awaitingAck.delete(other.id);
    }
    const count = failures.get(appointmentId) ?? 0;
    failures.set(appointmentId, count + 1);
    const resume = () => pauses.delete(appointmentId) && advance();
    clearTimeout(pauses.get(appointmentId));
    pauses.set(appointmentId, setTimeout(resume, backoffMs(count, retry)));
  }

  function endPauses() {
    pauses.forEach(timer => clearTimeout(timer));
    pauses.clear();
    failures.clear();
  }

  const withdrawalOf = clientTempId =>
    clientTempId && queue.items().find(item => item.withdraws === clientTempId && !item.refusal);
  // An item that was cancelled on its way has become its own withdrawal.
  const messageOf = clientTempId =>
    queue.items().find(item => item.id === clientTempId && !item.withdraws);

  function settle(item) {
    if (!item) return;
    awaitingAck.delete(item.id);
    mayBeStored.delete(item.id);
    failures.delete(item.appointmentId);
    queue.remove(item.id);
  }

  const stops = [
    socket.on('open', () => {
      awaitingAck.clear();
      vainTries.clear();
      endPauses();
      advance();
    }),

    socket.on('closed', () => {
      // The link that an upload is on has probably gone too, and would take a minute to say so.
      uploads.forEach(stopper => stopper.abort());
    }),

    socket.on('ack', ({ clientTempId }) => settle(messageOf(clientTempId))),
    socket.on('withdrawn', ({ clientTempId }) => settle(withdrawalOf(clientTempId))),

    socket.on('error', ({ refused, clientTempId, code, message }) => {
      const item = (refused === 'withdraw' ? withdrawalOf : messageOf)(clientTempId);
      if (item?.withdraws && code === 'not_found') settle(item);
      else if (item && code !== 'out_of_turn') fail(item, { code, message });
    }),
  ];
  advance();

  return {
    damagedCount: queue.damagedCount,
    forgetDamaged: queue.forgetDamaged,

    /** Resolves once the item is on disk. */
    add: (fields, prepare) => queue.add(fields, prepare).then(advance),

    /** Puts a refused item back, behind whatever has been written since. */
    retry(id, changes) {
      if (!queue.find(id)?.refusal) return;
      queue.moveToEnd(id, { ...changes, refusal: null });
      advance();
    },

    /** Takes an item out, and gives it. What the server may already have is withdrawn there too. */
    async discard(id) {
      const item = queue.find(id);
      if (!item) return null;
      // Once the last byte has gone, the answer is awaited so that its document can be deleted.
      if (item.checkpoint?.offset !== item.file?.sizeBytes) uploads.get(id)?.abort();
      awaitingAck.delete(id);
      const uploaded = item.file && item.attachment && { id: item.attachment.id };
      if (uploaded && !mayBeStored.has(id)) onUnwanted(uploaded);
      const emptied = { body: null, file: null, details: null, attachment: uploaded };
      const saving =
        mayBeStored.has(id) && !item.refusal
          ? queue.update(id, { ...emptied, withdraws: id })
          : queue.remove(id);
      endPauses();
      advance();
      return saving.then(() => item);
    },

    stop() {
      isStopped = true;
      stops.forEach(stop => stop());
      uploads.forEach(stopper => stopper.abort());
      clearTimeout(ackTimer);
      askedToWait.forEach(timer => clearTimeout(timer));
      endPauses();
    },
  };
}
