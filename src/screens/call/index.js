import DeviceCheckScreen from './DeviceCheckScreen';

export default [{ name: 'DeviceCheck', component: DeviceCheckScreen }];
