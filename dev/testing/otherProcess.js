import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { startDevServer } from '../server/compose.js';

const THIS_FILE = fileURLToPath(import.meta.url);

/** Starts a second operating-system process on a world's PostgreSQL database, at the same time. */
export async function startOtherProcess(world) {
  const options = { databaseUrl: world.newContext().settings.database.url, frozenAt: world.now() };
  const child = fork(THIS_FILE, [JSON.stringify(options)], { execArgv: [] });
  const [url] = await once(child, 'message');
  return { url, stop: () => child.kill() && once(child, 'exit') };
}

if (process.argv[1] === THIS_FILE) {
  process.once('disconnect', process.exit);
  process.send((await startDevServer(JSON.parse(process.argv[2]))).url);
}
