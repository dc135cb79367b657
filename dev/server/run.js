import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { seedArea } from '../seed/index.js';
import { startDevServer } from './compose.js';

const DATA_FOLDER = fileURLToPath(new URL('../../.data', import.meta.url));

const { PORT = '4000', DEV_DATA = DATA_FOLDER, DATABASE_URL, TURN_URLS, TURN_SECRET } = process.env;
const withPreview = process.argv.includes('--preview');
const previewAreas = withPreview ? [await (await import('../preview/serve.js')).livePreview()] : [];

const server = await startDevServer({
  port: Number(PORT),
  folder: DEV_DATA === 'memory' ? undefined : DEV_DATA,
  databaseUrl: DATABASE_URL || undefined,
  // Processes that share a database must share its files too.
  filesFolder: DATABASE_URL ? join(DATA_FOLDER, 'files') : undefined,
  env: TURN_URLS ? { TURN_URLS, TURN_SECRET } : {},
  areas: [seedArea, ...previewAreas],
}).catch(error => {
  console.error(
    error.code === 'EADDRINUSE' ? `Port ${PORT} is in use. Choose another with PORT=…` : error,
  );
  process.exit(1);
});

console.log(
  withPreview ? `\nNogoya is running. Open ${server.url}/preview/\n` : `Nogoya API: ${server.url}`,
);

let closing;
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => (closing ??= server.close().then(() => process.exit())));
}
