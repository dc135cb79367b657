import Fastify from 'fastify';

/**
 * Serves a provider's API on a free port. Setting `outage` plays a fault: 'refuse' answers 503,
 * 'hang' never answers, and 'lose' does the next call's work, then drops its answer.
 */
export async function serveProvider(unavailable, addRoutes) {
  const app = Fastify({ forceCloseConnections: true });
  const standIn = { outage: null, hungCalls: 0, close: () => app.close() };

  app.addHook('onRequest', async (request, reply) => {
    if (standIn.outage === 'refuse') return reply.code(503).send(unavailable);
    if (standIn.outage !== 'hang') return;
    standIn.hungCalls++;
    reply.hijack();
  });
  app.addHook('onSend', async request => {
    if (standIn.outage !== 'lose') return;
    standIn.outage = null;
    request.socket.destroy();
  });
  addRoutes(app, standIn);

  standIn.url = await app.listen({ host: '127.0.0.1', port: 0 });
  return standIn;
}

export async function postCallback(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    body,
    headers: { 'Content-Type': 'application/json', ...headers },
  });
  await response.text();
  return response.status;
}
