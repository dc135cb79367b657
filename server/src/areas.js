import accounts from './accounts/index.js';
import appointments from './appointments/index.js';
import booking from './booking/index.js';
import calendar from './calendar/index.js';
import calls from './calls/index.js';
import chat from './chat/index.js';
import consultation from './consultation/index.js';
import directory from './directory/index.js';
import documents from './documents/index.js';
import notices from './notices/index.js';
import payments from './payments/index.js';
import platform from './platform/index.js';
import portraits from './portraits/index.js';
import prescriptions from './prescriptions/index.js';
import promos from './promos/index.js';
import record from './record/index.js';
import support from './support/index.js';

/**
 * An area is `{ routes, frames, jobs, gauges, onSocketClose, plugin }`, each optional. They are in
 * the order of one pass over the jobs: money is seen before a hold expires, and notices go last.
 */
export const AREAS = [
  platform,
  accounts,
  payments,
  calls,
  appointments,
  calendar,
  consultation,
  directory,
  promos,
  booking,
  documents,
  portraits,
  chat,
  prescriptions,
  notices,
  record,
  support,
];
