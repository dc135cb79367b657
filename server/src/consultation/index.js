import { settleLeftOpen, settleUnstarted } from './attendance.js';
import clinicActions from './clinicActions.js';
import { noteRunning } from './outages.js';
import problems from './problems.js';
import reportAttempt from './reportAttempt.js';

export default {
  routes: [...clinicActions, ...problems, reportAttempt],
  jobs: [noteRunning, settleUnstarted, settleLeftOpen],
};
