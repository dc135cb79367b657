import { SECOND } from '@nogoya/rules';
import { WebSocketServer } from 'ws';
import { languageOf } from '../http/language.js';
import { compileShape, MAX_JSON_BYTES } from '../input/validation.js';
import { GAP_CHANNEL, PEER_LOST_CHANNEL } from './bus.js';
import { Connection } from './connection.js';
import { createPace } from './pace.js';

const SWEEP_MS = 20 * SECOND;
const SERVICE_RESTART = 1012;
/** For one person, over all their sockets on this process. */
const FRAME_RATE = { burst: 1000, perSecond: 200 };

/**
 * Serves `/socket`. A frame operation is `{ type, access, shape, handle(ctx, frame) }`, and
 * `ctx.socket` is the connection that it came on. `closeHandlers` get a context when one ends.
 */
export function createHub({ server, newContext, authenticate, frames, closeHandlers }) {
  const operations = new Map(
    frames.map(frame => [frame.type, { ...frame, validate: compileShape(frame.shape) }]),
  );
  const pace = createPace(FRAME_RATE);
  const parts = { newContext, authenticate, operations, closeHandlers, pace: pace.take };
  const connections = new Set();
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/socket',
    maxPayload: MAX_JSON_BYTES,
    clientTracking: false,
  });

  // Apart from the upgrade's closure, which would keep each request in memory while its socket lasts.
  function admit(socket, request) {
    const connection = new Connection(socket, languageOf(request), parts);
    connections.add(connection);
    connection.ended.then(() => connections.delete(connection));
  }
  server.on('upgrade', (...upgrade) => sockets.handleUpgrade(...upgrade, admit));

  // A client that reconnects catches up from the database, which mends whatever was missed.
  const sendAway = () => connections.forEach(connection => connection.close(SERVICE_RESTART));
  const { bus } = newContext();
  bus.subscribe(GAP_CHANNEL, sendAway);
  // One by one and without closing, since the lost process's own clients are arriving too.
  bus.subscribe(PEER_LOST_CHANNEL, async () => {
    for (const connection of [...connections]) await connection.resync();
  });

  const sweeper = setInterval(() => {
    connections.forEach(connection => connection.sweep());
    pace.forgetRested();
  }, SWEEP_MS);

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
