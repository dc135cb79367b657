import clinicActions from './clinicActions.js';
import getAppointment from './getAppointment.js';
import listAppointments from './listAppointments.js';

export default { routes: [listAppointments, getAppointment, ...clinicActions] };
