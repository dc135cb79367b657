import Fastify from 'fastify';

const ACCOUNT = { username: 'nogoya', password: 'for-development-only' };

/**
 * Answers as Kannel's `sendsms` does. Setting `outage` plays a fault: 'refuse' sends nothing, while
 * 'hang' and 'cut' send the SMS and then never answer, or drop the connection. With 'link down' it
 * is queued, and with 'operator refuses' accepted and then reported.
 */
export async function startKannel(deliver) {
  const app = Fastify({ forceCloseConnections: true });
  const standIn = { outage: null, close: () => app.close() };

  app.get('/cgi-bin/sendsms', async ({ query }, reply) => {
    const answer = (status, words) => reply.code(status).type('text/html').send(words);
    if (standIn.outage === 'refuse') return answer(503, 'Temporal failure, try again later.');
    if (query.username !== ACCOUNT.username || query.password !== ACCOUNT.password) {
      return answer(403, 'Authorization failed for sendsms');
    }
    if (!query.to) return answer(400, 'Missing receiver number, rejected');
    if (standIn.outage === 'link down') return answer(202, '3: Queued for later delivery');
    if (standIn.outage === 'operator refuses') {
      await fetch(query['dlr-url'].replace('%A', 'NACK%2F0x00000058%2FThrottling+error'));
      return answer(202, '0: Accepted for delivery');
    }
    await deliver({ channel: 'sms', to: query.to.trim(), text: query.text.slice(0, 160) });
    if (standIn.outage === 'cut') reply.raw.destroy();
    if (standIn.outage) return reply.hijack();
    return answer(202, '0: Accepted for delivery');
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  standIn.env = {
    KANNEL_URL: url,
    KANNEL_USERNAME: ACCOUNT.username,
    KANNEL_PASSWORD: ACCOUNT.password,
  };
  return standIn;
}
