import { SECOND } from '@nogoya/rules';
import { WebSocketServer } from 'ws';
import { GAP_CHANNEL } from './bus.js';
import { Connection } from './connection.js';
import { languageOf } from './language.js';
import { compileShape, MAX_JSON_BYTES } from './validation.js';

const SWEEP_MS = 20 * SECOND;
const SERVICE_RESTART = 1012;

/**
 * Serves `/socket`. A frame operation is `{ type, access, shape, handle(ctx, frame) }`, and
 * `ctx.socket` is the connection that it came on. `closeHandlers` get a context when one ends.
 */
export function createHub({ server, newContext, authenticate, frames, closeHandlers }) {
  const operations = new Map(
    frames.map(frame => [frame.type, { ...frame, validate: compileShape(frame.shape) }]),
  );
  const parts = { newContext, authenticate, operations, closeHandlers };
  const connections = new Set();
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/socket',
    maxPayload: MAX_JSON_BYTES,
    clientTracking: false,
  });

  server.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, socket => {
      const connection = new Connection(socket, languageOf(request), parts);
      connections.add(connection);
      connection.ended.then(() => connections.delete(connection));
    }),
  );

  // A client that reconnects catches up from the database, which mends whatever was missed.
  const sendAway = () => connections.forEach(connection => connection.close(SERVICE_RESTART));
  newContext().bus.subscribe(GAP_CHANNEL, sendAway);

  const sweeper = setInterval(
    () => connections.forEach(connection => connection.sweep()),
    SWEEP_MS,
  );

  return {
    count: () => connections.size,
    closeExpired: () => connections.forEach(connection => connection.closeIfExpired()),
    async close() {
      clearInterval(sweeper);
      sockets.close();
      const ends = [...connections].map(connection => connection.ended);
      sendAway();
      await Promise.all(ends);
    },
  };
}
