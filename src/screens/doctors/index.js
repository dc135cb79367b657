import DoctorScreen from './DoctorScreen';

export default [{ name: 'Doctor', component: DoctorScreen }];
