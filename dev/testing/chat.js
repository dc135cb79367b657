import { randomUUID } from 'node:crypto';

/** Sends a message frame on a test socket, and gives its ack or its error. */
export function say(socket, { id: appointmentId }, content) {
  const fields = typeof content === 'string' ? { body: content } : content;
  const frame = { type: 'message', appointmentId, clientTempId: randomUUID(), ...fields };
  socket.send(frame);
  return socket.next(({ clientTempId }) => clientTempId === frame.clientTempId);
}

/** Starts a thread with messages "Message 1" to "Message <count>", put straight in the database. */
export async function fillThread(world, { id: appointmentId }, count, fieldsOf = () => ({})) {
  const rows = Array.from({ length: count }, (_, index) => ({
    appointmentId,
    seq: index + 1,
    senderRole: index % 2 ? 'doctor' : 'patient',
    clientTempId: randomUUID(),
    body: `Message ${index + 1}`,
    sentAt: world.now(),
    readAt: world.now(),
    ...fieldsOf(index + 1),
  }));
  while (rows.length > 0) {
    await world.db.insertInto('messages').values(rows.splice(0, 1000)).execute();
  }
}

export const storedMessages = (world, { id }) =>
  world.db
    .selectFrom('messages')
    .selectAll()
    .where('appointmentId', '=', id)
    .orderBy('seq')
    .execute();

export const storedBodies = async (world, appointment) =>
  (await storedMessages(world, appointment)).map(({ body }) => body);

export const withdraw = (caller, { appointmentId, id }) =>
  caller.post(`/appointments/${appointmentId}/messages/${id}/withdraw`);
