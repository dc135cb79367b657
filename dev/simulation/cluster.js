import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../server/freePort.js';
import { createTestDatabase } from '../testing/postgres.js';
import { startWorld } from '../testing/world.js';

async function startProcess(options) {
  const port = await freePort();
  const child = fork(
    new URL('serverProcess.js', import.meta.url),
    [JSON.stringify({ ...options, port })],
    { execArgv: [] },
  );
  const exited = once(child, 'exit');
  const [first] = await Promise.race([once(child, 'message'), exited]);
  if (first !== 'listening') throw new Error('The server process did not start');

  async function order(name) {
    child.send(name);
    return (await once(child, 'message'))[0];
  }

  return {
    url: `http://127.0.0.1:${port}`,
    order,
    peakBytes: async () => (await order('memory')).peakBytes,
    // PGlite lives in the process and does not survive a kill, so that one is asked to stop.
    end: () => (options.databaseUrl ? child.kill('SIGKILL') : child.disconnect(), exited),
  };
}

/**
 * The server in processes of its own: two on PostgreSQL when TEST_DATABASE_URL is set, otherwise
 * one on PGlite. `prepare(world)` fills the database first, and its result is `prepared`.
 */
export async function startCluster(prepare) {
  const database = await createTestDatabase();
  const options = { folder: await mkdtemp(join(tmpdir(), 'nogoya-')), databaseUrl: database.url };
  const world = await startWorld(options);
  const prepared = await prepare(world);
  await world.close();
  const servers = await Promise.all(
    Array.from({ length: database.url ? 2 : 1 }, () => startProcess(options)),
  );

  return {
    prepared,
    servers,
    description: database.url ? 'two processes on PostgreSQL' : 'one process on PGlite',
    /** Nobody is told of what is stored during `work`, until every socket gets a `resync`. */
    async withFramesLost(work) {
      await Promise.all(servers.map(server => server.order('loseFrames')));
      await work();
      await Promise.all(servers.map(server => server.order('resync')));
    },
    async restart(server) {
      await server.end();
      servers[servers.indexOf(server)] = await startProcess(options);
    },
    async close() {
      await Promise.all(servers.map(server => server.end()));
      await database.drop();
      await rm(options.folder, { recursive: true });
    },
  };
}
