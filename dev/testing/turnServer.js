import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../server/freePort.js';
import { whenListening } from './waiting.js';

const HOST = '127.0.0.1';
const SECRET = 'for-tests-only';

/** Starts the system's coturn on loopback. `env` holds the server settings that point at it. */
export async function startTurnServer() {
  const port = await freePort();
  const folder = await mkdtemp(join(tmpdir(), 'nogoya-turn-'));
  const options = `-n -L ${HOST} -E ${HOST} -p ${port} -r nogoya -m 1 --use-auth-secret
    --static-auth-secret ${SECRET} --allow-loopback-peers --no-cli --no-tls --no-dtls
    --no-rfc5780 -l stdout --pidfile pid --db db`;
  const turn = spawn('turnserver', options.split(/\s+/), { cwd: folder, stdio: 'ignore' });
  await once(turn, 'spawn');
  const exited = once(turn, 'exit');
  const kill = () => turn.kill('SIGKILL');
  process.once('exit', kill);

  await whenListening(port);

  return {
    port,
    env: { TURN_URLS: `turn:${HOST}:${port}?transport=udp`, TURN_SECRET: SECRET },
    async close() {
      process.off('exit', kill);
      kill();
      await exited;
      await rm(folder, { recursive: true });
    },
  };
}
