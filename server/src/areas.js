import accounts from './accounts/index.js';
import booking from './booking/index.js';
import calls from './calls/index.js';
import chat from './chat/index.js';
import directory from './directory/index.js';
import documents from './documents/index.js';
import payments from './payments/index.js';
import platform from './platform/index.js';
import prescriptions from './prescriptions/index.js';
import record from './record/index.js';
import reminders from './reminders/index.js';
import roster from './roster/index.js';

/**
 * An area is `{ routes, frames, jobs, onSocketClose, plugin }`, each optional. Reminders come
 * late so that one pass over the jobs also sends the notices that the other jobs queue.
 */
export const AREAS = [
  platform,
  accounts,
  payments,
  calls,
  booking,
  directory,
  roster,
  documents,
  chat,
  prescriptions,
  reminders,
  record,
];
