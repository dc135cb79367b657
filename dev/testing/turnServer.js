import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../server/compose.js';

const HOST = '127.0.0.1';
const SECRET = 'for-tests-only';

async function isListening(port) {
  const probe = connect(port, HOST);
  const isUp = await once(probe, 'connect').then(Boolean, () => false);
  probe.destroy();
  return isUp;
}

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

  while (!(await isListening(port))) {
    if (turn.exitCode !== null) throw new Error(`turnserver exited with ${turn.exitCode}`);
    await sleep(50);
  }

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
