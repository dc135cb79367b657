import { applyPromo, removePromo } from './applyPromo.js';
import { settleLeftOpen, settleUnstarted } from './attendance.js';
import { callOffInactiveDoctors } from './callOff.js';
import { cancelAppointment, releaseSlot } from './cancelAppointment.js';
import clinicActions from './clinicActions.js';
import getAppointment from './getAppointment.js';
import { expiryJob } from './holds.js';
import holdSlot from './holdSlot.js';
import listAppointments from './listAppointments.js';
import managePromoCodes from './managePromoCodes.js';
import problems from './problems.js';
import reschedule from './reschedule.js';
import staffCancel from './staffCancel.js';

export default {
  routes: [
    holdSlot,
    listAppointments,
    getAppointment,
    applyPromo,
    removePromo,
    releaseSlot,
    cancelAppointment,
    reschedule,
    ...problems,
    ...clinicActions,
    staffCancel,
    ...managePromoCodes,
  ],
  jobs: [expiryJob, settleUnstarted, settleLeftOpen, callOffInactiveDoctors],
};
