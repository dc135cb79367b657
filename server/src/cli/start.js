import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@nogoya/rules';
import { createServer } from '../server.js';
import { openParts, requireMigrated } from './parts.js';

/** A stalled upload must not hold a restart up. Its client resumes on another process. */
const CLOSE_LIMIT_MS = 20 * SECOND;
/** Room for the clients of a lost process, who all come at once. */
const BACKLOG = 4096;

export default {
  usage: { start: 'Serves the API and the socket, and runs the jobs, until SIGTERM or SIGINT' },

  async run(settings) {
    const parts = await openParts(settings);
    await requireMigrated(parts.database.db);
    const server = await createServer(parts);
    if (settings.metrics.port) await server.metrics.serve(settings.metrics);
    await server.app.listen({ host: settings.host, port: settings.port, backlog: BACKLOG });
    server.jobs.start();

    await new Promise(stop => ['SIGTERM', 'SIGINT'].forEach(signal => process.once(signal, stop)));
    parts.log.info('stopping');
    server.drain();
    await sleep(settings.drainSeconds * SECOND);
    const isLate = await Promise.race([server.close(), sleep(CLOSE_LIMIT_MS, true)]);
    if (isLate) parts.log.warn('stopped with work under way');
    process.exit();
  },
};
