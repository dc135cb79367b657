import { createServer } from '../server.js';
import { openParts, requireMigrated } from './parts.js';

export default {
  usage: { start: 'Serves the API and the socket, and runs the jobs, until SIGTERM or SIGINT' },

  async run(settings) {
    const parts = await openParts(settings);
    await requireMigrated(parts.database.db);
    const server = await createServer(parts);
    await server.app.listen({ host: settings.host, port: settings.port });
    server.jobs.start();

    await new Promise(stop => ['SIGTERM', 'SIGINT'].forEach(signal => process.once(signal, stop)));
    await server.close();
    process.exit();
  },
};
