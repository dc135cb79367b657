import { applyPromo, removePromo } from './applyPromo.js';
import { cancelAppointment, releaseSlot } from './cancelAppointment.js';
import getAppointment from './getAppointment.js';
import holdSlot from './holdSlot.js';
import pay from './pay.js';
import reschedule from './reschedule.js';
import { changeVisit } from './saveVisit.js';
import suggestDoctors from './suggestDoctors.js';

export default {
  routes: [
    suggestDoctors,
    holdSlot,
    getAppointment,
    applyPromo,
    removePromo,
    changeVisit,
    pay,
    releaseSlot,
    cancelAppointment,
    reschedule,
  ],
};
