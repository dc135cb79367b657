import { SECOND } from '@nogoya/rules';
import getDoctor from './getDoctor.js';
import listFilters from './listFilters.js';
import listFreeSlots from './listFreeSlots.js';
import manageDoctors from './manageDoctors.js';
import manageHospitals from './manageHospitals.js';
import manageSlots from './manageSlots.js';
import { fillCalendars } from './roster/calendars.js';
import searchDoctors from './searchDoctors.js';
import { refreshNextSlots } from './slots.js';

export default {
  routes: [
    searchDoctors,
    listFilters,
    getDoctor,
    listFreeSlots,
    ...manageHospitals,
    ...manageDoctors,
    ...manageSlots,
  ],
  jobs: [
    { name: 'refresh next slots', everyMs: 30 * SECOND, run: refreshNextSlots },
    fillCalendars,
  ],
};
