import { createLog } from '@nogoya/server/platform/log.js';
import { startDevServer } from '../server/compose.js';

const server = await startDevServer({ ...JSON.parse(process.argv[2]), log: createLog('error') });

process.on('message', () => process.send({ peakBytes: process.resourceUsage().maxRSS * 1024 }));
process.on('disconnect', () => server.close().then(() => process.exit()));
process.send('listening');
