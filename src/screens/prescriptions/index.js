import PrescriptionScreen from './PrescriptionScreen';
import PrescriptionsScreen from './PrescriptionsScreen';

export default [
  { name: 'Prescriptions', component: PrescriptionsScreen },
  { name: 'Prescription', component: PrescriptionScreen },
];
