import NotificationsScreen from './NotificationsScreen';

export default [{ name: 'Notifications', component: NotificationsScreen }];
