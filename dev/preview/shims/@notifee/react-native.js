import { askPermission, isGranted, phone } from '../../phone/phone.js';
import { service } from '../../phone/service.js';
import { eventHandlers, INEXACT_DELAY_MS, post, takeOut, tray } from '../../phone/tray.js';

export const AlarmType = { SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT_AND_ALLOW_WHILE_IDLE: 3 };
export const AndroidForegroundServiceType = {
  FOREGROUND_SERVICE_TYPE_DATA_SYNC: 1,
  FOREGROUND_SERVICE_TYPE_CAMERA: 64,
  FOREGROUND_SERVICE_TYPE_MICROPHONE: 128,
};
export const AndroidImportance = { LOW: 2, HIGH: 4 };
export const AndroidNotificationSetting = { DISABLED: 0, ENABLED: 1 };
export const AuthorizationStatus = { DENIED: 0, AUTHORIZED: 1 };
export const EventType = { PRESS: 1, DELIVERED: 3 };
export const TriggerType = { TIMESTAMP: 0 };

const channels = new Set();

function checked(notification) {
  if (!channels.has(notification.android?.channelId)) {
    throw new Error("'notification.android.channelId' expected a channel that has been created.");
  }
  if (Object.values(notification.data ?? {}).some(value => typeof value !== 'string')) {
    throw new Error("'notification.data' value is invalid, expected a string value.");
  }
  return notification;
}

const settings = async () => ({
  authorizationStatus: Number(isGranted('notifications')),
  android: { alarm: Number(phone.getState().exactAlarms) },
});

const opener = page => async () => phone.setState({ opened: `settings:${page}`, inFront: false });

export default {
  createChannel: async ({ id }) => (channels.add(id), id),
  isChannelBlocked: async () => false,
  getNotificationSettings: settings,
  requestPermission: () => (askPermission('notifications'), settings()),
  isBatteryOptimizationEnabled: async () => phone.getState().batterySaving,
  openNotificationSettings: opener('notifications'),
  openAlarmPermissionSettings: opener('alarms'),
  openBatteryOptimizationSettings: opener('battery'),

  async displayNotification(notification) {
    if (checked(notification).android.asForegroundService) service.show(notification);
    else post(notification);
    return notification.id;
  },

  async createTriggerNotification(notification, { timestamp, alarmManager }) {
    if (timestamp <= Date.now()) throw new Error("'trigger.timestamp' date must be in the future.");
    const isExact = alarmManager?.type === AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
    // An exact alarm without the permission is listed, and never rings.
    const exactAt = phone.getState().exactAlarms ? timestamp : null;
    const alarm = {
      notification: checked(notification),
      ringsAt: isExact ? exactAt : timestamp + INEXACT_DELAY_MS,
    };
    tray.setState(({ alarms }) => ({ alarms: { ...alarms, [notification.id]: alarm } }));
    return notification.id;
  },

  getTriggerNotificationIds: async () => Object.keys(tray.getState().alarms),
  cancelTriggerNotification: async id => takeOut('alarms', id),
  cancelNotification: async id => ['alarms', 'shown'].forEach(part => takeOut(part, id)),
  cancelAllNotifications: async () => tray.setState({ alarms: {}, shown: {} }),

  async getInitialNotification() {
    const { launchedBy } = tray.getState();
    tray.setState({ launchedBy: null });
    return launchedBy && { notification: launchedBy, pressAction: { id: 'default' } };
  },

  onBackgroundEvent: handler => void (eventHandlers.background = handler),
  onForegroundEvent(handler) {
    eventHandlers.foreground = handler;
    return () => (eventHandlers.foreground = null);
  },
  registerForegroundService: service.register,
  stopForegroundService: async () => void service.stop(),
};
