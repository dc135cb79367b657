import CallScreen from './CallScreen';
import DeviceCheckScreen from './DeviceCheckScreen';

export default [
  { name: 'Call', component: CallScreen, options: { gestureEnabled: false } },
  { name: 'DeviceCheck', component: DeviceCheckScreen },
];
