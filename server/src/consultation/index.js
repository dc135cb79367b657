import { settleLeftOpen, settleUnstarted } from './attendance.js';
import clinicActions from './clinicActions.js';
import problems from './problems.js';

export default { routes: [...clinicActions, ...problems], jobs: [settleUnstarted, settleLeftOpen] };
