import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/**
 * A bucket in memory that checks no signature, for the faults that a real one cannot be asked to
 * have. Setting `outage` plays one: 'hang' never answers, 'refuse' answers 503, and 'refuse once'
 * does so to the next call.
 */
export async function startS3() {
  const files = new Map();
  const standIn = { outage: null, calls: 0, files };

  const server = createServer(async (request, reply) => {
    const { method, url } = request;
    const { outage } = standIn;
    const refuse = (status, code) =>
      reply.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);
    standIn.calls++;
    if (outage === 'hang') return;
    if (outage === 'refuse once') standIn.outage = null;
    const body = await buffer(request).catch(() => null);
    if (outage || !body) return refuse(503, 'SlowDown');
    if (method === 'PUT') files.set(url, body);
    if (method === 'DELETE') files.delete(url);
    if (method !== 'GET') return reply.end();
    return files.has(url) ? reply.end(files.get(url)) : refuse(404, 'NoSuchKey');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(standIn, {
    env: {
      S3_URL: `http://127.0.0.1:${server.address().port}/documents`,
      S3_ACCESS_KEY: 'nogoya',
      S3_SECRET_KEY: 'for-development-only',
    },
    dropReaders: () => server.closeAllConnections(),
    close: () => server.close().closeAllConnections(),
  });
}
