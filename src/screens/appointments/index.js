import AppointmentScreen from './AppointmentScreen';
import RescheduleScreen from './RescheduleScreen';

export default [
  { name: 'Appointment', component: AppointmentScreen },
  { name: 'Reschedule', component: RescheduleScreen },
];
