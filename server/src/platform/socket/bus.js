import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@nogoya/rules';

// PostgreSQL refuses a NOTIFY payload of 8000 bytes.
const PART_LENGTH = 7800;
const RETRY_DELAY_MS = SECOND;
const MAX_WAITING_FRAMES = 10_000;
const PULSE_CHANNEL = 'pulse';
const PULSE_MS = 2 * SECOND;
const MISSED_PULSES = 5;
const MISSED_ECHOES = 3;

/** Published on this process alone, when frames from the others may have been missed. */
export const GAP_CHANNEL = 'gap';
/** Likewise, when another process has died, maybe between a commit and its broadcast. */
export const PEER_LOST_CHANNEL = 'peer lost';

/** Carries frames to a channel's subscribers: at once on this process, in batches to the others. */
export async function createBus(database, log) {
  const processId = randomUUID();
  const subscribers = new Map();
  const silenceOfPeers = new Map();
  let waiting = [];
  let flushing = null;
  let received = '';
  let closed = false;
  let awaitsEcho = false;
  let missedEchoes = 0;
  let onEcho;
  const firstEcho = new Promise(resolve => (onEcho = resolve));

  const deliver = (channel, frame) =>
    subscribers.get(channel)?.forEach(listener => listener(frame));

  function toPayloads(batch) {
    const encoded = Buffer.from(JSON.stringify(batch)).toString('base64');
    const count = Math.ceil(encoded.length / PART_LENGTH);
    return Array.from({ length: count }, (_, index) => {
      const part = encoded.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH);
      return `${processId} ${index + 1} ${count} ${part}`;
    });
  }

  // The parts of a batch are sent in one transaction, so they arrive together and in order.
  function onPayload(payload) {
    const [sender, number, count, part] = payload.split(' ');
    if (sender === processId) {
      [awaitsEcho, missedEchoes] = [false, 0];
      return onEcho();
    }
    received = number === '1' ? part : received + part;
    if (number !== count) return;
    // A process that has just started learns of this one at once.
    if (!silenceOfPeers.has(sender) && !closed) broadcast(PULSE_CHANNEL, {});
    silenceOfPeers.set(sender, 0);
    for (const [channel, frame] of JSON.parse(Buffer.from(received, 'base64'))) {
      if (channel === PULSE_CHANNEL && frame.isLast) silenceOfPeers.delete(sender);
      deliver(channel, frame);
    }
  }

  // A process hears its own broadcasts, and nothing else tells of a connection that died silently.
  function checkHearing() {
    if (awaitsEcho && ++missedEchoes % MISSED_ECHOES === 0) {
      log.error('this process no longer hears the others');
      database.dropListener();
      deliver(GAP_CHANNEL);
    }
    awaitsEcho = false;
  }

  // Silence is counted in this process's own pulses, so that its own stall accuses nobody.
  function pulse() {
    checkHearing();
    broadcast(PULSE_CHANNEL, {});
    for (const [peer, silence] of silenceOfPeers) {
      silenceOfPeers.set(peer, silence + 1);
      if (silence < MISSED_PULSES) continue;
      silenceOfPeers.delete(peer);
      deliver(PEER_LOST_CHANNEL);
    }
  }

  function broadcast(channel, frame) {
    waiting.push([channel, frame]);
    flushing ??= flush();
  }

  async function flush() {
    await nextTurn();
    while (waiting.length > 0) {
      const batch = waiting;
      waiting = [];
      try {
        await database.broadcast(toPayloads(batch));
        awaitsEcho = true;
      } catch (err) {
        log.warn({ err }, 'broadcast failed');
        if (closed) break;
        waiting = [...batch, ...waiting].slice(-MAX_WAITING_FRAMES);
        await sleep(RETRY_DELAY_MS);
      }
    }
    flushing = null;
  }

  await database.listen({ onPayload, onGap: () => deliver(GAP_CHANNEL) });
  pulse();
  const pulsing = setInterval(pulse, PULSE_MS).unref();

  return {
    publish(channel, frame) {
      deliver(channel, frame);
      broadcast(channel, frame);
    },

    /** Gives the function that ends the subscription. */
    subscribe(channel, listener) {
      const listeners = subscribers.get(channel) ?? new Set();
      subscribers.set(channel, listeners.add(listener));
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) subscribers.delete(channel);
      };
    },

    flushed: () => flushing,
    firstEcho,
    isDeaf: () => missedEchoes >= MISSED_ECHOES,

    async close() {
      closed = true;
      clearInterval(pulsing);
      broadcast(PULSE_CHANNEL, { isLast: true });
      await flushing;
    },
  };
}
