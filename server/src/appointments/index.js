import { callOffInactiveDoctors } from './callOff.js';
import editDoctor from './editDoctor.js';
import { expireHolds } from './holds.js';
import listAppointments from './listAppointments.js';
import staffCancel from './staffCancel.js';
import withdrawSlot from './withdrawSlot.js';

export default {
  routes: [listAppointments, staffCancel, ...withdrawSlot, editDoctor],
  jobs: [expireHolds, callOffInactiveDoctors],
};
