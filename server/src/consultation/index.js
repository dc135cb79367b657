import announceDelay from './announceDelay.js';
import { settleLeftOpen, settleUnstarted } from './attendance.js';
import clinicActions from './clinicActions.js';
import dismissTask from './dismissTask.js';
import listConclusions from './listConclusions.js';
import listTasks from './listTasks.js';
import { noteRunning } from './outages.js';
import problems from './problems.js';
import reportAttempt from './reportAttempt.js';
import writeConclusion from './writeConclusion.js';

export default {
  routes: [
    ...clinicActions,
    announceDelay,
    ...problems,
    reportAttempt,
    writeConclusion,
    listConclusions,
    listTasks,
    dismissTask,
  ],
  jobs: [noteRunning, settleUnstarted, settleLeftOpen],
};
