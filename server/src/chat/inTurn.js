import { toRefusal } from '../platform/toRefusal.js';
import { outOfTurn } from './refusals.js';

/** For each socket, by thread: the message that met a fault and has to come again. */
const awaited = new WeakMap();

/** For a message that its sender has given up. */
export function stopAwaiting({ socket }, { appointmentId, clientTempId }) {
  const threads = awaited.get(socket);
  if (threads?.get(appointmentId) === clientTempId) threads.delete(appointmentId);
}

/**
 * Runs `work` for a message frame. A client does not wait for one ack before sending the next
 * frame, so after a fault the thread takes nothing from that socket until the same message is back.
 */
export async function inTurn({ socket, log }, { appointmentId, clientTempId }, work) {
  const first = awaited.get(socket)?.get(appointmentId) ?? clientTempId;
  if (first !== clientTempId) throw outOfTurn({ awaitedClientTempId: first });
  awaited.get(socket)?.delete(appointmentId);

  try {
    return await work();
  } catch (error) {
    const refusal = toRefusal(error, log);
    if (refusal.status >= 500) {
      awaited.set(socket, (awaited.get(socket) ?? new Map()).set(appointmentId, clientTempId));
    }
    throw refusal;
  }
}
