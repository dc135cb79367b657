import enter from './enter.js';
import join from './join.js';
import leave, { leaveOnClose } from './leave.js';
import media from './media.js';
import ring, { stopRing } from './ring.js';
import rollCall, { answerRollCalls } from './rollCall.js';
import signal from './signal.js';

export default {
  routes: [join],
  frames: [enter, ring, signal, media, leave],
  jobs: [rollCall],
  onSocketClose: ctx => stopRing(ctx).finally(() => leaveOnClose(ctx)),
  plugin: answerRollCalls,
};
