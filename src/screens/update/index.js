import UpdateScreen from './UpdateScreen';

export default [{ name: 'Update', component: UpdateScreen }];
