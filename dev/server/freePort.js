import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the system's own range, where any outgoing connection could take a port once it is probed.
// Each test worker starts in a block of its own, since a probed port may stay unused for a while.
const worker = process.env.TEST_PARALLEL_INDEX ?? process.env.VITEST_POOL_ID ?? randomInt(10);
let nextPort = 11_000 + (worker % 10) * 2000 + randomInt(1500);

export async function freePort() {
  const port = nextPort++;
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return freePort();
    throw error;
  }
  await once(probe.close(), 'close');
  return port;
}
