import { PEER_LOST_CHANNEL } from '@nogoya/server/platform/socket/bus.js';
import { createLog } from '@nogoya/server/platform/log.js';
import { startDevServer } from '../server/compose.js';

const server = await startDevServer({ ...JSON.parse(process.argv[2]), log: createLog('error') });

const { bus } = server.newContext();
const { publish } = bus;

const ORDERS = {
  memory: () => ({ peakBytes: process.resourceUsage().maxRSS * 1024 }),
  // What a process that dies between its commits and its broadcast looks like to the others.
  loseFrames: () => void (bus.publish = () => {}),
  resync: () => (bus.publish = publish)(PEER_LOST_CHANNEL),
};

process.on('message', order => process.send({ ...ORDERS[order]() }));
process.on('disconnect', () => server.close().then(() => process.exit()));
process.send('listening');
