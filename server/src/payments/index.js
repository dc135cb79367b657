import doubtQueue from './doubtQueue.js';
import exportDay from './exportDay.js';
import gauges from './gauges.js';
import payRefunds from './payRefunds.js';
import pollPayments from './pollPayments.js';
import receiveCallback from './receiveCallback.js';
import refundQueue from './refundQueue.js';
import returnPage from './returnPage.js';

export default {
  routes: [receiveCallback, returnPage, ...refundQueue, ...doubtQueue, exportDay],
  jobs: [...pollPayments, payRefunds],
  gauges,
};
